import {t} from 'i18next';
import type {CompanyDetail} from '@api/schema';
import {formatCompactDollars, formatDollars} from '@utils/numbers';

const MAX_POINT_COUNT = 5;

export type Metric = 'eps' | 'revenue';

export const METRIC_FORMATS = {
  eps: formatDollars,
  revenue: formatCompactDollars,
};

export interface EarningsPoint {
  id: string;
  label: string;
  estimate: number | null;
  actual: number | null;
}

/** The latest quarters that have a figure, oldest first, up to the next report. */
export function buildEarningsSeries(
  {reports, nextReport}: CompanyDetail,
  metric: Metric,
): EarningsPoint[] {
  return reports
    .filter(({date}) => nextReport === null || date <= nextReport.date)
    .map(report => ({
      id: report.id,
      label: t('company.shortPeriod', {
        quarter: report.quarter,
        year: String(report.year).slice(2),
      }),
      estimate: report[`${metric}Estimate`],
      actual: report[`${metric}Actual`],
    }))
    .filter(({estimate, actual}) => estimate !== null || actual !== null)
    .slice(0, MAX_POINT_COUNT)
    .reverse();
}

/** The chart's data, worded for a screen reader. */
export function describeEarningsSeries(
  points: EarningsPoint[],
  metric: Metric,
): string {
  const format = METRIC_FORMATS[metric];
  const sentences = points.map(({label, estimate, actual}) =>
    [
      label,
      estimate !== null && `${t('company.estimate')} ${format(estimate)}`,
      actual !== null && `${t('company.actual')} ${format(actual)}`,
    ]
      .filter(Boolean)
      .join(', '),
  );
  return [t(`company.chartTitle.${metric}`), ...sentences].join('. ');
}
