import {useCallback, useMemo, useState} from 'react';
import type {WatchlistImport} from '@api/schema';
import {useFavoriteSymbols} from '@hooks/useFavoriteSymbols';
import {useLocalSearch} from '@hooks/useLocalSearch';
import {MAX_FAVORITE_COUNT} from '@src/favorites/store';
import {toReviewRows, toReviewSections, type ReviewRow} from './mappers';

function getSearchFields({title, detail}: ReviewRow): string[] {
  return [title, detail];
}

export function useImportReview(preview: WatchlistImport) {
  const favoriteSymbols = useFavoriteSymbols();
  const freeCount = Math.max(MAX_FAVORITE_COUNT - favoriteSymbols.size, 0);
  const newSymbols = preview.symbols.filter(
    symbol => !favoriteSymbols.has(symbol),
  );
  const [selection, setSelection] = useState(newSymbols.slice(0, freeCount));
  const rows = useMemo(
    () => toReviewRows(preview, favoriteSymbols),
    [preview, favoriteSymbols],
  );
  const {search, setSearch, matches} = useLocalSearch(rows, getSearchFields);
  const toggleSymbol = useCallback(
    (symbol: string) =>
      setSelection(symbols =>
        symbols.includes(symbol)
          ? symbols.filter(other => other !== symbol)
          : [...symbols, symbol],
      ),
    [],
  );

  return {
    sections: useMemo(() => toReviewSections(matches), [matches]),
    search,
    setSearch,
    selection,
    toggleSymbol,
    freeCount,
    isFull: selection.length >= freeCount,
    exceedsLimit: newSymbols.length > freeCount,
  };
}
