import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type {Notifier} from '@services/Notifier';

/**
 * Reports each notification press once. A press that launches the app arrives both as an event and
 * as the initial notification, in either order. Call this while the entry point loads, because
 * Android delivers background events before any component mounts.
 */
export function observeNotificationPresses(): Pick<
  Notifier,
  'getLaunchUrl' | 'onPress'
> {
  const listeners = new Set<(url: string) => void>();
  const reportedIds = new Set<string | undefined>();
  let launchPress: Notification | undefined;

  function claimUrl(notification: Notification | undefined): string | null {
    const url = notification?.data?.url;
    if (typeof url !== 'string' || reportedIds.has(notification?.id)) {
      return null;
    }
    reportedIds.add(notification?.id);
    return url;
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type !== EventType.PRESS) {
      return;
    }
    if (listeners.size === 0) {
      launchPress = detail.notification;
      return;
    }
    const url = claimUrl(detail.notification);
    if (url !== null) {
      listeners.forEach(listener => listener(url));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getLaunchUrl() {
      const initial = await notifee.getInitialNotification();
      return claimUrl(launchPress) ?? claimUrl(initial?.notification);
    },
    onPress(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
