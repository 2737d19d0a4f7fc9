import {useCallback} from 'react';
import {t} from 'i18next';
import {Text} from '@components/atoms/Text';
import {BackHeader} from '@components/molecules/BackHeader';
import {CompanyRow} from '@components/molecules/CompanyRow';
import {EmptyState} from '@components/molecules/EmptyState';
import {AlertButton} from '@components/organisms/AlertButton';
import {ListScreen} from '@components/templates/ListScreen';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {useOpenCompany} from '@hooks/useOpenCompany';
import {useUser} from '@hooks/useUser';
import type {StackScreenProps} from '@navigation/routes';
import type {AlertRow} from './mappers';
import {AlertSettingsCard} from './partials/AlertSettingsCard';
import {useNotificationsScreen} from './useNotificationsScreen';

function getRowKey({company}: AlertRow): string {
  return company.symbol;
}

export function NotificationsScreen({
  navigation,
}: StackScreenProps<'Notifications'>) {
  const {query, sections, search, setSearch, hasAlerts} =
    useNotificationsScreen();
  const user = useUser();
  const openCompany = useOpenCompany();
  const header = <BackHeader title={t('alerts.screen.title')} />;

  const renderRow = useCallback(
    ({company, detail}: AlertRow) => (
      <CompanyRow
        symbol={company.symbol}
        subtitle={company.name}
        logoUrl={company.logoUrl}
        spokenDetails={detail}
        onPress={openCompany}
        footer={<Text variant="caption">{detail}</Text>}
        accessory={<AlertButton symbol={company.symbol} isPlain />}
      />
    ),
    [openCompany],
  );

  if (user === null) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="bell-ring-outline"
          title={t('alerts.screen.guestTitle')}
          body={t('alerts.screen.guestBody')}
          actions={[
            {
              label: t('alerts.screen.signIn'),
              onPress: () => navigation.navigate('SignIn'),
            },
          ]}
        />
      </ScrollScreen>
    );
  }
  return (
    <ListScreen
      header={header}
      query={query}
      hero={search === '' && <AlertSettingsCard />}
      search={
        hasAlerts
          ? {
              placeholder: t('alerts.screen.search'),
              value: search,
              onChange: setSearch,
            }
          : undefined
      }
      sections={sections}
      getItemKey={getRowKey}
      renderItem={renderRow}
      empty={
        !hasAlerts && (
          <EmptyState
            icon="bell-outline"
            title={t('alerts.screen.emptyTitle')}
            body={t('alerts.screen.emptyBody')}
            actions={[
              {
                label: t('common.goToCalendar'),
                onPress: () => navigation.popTo('Tabs', {screen: 'Calendar'}),
              },
            ]}
          />
        )
      }
      isAdFree
    />
  );
}
