import {useSyncExternalStore} from 'react';
import {useServices} from '@context/RuntimeContext';
import {getExchangeDate} from '@utils/dates';
import {subscribeToTime} from '@utils/subscribeToTime';

/** The current date in exchange time. The component renders again when it changes. */
export function useToday(): string {
  const {clock} = useServices();
  return useSyncExternalStore(subscribeToTime, () =>
    getExchangeDate(clock.getTime()),
  );
}
