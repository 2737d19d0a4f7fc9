import type {ScreenerRow} from '@api/schema';
import {addDays, getWeekStart, isWeekend} from '@utils/dates';

export const PRESETS = [
  'all',
  'reportsThisWeek',
  'oversold',
  'overbought',
  'nearHigh',
] as const;

export type Preset = (typeof PRESETS)[number];

export const PRESET_LIMITS = {oversold: 30, overbought: 70, nearHigh: 3};

// RSI is compared as the table shows it, rounded to a whole number.

export function isOversold({rsi14}: ScreenerRow): boolean {
  return rsi14 !== null && Math.round(rsi14) <= PRESET_LIMITS.oversold;
}

export function isOverbought({rsi14}: ScreenerRow): boolean {
  return rsi14 !== null && Math.round(rsi14) >= PRESET_LIMITS.overbought;
}

function isNearHigh({distanceFromHighPercent}: ScreenerRow): boolean {
  return (
    distanceFromHighPercent !== null &&
    distanceFromHighPercent >= -PRESET_LIMITS.nearHigh
  );
}

/** On a weekend, "this week" extends to the end of the coming one. */
function createWeekPredicate(today: string): (row: ScreenerRow) => boolean {
  const endDate = addDays(getWeekStart(today), isWeekend(today) ? 13 : 6);
  return ({nextReportDate}) =>
    nextReportDate !== null &&
    nextReportDate >= today &&
    nextReportDate <= endDate;
}

export function filterRows(
  rows: readonly ScreenerRow[],
  preset: Preset,
  today: string,
): readonly ScreenerRow[] {
  switch (preset) {
    case 'all':
      return rows;
    case 'reportsThisWeek':
      return rows.filter(createWeekPredicate(today));
    case 'oversold':
      return rows.filter(isOversold);
    case 'overbought':
      return rows.filter(isOverbought);
    case 'nearHigh':
      return rows.filter(isNearHigh);
  }
}
