import {useEffect, useRef} from 'react';
import {useQuery} from '@tanstack/react-query';
import {
  getFollowedCompaniesOptions,
  useFollowedCompaniesQuery,
} from '@api/queries/followedCompanies';
import {TRANSIENT_QUERY} from '@api/queryClient';
import {subscribeToResume} from '@api/subscribeToResume';
import {useRuntime} from '@context/RuntimeContext';
import {useTimeZone} from '@hooks/useTimeZone';
import {useFavoriteSymbols} from '@hooks/useFavoriteSymbols';
import {useUser} from '@hooks/useUser';
import {syncAlerts} from '../alerts/sync';
import {useAlerts} from '../alerts/useAlerts';
import {useNotificationPermission} from '../alerts/useNotificationPermission';
import {reconcileDevice} from './reconcileDevice';

const SYNC_RETRY_INTERVAL_MS = 30_000;

/** The query refetches on launch, resume, an edit and a live change, and retries a failure. */
function useAlertsSync(): void {
  const runtime = useRuntime();
  const userId = useUser()?.id;
  useQuery({
    queryKey: ['account', userId, 'alerts'],
    queryFn: () => syncAlerts(runtime),
    enabled: userId !== undefined,
    initialData: null,
    staleTime: 0,
    refetchInterval: query =>
      query.state.error !== null && SYNC_RETRY_INTERVAL_MS,
    meta: TRANSIENT_QUERY,
  });
}

function useRefetchOnSymbolChange(symbols: string[]): void {
  const runtime = useRuntime();
  const symbolList = [...new Set(symbols)].sort().join(',');
  const fetchedSymbolList = useRef(symbolList);
  useEffect(() => {
    if (fetchedSymbolList.current !== symbolList) {
      fetchedSymbolList.current = symbolList;
      const filters = {queryKey: getFollowedCompaniesOptions(runtime).queryKey};
      // Invalidation alone would join a first fetch that is running for the previous symbols.
      runtime.queryClient
        .cancelQueries(filters)
        .then(() => runtime.queryClient.invalidateQueries(filters));
    }
  }, [runtime, symbolList]);
}

/** Keeps alerts and the widget current while the app is open. It renders nothing. */
export function DeviceSync(): null {
  const runtime = useRuntime();
  const favorites = useFavoriteSymbols();
  const alerts = useAlerts();
  const companies = useFollowedCompaniesQuery().data;
  const {permission} = useNotificationPermission();
  const timeZone = useTimeZone();

  useAlertsSync();
  useRefetchOnSymbolChange([...favorites, ...alerts.symbols]);
  useEffect(() => {
    reconcileDevice(runtime);
  }, [runtime, favorites, alerts, companies, permission, timeZone]);
  useEffect(() => subscribeToResume(() => reconcileDevice(runtime)), [runtime]);
  return null;
}
