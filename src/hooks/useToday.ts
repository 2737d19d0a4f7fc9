import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useServices} from '@context/RuntimeContext';
import {getExchangeDate} from '@utils/dates';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToTime(listener: () => void): () => void {
  const interval = setInterval(listener, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** The current date in exchange time. The component renders again when it changes. */
export function useToday(): string {
  const {clock} = useServices();
  return useSyncExternalStore(subscribeToTime, () =>
    getExchangeDate(clock.getTime()),
  );
}
