import {t} from 'i18next';
import type {RatingItem, WeeklyRatingCounts} from '@api/schema';
import type {ListSection} from '@components/templates/ListScreen';
import {getWeekStart} from '@utils/dates';
import {groupByDay} from '@utils/groupByDay';

export function groupRatingsByDate(
  ratings: RatingItem[],
  today: string,
  hasMorePages: boolean,
): ListSection<RatingItem>[] {
  return groupByDay(ratings, today, hasMorePages, count =>
    t('ratings.changeCount', {count}),
  );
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
