import {useQuery} from '@tanstack/react-query';
import {useRuntime} from '@context/RuntimeContext';
import {getBody} from '../client';

const SUGGESTION_COUNT = 20;

/** The largest companies, which the server lists first when there is no search text. */
export function useSuggestedCompaniesQuery() {
  const {api} = useRuntime();
  return useQuery({
    queryKey: ['companies', 'suggested'],
    queryFn: () =>
      getBody(
        api.GET('/companies', {params: {query: {limit: SUGGESTION_COUNT}}}),
      ),
  });
}
