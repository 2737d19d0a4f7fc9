import type {
  NotificationPermission,
  Notifier,
  ScheduledAlert,
} from '@services/Notifier';

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** What the user answers to the permission prompt. */
  promptAnswer: NotificationPermission;
  launchUrl: string | null;
  calls: string[];
  press(url: string): void;
}

/** Holds notifications in memory and records each call that changes something. */
export function createFakeNotifier(): FakeNotifier {
  const pendingAlerts = new Map<string, ScheduledAlert>();
  const pressListeners = new Set<(url: string) => void>();
  const notifier: FakeNotifier = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    launchUrl: null,
    calls: [],
    getPermission: async () => notifier.permission,
    async requestPermission() {
      notifier.calls.push('requestPermission');
      if (notifier.permission === 'undetermined') {
        notifier.permission = notifier.promptAnswer;
      }
      return notifier.permission;
    },
    async openSettings() {
      notifier.calls.push('openSettings');
    },
    async schedule(alert) {
      notifier.calls.push(`schedule ${alert.id}`);
      pendingAlerts.set(alert.id, alert);
    },
    async cancel(id) {
      notifier.calls.push(`cancel ${id}`);
      pendingAlerts.delete(id);
    },
    listPending: async () => [...pendingAlerts.values()],
    getLaunchUrl: async () => notifier.launchUrl,
    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    press: url => pressListeners.forEach(listener => listener(url)),
  };
  return notifier;
}
