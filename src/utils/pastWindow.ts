import {addDays, addMonths} from './dates';

export const PAST_WINDOWS = ['30D', '90D', '6M', '1Y'] as const;

export type PastWindow = (typeof PAST_WINDOWS)[number];

/** The first date of the window that ends today. */
export function getPastWindowStart(window: PastWindow, today: string): string {
  switch (window) {
    case '30D':
      return addDays(today, -30);
    case '90D':
      return addDays(today, -90);
    case '6M':
      return addMonths(today, -6);
    case '1Y':
      return addMonths(today, -12);
  }
}
