import {useSyncExternalStore} from 'react';
import {useServices} from '@context/RuntimeContext';
import {subscribeToTime} from '@utils/subscribeToTime';

export function useTimeZone(): string {
  const {clock} = useServices();
  return useSyncExternalStore(subscribeToTime, () => clock.getTimeZone());
}
