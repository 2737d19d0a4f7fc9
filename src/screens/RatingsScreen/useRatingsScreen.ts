import {useMemo, useState} from 'react';
import {
  useRatingFeedQuery,
  useWeeklyRatingCountsQuery,
} from '@api/queries/ratings';
import type {RatingAction} from '@api/schema';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import {useFavoriteSymbols} from '@hooks/useFavoriteSymbols';
import {useToday} from '@hooks/useToday';
import {formatSubtitle, groupRatingsByDate} from './mappers';

export type RatingsState = ReturnType<typeof useRatingsScreen>;

export function useRatingsScreen() {
  const today = useToday();
  const favorites = useFavoriteSymbols();
  const [scope, setScope] = useState<'all' | 'favorites'>('all');
  const [action, setAction] = useState<RatingAction | 'all'>('all');
  const [search, setSearch] = useState('');
  const symbols = scope === 'all' ? undefined : [...favorites].join(',');
  const lacksFavorites = symbols === '';
  const query = useRatingFeedQuery({
    action: action === 'all' ? undefined : action,
    search: useDebouncedValue(search.trim()),
    symbols,
  });
  const countsQuery = useWeeklyRatingCountsQuery(symbols);
  const pages = lacksFavorites ? undefined : query.data?.pages;

  const sections = useMemo(() => {
    const ratings = (pages ?? []).flatMap(page => page.items);
    return groupRatingsByDate(ratings, today, query.hasNextPage);
  }, [pages, today, query.hasNextPage]);

  async function refresh() {
    if (!lacksFavorites) {
      await Promise.all([query.refetch(), countsQuery.refetch()]);
    }
  }

  return {
    scope,
    setScope,
    action,
    setAction,
    search,
    setSearch,
    favorites,
    lacksFavorites,
    query: lacksFavorites ? undefined : query,
    sections,
    subtitle: formatSubtitle(countsQuery.data, today),
    refresh,
  };
}
