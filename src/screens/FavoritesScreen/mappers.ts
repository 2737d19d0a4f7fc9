import {t} from 'i18next';
import type {CalendarItem, CompanyOverview} from '@api/schema';
import type {ListSection} from '@components/templates/ListScreen';
import {addDays, formatWeek, getWeekStart} from '@utils/dates';
import {groupBy} from '@utils/groupBy';
import {
  formatReportCount,
  getCoveredReport,
  isAwaitingResults,
  isRecentResult,
} from '@utils/reports';

/** Reports after this many weeks share one section. */
const NAMED_WEEK_COUNT = 4;
const SESSION_ORDER = {bmo: 0, amc: 1, unknown: 2};

/** `company` is absent until its overview has loaded. */
export interface Favorite {
  symbol: string;
  company?: CompanyOverview;
}

export function getNextReport({company}: Favorite): CalendarItem | null {
  return company ? getCoveredReport(company) : null;
}

/** Favorites without an overview sort first, and those without a date last. */
function getSortKey(favorite: Favorite): string {
  if (favorite.company === undefined) {
    return '0';
  }
  const report = getNextReport(favorite);
  return report ? `1 ${report.date} ${SESSION_ORDER[report.session]}` : '2';
}

export function sortByNextReport(favorites: Favorite[]): Favorite[] {
  return favorites
    .map(favorite => ({
      favorite,
      key: `${getSortKey(favorite)} ${favorite.symbol}`,
    }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({favorite}) => favorite);
}

export function findUpNext(
  sortedFavorites: readonly Favorite[],
  today: string,
): CalendarItem | undefined {
  return sortedFavorites
    .flatMap(favorite => getNextReport(favorite) ?? [])
    .find(({date}) => date >= today);
}

export function getRecentResult(
  {company}: Favorite,
  today: string,
): CalendarItem | null {
  const report = company?.lastReport;
  return report && isRecentResult(report, today) ? report : null;
}

/** The favorites that have just reported, latest first. */
function toResultSection(
  favorites: readonly Favorite[],
  today: string,
): ListSection<Favorite> {
  const getResultTime = (favorite: Favorite) =>
    Date.parse(getRecentResult(favorite, today)?.votingClosesAt ?? '');
  const items = favorites
    .filter(favorite => getRecentResult(favorite, today))
    .sort((first, second) => getResultTime(second) - getResultTime(first));
  const header = {
    title: t('favorites.justReported'),
    detail: formatReportCount(items.length),
  };
  return {key: 'results', header, items};
}

function getSectionTitle(favorite: Favorite, today: string): string {
  const report = getNextReport(favorite);
  if (report === null) {
    return t(favorite.company ? 'report.noDate' : 'favorites.justAdded');
  }
  if (isAwaitingResults(report, today)) {
    return t('report.awaitingResults');
  }
  return report.date < addDays(getWeekStart(today), NAMED_WEEK_COUNT * 7)
    ? formatWeek(getWeekStart(report.date), today)
    : t('favorites.later');
}

function toWeekSections(
  sortedFavorites: readonly Favorite[],
  today: string,
): ListSection<Favorite>[] {
  const groups = groupBy(sortedFavorites, item => getSectionTitle(item, today));
  return [...groups].map(([title, items]) => ({
    key: title,
    header: {
      title,
      detail: items.some(getNextReport)
        ? formatReportCount(items.length)
        : t('favorites.count', {count: items.length}),
    },
    items,
  }));
}

export function toSections(
  sortedFavorites: readonly Favorite[],
  today: string,
): ListSection<Favorite>[] {
  const waitingFavorites = sortedFavorites.filter(
    favorite => !getRecentResult(favorite, today),
  );
  return [
    toResultSection(sortedFavorites, today),
    ...toWeekSections(waitingFavorites, today),
  ];
}
