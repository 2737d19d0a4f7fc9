import {t} from 'i18next';
import type {CalendarItem} from '@api/schema';
import {formatCompactDollars, formatDollars} from '@utils/numbers';

function describeFigure(
  actual: number | null,
  estimate: number | null,
  format: (value: number) => string,
): string {
  if (estimate === null) {
    return actual === null ? t('report.spoken.noEstimate') : format(actual);
  }
  return actual === null
    ? t('report.spoken.estimate', {value: format(estimate)})
    : t('report.spoken.actual', {
        actual: format(actual),
        estimate: format(estimate),
      });
}

/** A report's EPS and revenue, worded for a screen reader. */
export function describeFigures(report: CalendarItem): string {
  const eps = describeFigure(
    report.epsActual,
    report.epsEstimate,
    formatDollars,
  );
  const revenue = describeFigure(
    report.revenueActual,
    report.revenueEstimate,
    formatCompactDollars,
  );
  return `${t('report.spoken.eps', {value: eps})}, ${t('report.spoken.revenue', {value: revenue})}`;
}
