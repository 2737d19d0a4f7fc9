import type {ScreenerRow} from '@api/schema';

export const COLUMNS = [
  'symbol',
  'price',
  'changePct',
  'ma50',
  'rsi14',
  'distanceFromHighPercent',
] as const;

export type Column = (typeof COLUMNS)[number];

export interface Sort {
  column: Column;
  direction: 'ascending' | 'descending';
}

/** A header cycles through its first direction, the opposite one, and no sort. */
export function getNextSort(sort: Sort | null, column: Column): Sort | null {
  const firstDirection = column === 'symbol' ? 'ascending' : 'descending';
  if (sort?.column !== column) {
    return {column, direction: firstDirection};
  }
  if (sort.direction !== firstDirection) {
    return null;
  }
  return {column, direction: column === 'symbol' ? 'descending' : 'ascending'};
}

/** Missing values come last in both directions. */
export function sortRows(
  rows: readonly ScreenerRow[],
  {column, direction}: Sort,
): ScreenerRow[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return [...rows].sort((firstRow, secondRow) => {
    const first = firstRow[column];
    const second = secondRow[column];
    if (first === second) {
      return 0;
    }
    if (first === null || second === null) {
      return first === null ? 1 : -1;
    }
    return first < second ? -sign : sign;
  });
}
