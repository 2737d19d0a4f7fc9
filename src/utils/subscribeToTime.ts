import {AppState} from 'react-native';

const CHECK_INTERVAL_MS = 60_000;

/** Calls `listener` whenever the date or the time zone may have changed. */
export function subscribeToTime(listener: () => void): () => void {
  const interval = setInterval(listener, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}
