import {useMemo, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {useFilingsQuery} from '@api/queries/filings';
import type {CompanyDetail, FilingForm, FilingItem} from '@api/schema';
import type {IconName} from '@components/atoms/Icon';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {EmptyState} from '@components/molecules/EmptyState';
import {MenuRow} from '@components/molecules/MenuRow';
import {formatDate} from '@utils/dates';
import {formatFiledDate, formatForm} from '@utils/filings';
import {TabList} from './TabList';

const FORMS = ['10-K', '10-Q', '8-K'] as const;
const FORM_ICONS: Record<FilingForm, IconName> = {
  '10-K': 'book-open-page-variant-outline',
  '10-Q': 'file-chart-outline',
  '8-K': 'bullhorn-outline',
};

function formatTitle(filing: FilingItem): string {
  const kind = filing.isAmendment
    ? t('filings.amendment')
    : t(`filings.kind.${filing.form}`);
  return `${formatForm(filing)} · ${kind}`;
}

function listDateLines(filing: FilingItem): string[] {
  if (filing.periodEndDate === null) {
    return [formatFiledDate(filing)];
  }
  const date = formatDate(filing.periodEndDate, 'monthDayYear');
  return [formatFiledDate(filing), t('filings.period', {date})];
}

function getSearchFields(filing: FilingItem): string[] {
  return [formatTitle(filing), ...listDateLines(filing)];
}

export function FilingsTab({company: {symbol}}: {company: CompanyDetail}) {
  const navigation = useNavigation();
  const query = useFilingsQuery(symbol);
  const [form, setForm] = useState<FilingForm | 'all'>('all');
  const filings = useMemo(
    () =>
      query.data?.items.filter(item => form === 'all' || item.form === form),
    [query.data, form],
  );
  return (
    <TabList
      query={query}
      items={filings}
      getSearchFields={getSearchFields}
      searchPlaceholder={t('filings.search')}
      filters={
        <ChipGroup
          label={t('filings.formLabel')}
          options={[
            {value: 'all', label: t('filings.all')},
            ...FORMS.map(value => ({value, label: value})),
          ]}
          value={form}
          onChange={setForm}
        />
      }
      renderItem={filing => (
        <MenuRow
          key={filing.accessNumber}
          icon={FORM_ICONS[filing.form]}
          title={formatTitle(filing)}
          description={listDateLines(filing).join('\n')}
          onPress={() => navigation.navigate('Filing', {filing})}
        />
      )}
      empty={
        <EmptyState
          icon="file-document-outline"
          title={
            form === 'all'
              ? t('filings.emptyTitle')
              : t('filings.emptyFormTitle', {form})
          }
          body={t('filings.emptyBody', {symbol})}
          actions={[
            form === 'all'
              ? {label: t('company.checkAgain'), onPress: () => query.refetch()}
              : {label: t('filings.showAll'), onPress: () => setForm('all')},
          ]}
        />
      }
    />
  );
}
