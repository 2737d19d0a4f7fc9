import {t} from 'i18next';
import type {WatchlistImport} from '@api/schema';
import type {ListSection} from '@components/templates/ListScreen';
import {formatNumber} from '@utils/numbers';

const ROW_KINDS = ['new', 'existing', 'skipped'] as const;

export interface ReviewRow {
  key: string;
  kind: (typeof ROW_KINDS)[number];
  /** The symbol, or the text of a skipped entry. */
  title: string;
  detail: string;
}

export function toReviewRows(
  {companies, skippedRows}: WatchlistImport,
  favoriteSymbols: ReadonlySet<string>,
): ReviewRow[] {
  const companyRows = companies.map(({symbol, name}): ReviewRow => ({
    key: symbol,
    kind: favoriteSymbols.has(symbol) ? 'existing' : 'new',
    title: symbol,
    detail: name,
  }));
  const otherRows = skippedRows.map(
    ({line, text, reason}, index): ReviewRow => ({
      key: `skipped:${index}`,
      kind: 'skipped',
      title: text,
      detail: t('watchlistImport.skippedDetail', {
        line,
        reason: t(`watchlistImport.reason.${reason}`),
      }),
    }),
  );
  return [...companyRows, ...otherRows];
}

export function toReviewSections(
  rows: readonly ReviewRow[],
): ListSection<ReviewRow>[] {
  return ROW_KINDS.map(kind => {
    const items = rows.filter(row => row.kind === kind);
    const title = t(`watchlistImport.${kind}Section`);
    return {
      key: kind,
      header: {title, detail: formatNumber(items.length)},
      items,
    };
  });
}
