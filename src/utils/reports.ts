import {t} from 'i18next';
import type {CalendarItem, CompanyOverview} from '@api/schema';
import type {BadgeProps} from '@components/atoms/Badge';
import {countDaysBetween, formatDate} from './dates';
import {memoize} from './memoize';
import {formatDollars, formatPercent} from './numbers';

/** A Friday result is still recent after a long weekend. */
const RECENT_RESULT_DAY_COUNT = 4;

export const formatReportCount = memoize((count: number) =>
  t('report.count', {count}),
);

export function formatSession({
  session,
}: Pick<CalendarItem, 'session'>): string {
  return t(`report.session.${session}`);
}

/** "Q4 2026". */
export function formatFiscalPeriod({
  quarter,
  year,
}: Pick<CalendarItem, 'quarter' | 'year'>): string {
  return t('report.fiscalPeriod', {quarter, year});
}

/** "Wed, Jan 20 · After close". */
export function formatReportTime(report: CalendarItem): string {
  return `${formatDate(report.date, 'weekdayMonthDay')} · ${formatSession(report)}`;
}

/** "Moved from Feb 4", for a scheduled report whose date changed. */
export function formatMove({
  status,
  previousDate,
}: CalendarItem): string | null {
  return status === 'scheduled' && previousDate !== null
    ? t('report.movedFrom', {date: formatDate(previousDate, 'monthDay')})
    : null;
}

/** A company that is no longer covered gets no alert, widget row or date among the favorites. */
export function getCoveredReport({
  isCovered,
  nextReport,
}: CompanyOverview): CalendarItem | null {
  return isCovered ? nextReport : null;
}

export function isAwaitingResults(
  report: CalendarItem,
  today: string,
): boolean {
  return report.status === 'scheduled' && report.date < today;
}

export function isRecentResult(
  {status, date}: CalendarItem,
  today: string,
): boolean {
  return (
    status === 'reported' &&
    countDaysBetween(date, today) <= RECENT_RESULT_DAY_COUNT
  );
}

/** "Beat 12.5%", or "Beat $0.03" when the estimate is too small for a percentage. */
export function getOutcomeBadge(report: CalendarItem): BadgeProps | null {
  const {outcome, surprisePercent, surpriseAmount} = report;
  if (outcome === null) {
    return null;
  }
  const label = t(`report.outcome.${outcome}`);
  if (outcome === 'in_line') {
    return {label, tone: 'neutral'};
  }
  const surprise =
    surprisePercent === null
      ? formatDollars(Math.abs(surpriseAmount ?? 0))
      : formatPercent(surprisePercent, Math.abs(surprisePercent) < 100 ? 1 : 0);
  return {
    label: `${label} ${surprise}`,
    tone: outcome === 'beat' ? 'positive' : 'negative',
  };
}
