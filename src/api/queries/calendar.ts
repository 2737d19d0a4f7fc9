import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import {useRuntime} from '@context/RuntimeContext';
import {useToday} from '@hooks/useToday';
import {addDays, getWeekStart} from '@utils/dates';
import {getPastWindowStart, type PastWindow} from '@utils/pastWindow';
import {getBody, MAX_PAGE_SIZE, type ApiClient} from '../client';
import type {CapClass} from '../schema';

/** The server lists reports this far ahead. */
export const UPCOMING_DAY_COUNT = 90;

const PAST_PAGE_SIZE = 100;

export interface CalendarFilter {
  cap?: CapClass;
  /** Comma-separated. */
  symbols?: string;
}

// Keys name a window, not its dates, so that a cached list is still found on a later day.

export function getDayReportsOptions(api: ApiClient, date: string) {
  return queryOptions({
    queryKey: ['calendar', 'day', date],
    queryFn: () =>
      getBody(
        api.GET('/calendar', {
          params: {query: {from: date, to: date, limit: MAX_PAGE_SIZE}},
        }),
      ),
  });
}

export function useDayReportsQuery(date: string) {
  return useQuery(getDayReportsOptions(useRuntime().api, date));
}

/** Report counts from the start of this week to the end of the upcoming range. */
export function useDayCountsQuery(filter: CalendarFilter) {
  const {api} = useRuntime();
  const today = useToday();
  const from = getWeekStart(today);
  const to = addDays(today, UPCOMING_DAY_COUNT);
  return useQuery({
    queryKey: ['calendar', 'days', filter],
    queryFn: () =>
      getBody(
        api.GET('/calendar/days', {params: {query: {from, to, ...filter}}}),
      ),
    enabled: filter.symbols !== '',
    placeholderData: keepPreviousData,
  });
}

/** Ends yesterday, because today's first pages can hold nothing but reports that are still to come. */
export function usePastReportsQuery(
  window: PastWindow,
  filter: CalendarFilter,
  isEnabled: boolean,
) {
  const {api} = useRuntime();
  const today = useToday();
  const range = {
    from: getPastWindowStart(window, today),
    to: addDays(today, -1),
  };
  return useInfiniteQuery({
    queryKey: ['calendar', 'past', window, filter],
    queryFn: ({pageParam: cursor}) =>
      getBody(
        api.GET('/calendar', {
          params: {
            query: {
              ...range,
              ...filter,
              order: 'desc',
              limit: PAST_PAGE_SIZE,
              cursor,
            },
          },
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    enabled: isEnabled,
  });
}

export function useBeatRateQuery(
  window: PastWindow,
  filter: CalendarFilter,
  isEnabled: boolean,
) {
  const {api} = useRuntime();
  const today = useToday();
  const range = {from: getPastWindowStart(window, today), to: today};
  return useQuery({
    queryKey: ['calendar', 'beatRate', window, filter],
    queryFn: () =>
      getBody(
        api.GET('/calendar/beat-rate', {
          params: {query: {...range, ...filter}},
        }),
      ),
    enabled: isEnabled,
  });
}
