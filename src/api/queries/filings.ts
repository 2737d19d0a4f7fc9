import {useQuery} from '@tanstack/react-query';
import {useRuntime} from '@context/RuntimeContext';
import {getBody, MAX_PAGE_SIZE} from '../client';

/** Loads the whole list, so that the form filter and the search work offline. */
export function useFilingsQuery(symbol: string) {
  const {api} = useRuntime();
  return useQuery({
    queryKey: ['filings', symbol],
    queryFn: () =>
      getBody(
        api.GET('/filings', {params: {query: {symbol, limit: MAX_PAGE_SIZE}}}),
      ),
  });
}
