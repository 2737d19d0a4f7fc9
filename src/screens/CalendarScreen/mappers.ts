import type {CalendarFilter} from '@api/queries/calendar';
import type {CalendarItem, ReportSession} from '@api/schema';
import type {IconName} from '@components/atoms/Icon';
import type {ListSection} from '@components/templates/ListScreen';
import type {Preferences} from '@stores/preferences';
import {groupBy} from '@utils/groupBy';
import {groupByDay} from '@utils/groupByDay';
import {formatReportCount, formatSession} from '@utils/reports';

export type FilterChoice = Preferences['calendarFilter'];

const SESSIONS: {session: ReportSession; icon: IconName}[] = [
  {session: 'bmo', icon: 'weather-sunset-up'},
  {session: 'amc', icon: 'weather-night'},
  {session: 'unknown', icon: 'clock-outline'},
];

export function toCalendarFilter(
  choice: FilterChoice,
  favorites: ReadonlySet<string>,
): CalendarFilter {
  if (choice === 'favorites') {
    return {symbols: [...favorites].join(',')};
  }
  return choice === 'all' ? {} : {cap: choice};
}

/** A day is loaded whole, so that changing the filter is instant and works offline. */
export function filterReports(
  reports: CalendarItem[],
  choice: FilterChoice,
  favorites: ReadonlySet<string>,
): CalendarItem[] {
  if (choice === 'favorites') {
    return reports.filter(({symbol}) => favorites.has(symbol));
  }
  return reports.filter(
    ({capClass}) => choice === 'all' || capClass === choice,
  );
}

function sortFavoritesFirst(
  reports: readonly CalendarItem[],
  favorites: ReadonlySet<string>,
): CalendarItem[] {
  return [
    ...reports.filter(({symbol}) => favorites.has(symbol)),
    ...reports.filter(({symbol}) => !favorites.has(symbol)),
  ];
}

export function groupReportsBySession(
  reports: CalendarItem[],
  favorites: ReadonlySet<string>,
): ListSection<CalendarItem>[] {
  const groups = groupBy(reports, ({session}) => session);
  return SESSIONS.map(({session, icon}) => {
    const items = sortFavoritesFirst(groups.get(session) ?? [], favorites);
    const title = formatSession({session});
    const detail = formatReportCount(items.length);
    return {key: session, header: {title, icon, detail}, items};
  });
}

export function groupReportsByDate(
  reports: CalendarItem[],
  favorites: ReadonlySet<string>,
  today: string,
  hasMorePages: boolean,
): ListSection<CalendarItem>[] {
  const sections = groupByDay(reports, today, hasMorePages, formatReportCount);
  return sections.map(section => ({
    ...section,
    items: sortFavoritesFirst(section.items, favorites),
  }));
}
