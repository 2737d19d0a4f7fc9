import {useCallback, useSyncExternalStore} from 'react';
import {useServices} from '@context/RuntimeContext';

/** Bounds the error after the device has slept, and keeps the delay within a timer's range. */
const MAX_DELAY_MS = 10_000;

/** True from the ISO timestamp `instant` on. The component renders again at that instant. */
export function useHasPassed(instant: string): boolean {
  const {clock} = useServices();
  const time = Date.parse(instant);
  const subscribe = useCallback(
    (listener: () => void) => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function checkTime() {
        const remainingMs = time - clock.getTime();
        if (remainingMs > 0) {
          timeout = setTimeout(checkTime, Math.min(remainingMs, MAX_DELAY_MS));
        } else {
          listener();
        }
      }
      checkTime();
      return () => clearTimeout(timeout);
    },
    [clock, time],
  );
  return useSyncExternalStore(subscribe, () => clock.getTime() >= time);
}
