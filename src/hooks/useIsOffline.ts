import {useSyncExternalStore} from 'react';
import {onlineManager} from '@tanstack/react-query';
import {isServerUnreachable} from '@api/ApiError';

/** True when the device has no connection, or when `query` last failed to reach the server. */
export function useIsOffline(query?: {error: Error | null}): boolean {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
  return !isOnline || isServerUnreachable(query?.error);
}
