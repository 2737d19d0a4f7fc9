import type {QueryClient} from '@tanstack/react-query';
import type {CompanyOverview} from './schema';

/** The companies in a cached response, which is one company or a page of them. */
export function listCompanies(data: unknown): CompanyOverview[] {
  if (typeof data !== 'object' || data === null) {
    return [];
  }
  if ('items' in data && Array.isArray(data.items)) {
    return data.items.flatMap(listCompanies);
  }
  return 'nextReport' in data ? [data as CompanyOverview] : [];
}

/** Every company that a screen has loaded since launch, by symbol. */
export function indexCachedCompanies(
  queryClient: QueryClient,
): Map<string, CompanyOverview> {
  return new Map(
    queryClient
      .getQueriesData({queryKey: ['companies']})
      .flatMap(([, data]) => listCompanies(data))
      .map(company => [company.symbol, company]),
  );
}
