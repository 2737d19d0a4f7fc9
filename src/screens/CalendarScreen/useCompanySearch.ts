import {useMemo} from 'react';
import {indexCachedCompanies} from '@api/cachedCompanies';
import {useCompanySearchQuery} from '@api/queries/companies';
import {useRuntime} from '@context/RuntimeContext';
import {createSearch} from '@utils/search';

/** Searches the server. When that fails, the companies on the device, such as favorites, match. */
export function useCompanySearch(search: string) {
  const {queryClient} = useRuntime();
  const query = useCompanySearchQuery(search);
  const {data, isError} = query;
  const companies = useMemo(() => {
    if (data || !isError) {
      return data?.items ?? [];
    }
    const cachedCompanies = [...indexCachedCompanies(queryClient).values()];
    return createSearch(cachedCompanies, ({symbol, name}) => [symbol, name])(
      search,
    );
  }, [data, isError, queryClient, search]);
  return {query, companies, isLimitedToDevice: isError && !data};
}
