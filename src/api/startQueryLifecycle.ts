import {AppState} from 'react-native';
import {focusManager, onlineManager} from '@tanstack/react-query';
import type {Services} from '@services/Services';
import {pruneCache} from './pruneCache';

/** Keeps storage reads for pruning away from the first screen's. */
const PRUNE_DELAY_MS = 10_000;

/** Connects the query cache to connectivity and app state. Returns the function that stops it. */
export function startQueryLifecycle(services: Services): () => void {
  const {clock, connectivity, crashReporter, storage} = services;
  const unsubscribeFromConnectivity = connectivity.subscribe(isOnline =>
    onlineManager.setOnline(isOnline),
  );
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  const pruneTimeout = setTimeout(
    () => pruneCache(storage, clock.getTime()).catch(crashReporter.reportError),
    PRUNE_DELAY_MS,
  );
  return () => {
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
    clearTimeout(pruneTimeout);
  };
}
