import {t} from 'i18next';
import type {RatingItem, WeeklyRatingCounts} from '@api/schema';
import type {ListSection} from '@components/templates/ListScreen';
import {formatDayHeading, getWeekStart} from '@utils/dates';
import {groupBy} from '@utils/groupBy';

/** While `hasMorePages`, the last day is incomplete, so it shows no count. */
export function groupRatingsByDate(
  ratings: RatingItem[],
  today: string,
  hasMorePages: boolean,
): ListSection<RatingItem>[] {
  const incompleteDate = hasMorePages ? ratings.at(-1)?.date : undefined;
  return [...groupBy(ratings, ({date}) => date)].map(([date, items]) => ({
    key: date,
    header: {
      title: date === today ? t('common.today') : formatDayHeading(date, today),
      detail:
        date === incompleteDate
          ? undefined
          : t('ratings.changeCount', {count: items.length}),
    },
    items,
  }));
}

/** Cached counts of an earlier week are not shown. */
export function formatSubtitle(
  counts: WeeklyRatingCounts | undefined,
  today: string,
): string {
  if (counts?.weekStart !== getWeekStart(today)) {
    return t('ratings.subtitle');
  }
  return t('ratings.weeklyCounts', {
    upgrades: t('ratings.upgradeCount', {count: counts.upgradeCount}),
    downgrades: t('ratings.downgradeCount', {count: counts.downgradeCount}),
  });
}
