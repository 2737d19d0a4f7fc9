import {t} from 'i18next';
import {UPCOMING_DAY_COUNT} from '@api/queries/calendar';
import type {CalendarDay, Holiday} from '@api/schema';
import {
  addDays,
  formatDate,
  getWeekStart,
  isWeekend,
  listWeekDates,
} from '@utils/dates';
import {formatReportCount} from '@utils/reports';

export interface ScheduleDay {
  date: string;
  /** Null until the counts have loaded. */
  reportCount: number | null;
  hasFavorites: boolean;
  holiday: Holiday | undefined;
}

export interface ScheduleWeek {
  startDate: string;
  days: ScheduleDay[];
}

interface ScheduleInput {
  today: string;
  dayCounts: CalendarDay[] | undefined;
  favoriteDays: CalendarDay[];
  holidays: Holiday[];
}

/** Every day from this week's Monday to the end of the upcoming range, by week. */
export function buildSchedule({
  today,
  dayCounts,
  favoriteDays,
  holidays,
}: ScheduleInput): ScheduleWeek[] {
  const counts = new Map(dayCounts?.map(({date, count}) => [date, count]));
  const favoriteDates = new Set(favoriteDays.map(({date}) => date));
  const holidaysByDate = new Map(
    holidays.map(holiday => [holiday.date, holiday]),
  );
  const lastDate = addDays(today, UPCOMING_DAY_COUNT);
  const weeks: ScheduleWeek[] = [];
  for (
    let startDate = getWeekStart(today);
    startDate <= lastDate;
    startDate = addDays(startDate, 7)
  ) {
    const days = listWeekDates(startDate).map(date => ({
      date,
      reportCount: dayCounts ? (counts.get(date) ?? 0) : null,
      hasFavorites: favoriteDates.has(date),
      holiday: holidaysByDate.get(date),
    }));
    weeks.push({startDate, days});
  }
  return weeks;
}

/** Weekdays, plus a weekend day that has reports or is selected. */
export function listStripDays(
  week: ScheduleWeek,
  selectedDate: string,
): ScheduleDay[] {
  return week.days.filter(
    ({date, reportCount}) =>
      !isWeekend(date) || reportCount || date === selectedDate,
  );
}

/** The first day on or after `startDate` that has reports. */
export function findReportDay(
  weeks: ScheduleWeek[],
  startDate: string,
): ScheduleDay | undefined {
  return weeks
    .flatMap(week => week.days)
    .find(({date, reportCount}) => date >= startDate && reportCount);
}

/** The day to select on paging to `week`: its first day with reports that is not yet past. */
export function getWeekEntryDate(week: ScheduleWeek, today: string): string {
  const firstDate = week.startDate > today ? week.startDate : today;
  return findReportDay([week], firstDate)?.date ?? firstDate;
}

export function isClosedDay({holiday}: ScheduleDay): boolean {
  return holiday?.type === 'closed';
}

export function describeDay(day: ScheduleDay): string {
  return [
    formatDate(day.date, 'weekdayLongMonthDay'),
    day.reportCount !== null && formatReportCount(day.reportCount),
    isClosedDay(day) && t('calendar.closed'),
    day.hasFavorites && t('calendar.hasFavorites'),
  ]
    .filter(Boolean)
    .join(', ');
}
