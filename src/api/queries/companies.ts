import {useCallback} from 'react';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useRuntime} from '@context/RuntimeContext';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import {getBody} from '../client';
import {TRANSIENT_QUERY} from '../queryClient';
import type {CompanyOverview} from '../schema';
import {getFollowedCompaniesOptions} from './followedCompanies';

const SEARCH_RESULT_COUNT = 30;

/** Searches all covered companies once the user pauses typing. */
export function useCompanySearchQuery(text: string) {
  const {api} = useRuntime();
  const search = useDebouncedValue(text.trim());
  return useQuery({
    queryKey: ['companies', 'search', search],
    queryFn: () =>
      getBody(
        api.GET('/companies', {
          params: {query: {search, limit: SEARCH_RESULT_COUNT}},
        }),
      ),
    enabled: search !== '',
    placeholderData: search === '' ? undefined : keepPreviousData,
    meta: TRANSIENT_QUERY,
  });
}

/** Overviews of followed companies. A symbol added offline is absent until the next fetch. */
export function useCompaniesQuery(symbols: Iterable<string>) {
  const symbolList = [...symbols].join(',');
  const select = useCallback(
    ({items}: {items: CompanyOverview[]}) => {
      const selectedSymbols = new Set(symbolList.split(','));
      return {items: items.filter(({symbol}) => selectedSymbols.has(symbol))};
    },
    [symbolList],
  );
  return useQuery({...getFollowedCompaniesOptions(useRuntime()), select});
}
