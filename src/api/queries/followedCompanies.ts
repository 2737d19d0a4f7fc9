import {queryOptions, useQuery} from '@tanstack/react-query';
import {useRuntime} from '@context/RuntimeContext';
import {
  getAlertSettings,
  getOwnedState,
  listAlertedSymbols,
} from '@src/alerts/store';
import {listFavoriteSymbols} from '@src/favorites/store';
import type {AppRuntime} from '@src/runtime';
import {getBody} from '../client';
import type {CompanyOverview} from '../schema';

const MAX_SYMBOLS_PER_REQUEST = 200;

/** What the current user follows, as the device knows it. */
export function getFollowing({alerts, favorites, session}: AppRuntime) {
  const userId = session.store.getState().user?.id;
  const favoriteSymbols = listFavoriteSymbols(favorites.getState(), userId);
  const alertsState = getOwnedState(alerts.getState(), userId);
  return {
    favoriteSymbols,
    alertedSymbols: listAlertedSymbols(alertsState, favoriteSymbols),
    alertSettings: getAlertSettings(alertsState),
  };
}

async function fetchFollowedCompanies(
  runtime: AppRuntime,
): Promise<{items: CompanyOverview[]}> {
  const {favoriteSymbols, alertedSymbols} = getFollowing(runtime);
  const remainingSymbols = [
    ...new Set([...favoriteSymbols, ...alertedSymbols]),
  ];
  const items = [];
  while (remainingSymbols.length > 0) {
    const symbols = remainingSymbols
      .splice(0, MAX_SYMBOLS_PER_REQUEST)
      .join(',');
    const query = {symbols, limit: MAX_SYMBOLS_PER_REQUEST};
    const page = await getBody(
      runtime.api.GET('/companies', {params: {query}}),
    );
    items.push(...page.items);
  }
  return {items};
}

/**
 * Every favorite and alerted company. The key omits the symbols, so that an edit made offline
 * keeps the cached companies; `DeviceSync` refetches when the symbols change.
 */
export function getFollowedCompaniesOptions(runtime: AppRuntime) {
  return queryOptions({
    queryKey: ['companies', 'followed'],
    queryFn: () => fetchFollowedCompanies(runtime),
  });
}

export function useFollowedCompaniesQuery() {
  return useQuery(getFollowedCompaniesOptions(useRuntime()));
}
