import {useQuery} from '@tanstack/react-query';
import {useRuntime} from '@context/RuntimeContext';
import {getBody} from '../client';

/** Every covered company that has a quote, largest first. */
export function useQuotesQuery() {
  const {api} = useRuntime();
  return useQuery({
    queryKey: ['quotes'],
    queryFn: () => getBody(api.GET('/quotes')),
  });
}
