import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {useRuntime} from '@context/RuntimeContext';
import {getBody, MAX_PAGE_SIZE} from '../client';
import {TRANSIENT_QUERY} from '../queryClient';
import type {RatingAction} from '../schema';

interface RatingFilter {
  action?: RatingAction;
  search: string;
  /** Comma-separated. An empty string matches no company. */
  symbols?: string;
}

export function useRatingFeedQuery(filter: RatingFilter) {
  const {api} = useRuntime();
  return useInfiniteQuery({
    queryKey: ['ratings', 'feed', filter],
    queryFn: ({pageParam: cursor}) =>
      getBody(api.GET('/ratings', {params: {query: {...filter, cursor}}})),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    enabled: filter.symbols !== '',
    // The previous rows stay on screen while the user types.
    placeholderData: previousData =>
      filter.search === '' ? undefined : previousData,
    meta: filter.search === '' ? undefined : TRANSIENT_QUERY,
  });
}

export function useWeeklyRatingCountsQuery(symbols: string | undefined) {
  const {api} = useRuntime();
  return useQuery({
    queryKey: ['ratings', 'weeklyCounts', {symbols}],
    queryFn: () =>
      getBody(api.GET('/ratings/weekly-counts', {params: {query: {symbols}}})),
    enabled: symbols !== '',
  });
}

/** Loads the whole list, so that the search works offline. */
export function useCompanyRatingsQuery(symbol: string) {
  const {api} = useRuntime();
  return useQuery({
    queryKey: ['ratings', 'company', symbol],
    queryFn: () =>
      getBody(
        api.GET('/ratings', {params: {query: {symbol, limit: MAX_PAGE_SIZE}}}),
      ),
  });
}
