import {useState} from 'react';
import {t} from 'i18next';
import {hasErrorStatus} from '@api/ApiError';
import {useCompanyQuery} from '@api/queries/companyDetail';
import type {CompanyDetail} from '@api/schema';
import {Card} from '@components/atoms/Card';
import {Skeleton} from '@components/atoms/Skeleton';
import {BackHeader} from '@components/molecules/BackHeader';
import {EmptyState} from '@components/molecules/EmptyState';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {SkeletonRows} from '@components/molecules/SkeletonRows';
import {AdSlot} from '@components/organisms/AdSlot';
import {QueryPlaceholder} from '@components/organisms/QueryPlaceholder';
import {Screen} from '@components/templates/Screen';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {useAreAdsVisible} from '@hooks/useAreAdsVisible';
import type {StackScreenProps} from '@navigation/routes';
import {CompanyHeader} from './partials/CompanyHeader';
import {CompanySummary} from './partials/CompanySummary';
import {EarningsTab} from './partials/EarningsTab';
import {FilingsTab} from './partials/FilingsTab';
import {RatingsTab} from './partials/RatingsTab';
import {TabbedScrollView} from './partials/TabbedScrollView';
import {TranscriptsTab} from './partials/TranscriptsTab';

const TAB_NAMES = ['earnings', 'filings', 'ratings', 'transcripts'] as const;
const TAB_COMPONENTS = {
  earnings: EarningsTab,
  filings: FilingsTab,
  ratings: RatingsTab,
  transcripts: TranscriptsTab,
};

export function CompanyScreen({
  route,
  navigation,
}: StackScreenProps<'Company'>) {
  const {symbol} = route.params;
  const query = useCompanyQuery(symbol);

  if (query.data) {
    return (
      <Screen header={<CompanyHeader company={query.data} />} query={query}>
        <CompanyContent key={query.data.symbol} company={query.data} />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={<BackHeader title={symbol.toUpperCase()} />}>
      {hasErrorStatus(query.error, 404) ? (
        <EmptyState
          icon="magnify-remove-outline"
          title={t('company.unknownTitle', {symbol: symbol.toUpperCase()})}
          body={t('company.unknownBody')}
          actions={[
            {
              label: t('company.findCompany'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Calendar'}),
            },
          ]}
        />
      ) : (
        <QueryPlaceholder query={query} skeleton={<CompanySkeleton />} />
      )}
    </ScrollScreen>
  );
}

function CompanyContent({company}: {company: CompanyDetail}) {
  const [tabName, setTabName] =
    useState<(typeof TAB_NAMES)[number]>('earnings');
  const areAdsVisible = useAreAdsVisible();
  const Tab = TAB_COMPONENTS[tabName];
  return (
    <TabbedScrollView
      summary={<CompanySummary company={company} />}
      renderTabs={scrollToTabs => (
        <SegmentedControl
          label={t('company.tabsLabel')}
          options={TAB_NAMES.map(value => ({
            value,
            label: t(`company.tab.${value}`),
          }))}
          value={tabName}
          onChange={value => {
            setTabName(value);
            scrollToTabs();
          }}
        />
      )}>
      <Tab company={company} />
      {areAdsVisible && <AdSlot />}
    </TabbedScrollView>
  );
}

function CompanySkeleton() {
  return (
    <>
      <Card variant="hero">
        <Skeleton width="55%" color="onHeroTint" />
        <Skeleton width="40%" height={36} color="onHeroTint" />
        <Skeleton height={170} color="onHeroTint" />
      </Card>
      <SkeletonRows rowCount={3} />
    </>
  );
}
