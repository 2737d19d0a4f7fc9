import {t} from 'i18next';
import type {Exchange, Holiday} from '@api/schema';
import type {ListSection} from '@components/templates/ListScreen';
import {formatDate} from '@utils/dates';
import {groupBy} from '@utils/groupBy';

/** A date on which `exchanges` keep the same hours. */
export interface HolidayDate extends Omit<Holiday, 'exchange'> {
  key: string;
  exchanges: Exchange[];
}

export function mergeExchanges(holidays: Holiday[]): HolidayDate[] {
  const dates = new Map<string, HolidayDate>();
  for (const {exchange, ...holiday} of holidays) {
    const key = `${holiday.date} ${holiday.type} ${holiday.closeTime}`;
    const exchanges = [...(dates.get(key)?.exchanges ?? []), exchange];
    dates.set(key, {...holiday, key, exchanges});
  }
  return [...dates.values()];
}

export function getYear({date}: {date: string}): string {
  return date.slice(0, 4);
}

export function formatStatus({type}: HolidayDate): string {
  return t(type === 'closed' ? 'holidays.closed' : 'holidays.earlyClose');
}

export function getSearchFields(holiday: HolidayDate): string[] {
  return [
    holiday.name,
    formatDate(holiday.date, 'monthYear'),
    formatDate(holiday.date, 'weekdayLongMonthDay'),
    formatStatus(holiday),
    ...holiday.exchanges,
  ];
}

/** The current and later years come first, then the years that have ended. */
export function groupHolidaysByYear(
  holidays: readonly HolidayDate[],
  today: string,
): ListSection<HolidayDate>[] {
  const currentYear = getYear({date: today});
  const sections = [...groupBy(holidays, getYear)].map(([year, items]) => ({
    key: year,
    header: {
      title: year,
      detail: t('holidays.dateCount', {count: items.length}),
    },
    items,
  }));
  return [
    ...sections.filter(({key}) => key >= currentYear),
    ...sections.filter(({key}) => key < currentYear),
  ];
}
