export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledAlert {
  id: string;
  /** Milliseconds since the Unix epoch. */
  fireAt: number;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Replaces a pending alert that has the same id. */
  schedule(alert: ScheduledAlert): Promise<void>;
  cancel(id: string): Promise<void>;
  listPending(): Promise<ScheduledAlert[]>;
  /** Resolves to the link of the notification that launched the app, if one did. */
  getLaunchUrl(): Promise<string | null>;
  /** Reports taps while the app is running. Returns the unsubscriber. */
  onPress(listener: (url: string) => void): () => void;
}
