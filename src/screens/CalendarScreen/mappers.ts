import {t} from 'i18next';
import type {CalendarFilter} from '@api/queries/calendar';
import type {CalendarItem, ReportSession} from '@api/schema';
import type {IconName} from '@components/atoms/Icon';
import type {ListSection} from '@components/templates/ListScreen';
import type {Preferences} from '@stores/preferences';
import {formatDayHeading} from '@utils/dates';
import {groupBy} from '@utils/groupBy';
import {formatSession} from '@utils/reports';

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
  reports: CalendarItem[],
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
    const detail = t('report.count', {count: items.length});
    return {key: session, header: {title, icon, detail}, items};
  });
}

/** While `hasMorePages`, the last day is incomplete, so it shows no count. */
export function groupReportsByDate(
  reports: CalendarItem[],
  favorites: ReadonlySet<string>,
  today: string,
  hasMorePages: boolean,
): ListSection<CalendarItem>[] {
  const incompleteDate = hasMorePages ? reports.at(-1)?.date : undefined;
  return [...groupBy(reports, ({date}) => date)].map(([date, items]) => ({
    key: date,
    header: {
      title: formatDayHeading(date, today),
      detail:
        date === incompleteDate
          ? undefined
          : t('report.count', {count: items.length}),
    },
    items: sortFavoritesFirst(items, favorites),
  }));
}
