import {useEffect, useMemo, useState} from 'react';
import {indexCachedCompanies} from '@api/cachedCompanies';
import {useCompaniesQuery} from '@api/queries/companies';
import {useRuntime} from '@context/RuntimeContext';
import {useFavoriteSymbols} from '@hooks/useFavoriteSymbols';
import {useLocalSearch} from '@hooks/useLocalSearch';
import {useToday} from '@hooks/useToday';
import {syncFavorites} from '@src/favorites/sync';
import {
  findUpNext,
  sortByNextReport,
  toSections,
  type Favorite,
} from './mappers';

export type FavoritesScreenState = ReturnType<typeof useFavoritesScreen>;

function getSearchFields({symbol, company}: Favorite): string[] {
  return [symbol, company?.name ?? ''];
}

export function useFavoritesScreen() {
  const runtime = useRuntime();
  const today = useToday();
  const symbols = useFavoriteSymbols();
  const query = useCompaniesQuery(symbols);
  const [isEditing, setIsEditing] = useState(false);
  const isEmpty = symbols.size === 0;

  const favorites = useMemo(() => {
    // A company that was starred offline is known from the screen where it was starred.
    const companies = indexCachedCompanies(runtime.queryClient);
    query.data?.items.forEach(item => companies.set(item.symbol, item));
    return sortByNextReport(
      [...symbols].map(symbol => ({symbol, company: companies.get(symbol)})),
    );
  }, [query.data, runtime, symbols]);

  const {search, setSearch, matches} = useLocalSearch(
    favorites,
    getSearchFields,
  );
  const isSearching = search.trim() !== '';
  const sections = useMemo(() => {
    if (query.isPending) {
      return [];
    }
    return isSearching
      ? [{key: 'search', items: matches}]
      : toSections(favorites, today);
  }, [favorites, isSearching, query.isPending, matches, today]);

  useEffect(() => {
    if (isEmpty) {
      setSearch('');
      setIsEditing(false);
    }
  }, [isEmpty, setSearch]);

  return {
    today,
    query,
    favorites,
    isEmpty,
    sections,
    upNext: isSearching || isEditing ? undefined : findUpNext(favorites, today),
    search,
    setSearch,
    isEditing,
    setIsEditing,
    refresh: () => Promise.all([syncFavorites(runtime), query.refetch()]),
  };
}
