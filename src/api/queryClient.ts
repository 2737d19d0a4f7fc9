import {experimental_createQueryPersister} from '@tanstack/query-persist-client-core';
import {QueryClient} from '@tanstack/react-query';
import type {KeyValueStorage} from '@services/KeyValueStorage';

export const CACHE_KEY_PREFIX = 'cache';
export const CACHE_MAX_AGE_MS = 366 * 24 * 60 * 60 * 1000;

/** Increment when a cached response shape changes incompatibly. */
const CACHE_VERSION = '1';
/** Android cannot read back an entry of about 2 MB. */
const MAX_ENTRY_LENGTH = 900_000;
const STALE_TIME_MS = 60_000;

/** Query `meta` for responses that are not worth storing, such as search results. */
export const TRANSIENT_QUERY = {isTransient: true};

/** Each response is stored as its own entry and restored when a screen first asks for it. */
export function createQueryClient(storage: KeyValueStorage): QueryClient {
  const persister = experimental_createQueryPersister({
    storage: {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeItem(key),
      async setItem(key, value) {
        if (value.length <= MAX_ENTRY_LENGTH) {
          await storage.setItem(key, value);
        }
      },
    },
    prefix: CACHE_KEY_PREFIX,
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    refetchOnRestore: 'always',
    filters: {predicate: query => !query.meta?.isTransient},
  });
  return new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        // Stored responses are read inside the fetch, so it has to run offline too.
        networkMode: 'offlineFirst',
        staleTime: STALE_TIME_MS,
        retry: false,
      },
      mutations: {networkMode: 'always'},
    },
  });
}

/** Deletes queries from memory and from storage. `isDeleted` receives a query key as JSON. */
export async function deleteQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  isDeleted: (queryHash: string) => boolean = () => true,
): Promise<void> {
  queryClient.removeQueries({predicate: ({queryHash}) => isDeleted(queryHash)});
  const keyPrefix = `${CACHE_KEY_PREFIX}-`;
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys
      .filter(
        key =>
          key.startsWith(keyPrefix) && isDeleted(key.slice(keyPrefix.length)),
      )
      .map(key => storage.removeItem(key)),
  );
}
