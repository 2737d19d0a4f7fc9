/**
 * A `date` is a calendar date string (YYYY-MM-DD) and has no time zone, so it is parsed as UTC.
 * An `instant` is epoch milliseconds or an ISO timestamp.
 * Lists repeat few dates many times and moment is slow, so the functions that they call are memoized.
 */
import {t} from 'i18next';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import {memoize} from './memoize';

export const EXCHANGE_TIME_ZONE = 'America/New_York';

const ISO_DATE = 'YYYY-MM-DD';

const DATE_FORMATS = {
  weekday: 'ddd',
  weekdayLong: 'dddd',
  dayOfMonth: 'D',
  month: 'MMM',
  monthDay: 'MMM D',
  monthDayYear: 'MMM D, YYYY',
  monthYear: 'MMMM YYYY',
  weekdayMonthDay: 'ddd, MMM D',
  weekdayLongMonthDay: 'dddd, MMM D',
};

type Instant = number | string;

export const formatDate = memoize(
  (date: string, format: keyof typeof DATE_FORMATS): string =>
    moment.utc(date).format(DATE_FORMATS[format]),
);

/** "Thursday, Jan 7", with the year when it differs from today's. */
export function formatDayHeading(date: string, today: string): string {
  const heading = formatDate(date, 'weekdayLongMonthDay');
  const year = date.slice(0, 4);
  return today.startsWith(year) ? heading : `${heading}, ${year}`;
}

/** "Today", "Tomorrow" or "In 10 days". */
export function formatCountdown(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) {
    return t('common.today');
  }
  return dayCount === 1
    ? t('common.tomorrow')
    : t('common.inDays', {count: dayCount});
}

/** "4:15 PM" for an instant on the same local date as `now`, otherwise "Jan 8, 4:15 PM". */
export function formatTime(
  instant: Instant,
  now: number,
  timeZone: string,
): string {
  const time = moment.tz(instant, timeZone);
  return time.format(time.isSame(now, 'day') ? 'h:mm A' : 'MMM D, h:mm A');
}

export function formatExchangeTime(instant: Instant, now: number): string {
  return t('common.exchangeTime', {
    time: formatTime(instant, now, EXCHANGE_TIME_ZONE),
  });
}

export function getLocalDate(instant: Instant, timeZone: string): string {
  return moment.tz(instant, timeZone).format(ISO_DATE);
}

export function getExchangeDate(instant: Instant): string {
  return getLocalDate(instant, EXCHANGE_TIME_ZONE);
}

/** The instant at which clocks in `timeZone` show `time` (HH:mm) on `date`. */
export const getInstant = memoize(
  (date: string, time: string, timeZone: string): number =>
    moment.tz(`${date}T${time}`, timeZone).valueOf(),
);

export const addDays = memoize((date: string, dayCount: number): string =>
  moment.utc(date).add(dayCount, 'days').format(ISO_DATE),
);

export function addMonths(date: string, monthCount: number): string {
  return moment.utc(date).add(monthCount, 'months').format(ISO_DATE);
}

export const countDaysBetween = memoize(
  (startDate: string, endDate: string): number =>
    moment.utc(endDate).diff(moment.utc(startDate), 'days'),
);

/** The Monday of the week that contains `date`. */
export const getWeekStart = memoize((date: string): string =>
  moment.utc(date).startOf('isoWeek').format(ISO_DATE),
);

export function getMonthStart(date: string): string {
  return moment.utc(date).startOf('month').format(ISO_DATE);
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({length: 7}, (_, index) => addDays(weekStart, index));
}

export function isWeekend(date: string): boolean {
  return moment.utc(date).isoWeekday() > 5;
}

/** "This week", "Next week" or "Week of Feb 1". */
export const formatWeek = memoize(
  (weekStart: string, today: string): string => {
    const weekCount = countDaysBetween(getWeekStart(today), weekStart) / 7;
    if (weekCount === 0) {
      return t('common.thisWeek');
    }
    return weekCount === 1
      ? t('common.nextWeek')
      : t('common.weekOf', {date: formatDate(weekStart, 'monthDay')});
  },
);

export function isValidDate(text: string): boolean {
  return moment.utc(text, ISO_DATE, true).isValid();
}
