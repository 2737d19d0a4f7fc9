import {t} from 'i18next';
import {useCompanyRatingsQuery} from '@api/queries/ratings';
import type {CompanyDetail, RatingItem} from '@api/schema';
import {DetailRow} from '@components/molecules/DetailRow';
import {EmptyState} from '@components/molecules/EmptyState';
import {
  describeGradeChange,
  GradeChange,
} from '@components/molecules/GradeChange';
import {formatDate} from '@utils/dates';
import {TabList} from './TabList';

function getSearchFields(rating: RatingItem): string[] {
  return [rating.firm, describeGradeChange(rating)];
}

export function RatingsTab({company: {symbol}}: {company: CompanyDetail}) {
  const query = useCompanyRatingsQuery(symbol);
  return (
    <TabList
      query={query}
      items={query.data?.items}
      getSearchFields={getSearchFields}
      searchPlaceholder={t('company.searchRatings')}
      renderItem={rating => (
        <DetailRow
          key={rating.id}
          title={rating.firm}
          lines={[formatDate(rating.date, 'monthDayYear')]}
          spokenDetails={describeGradeChange(rating)}
          trailing={<GradeChange rating={rating} />}
        />
      )}
      empty={
        <EmptyState
          icon="swap-vertical-bold"
          title={t('ratings.emptyTitle')}
          body={t('company.noRatingsBody', {symbol})}
          actions={[
            {label: t('company.checkAgain'), onPress: () => query.refetch()},
          ]}
        />
      }
    />
  );
}
