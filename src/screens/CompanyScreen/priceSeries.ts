import type {Candle, CompanyReport} from '@api/schema';
import {addMonths} from '@utils/dates';

export const PRICE_RANGES = ['1M', '3M', '6M', '1Y'] as const;
export type PriceRange = (typeof PRICE_RANGES)[number];

const MONTH_COUNTS: Record<PriceRange, number> = {
  '1M': 1,
  '3M': 3,
  '6M': 6,
  '1Y': 12,
};

export interface PricePoint extends Candle {
  /** The change since the first close of the range. */
  changePercent: number;
  /** The report published on this date, or since the previous trading day. */
  report?: CompanyReport;
}

/** The range ends at the last close, so that a company with stale prices still has a chart. */
export function buildPriceSeries(
  candles: Candle[],
  reports: CompanyReport[],
  range: PriceRange,
): PricePoint[] {
  const lastCandle = candles.at(-1);
  if (lastCandle === undefined) {
    return [];
  }
  const startDate = addMonths(lastCandle.date, -MONTH_COUNTS[range]);
  const rangeCandles = candles.filter(({date}) => date >= startDate);
  const firstCandle = rangeCandles[0] ?? lastCandle;
  const reportsByCandle = new Map(
    reports
      .filter(
        ({status, date}) => status === 'reported' && date >= firstCandle.date,
      )
      .map(report => [
        rangeCandles.find(({date}) => date >= report.date),
        report,
      ]),
  );
  return rangeCandles.map(candle => ({
    ...candle,
    changePercent: (candle.close / firstCandle.close - 1) * 100,
    report: reportsByCandle.get(candle),
  }));
}
