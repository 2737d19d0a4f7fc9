import {t} from 'i18next';
import type {ScreenerRow} from '@api/schema';
import {formatNumber, formatSignedPercent} from '@utils/numbers';
import {COLUMNS, type Column} from './sorting';

export function getSearchFields({symbol, name}: ScreenerRow): string[] {
  return [symbol, name];
}

export function findLatestUpdate(
  rows: readonly ScreenerRow[],
): string | undefined {
  return rows.reduce<string | undefined>(
    (latest, {updatedAt}) =>
      latest === undefined || updatedAt > latest ? updatedAt : latest,
    undefined,
  );
}

/** Large values have fewer decimals, so that each fits its column. */
export function formatCell(row: ScreenerRow, column: Column): string {
  if (column === 'symbol') {
    return row.symbol;
  }
  const value = row[column];
  const magnitude = Math.abs(value ?? 0);
  switch (column) {
    case 'price':
    case 'ma50':
      return formatNumber(value, magnitude < 1000 ? 2 : 0);
    case 'changePct':
      return formatSignedPercent(value, magnitude < 10 ? 2 : 1);
    case 'rsi14':
      return formatNumber(value);
    case 'distanceFromHighPercent':
      return formatSignedPercent(value, magnitude < 10 ? 1 : 0);
  }
}

/** A row as one sentence for a screen reader. */
export function describeRow(row: ScreenerRow): string {
  const figures = COLUMNS.filter(column => column !== 'symbol').map(column => {
    const value =
      row[column] === null
        ? t('screener.notAvailable')
        : formatCell(row, column);
    return `${t(`screener.spokenColumn.${column}`)} ${value}`;
  });
  return [row.symbol, row.name, ...figures].join(', ');
}
