import {Linking, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type TimestampTrigger,
} from '@notifee/react-native';
import {t} from 'i18next';
import {LIGHT_THEME} from '@constants/theme';
import type {KeyValueStorage} from '@services/KeyValueStorage';
import type {NotificationPermission, Notifier} from '@services/Notifier';
import {observeNotificationPresses} from './notificationPresses';

const CHANNEL_ID = 'report-alerts';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
const EXACT_ALARM = AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;

async function canScheduleExactAlarms(): Promise<boolean> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

function isExactAlarm({alarmManager}: TimestampTrigger): boolean {
  return typeof alarmManager === 'object' && alarmManager.type === EXACT_ALARM;
}

export function createNotifier(storage: KeyValueStorage): Notifier {
  async function getPermission(): Promise<NotificationPermission> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus !== AuthorizationStatus.DENIED) {
      return (await notifee.isChannelBlocked(CHANNEL_ID))
        ? 'denied'
        : 'granted';
    }
    // Android reports DENIED before the first request too.
    const wasRequested =
      Platform.OS === 'ios' ||
      (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
    return wasRequested ? 'denied' : 'undetermined';
  }

  return {
    ...observeNotificationPresses(),
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    async schedule({id, fireAt, title, body, url}) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: t('widget.alertChannel'),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      // Notifee silently drops an exact alarm that the app has no permission for.
      const type = (await canScheduleExactAlarms())
        ? EXACT_ALARM
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          data: {url},
          android: {
            channelId: CHANNEL_ID,
            smallIcon: 'ic_notification',
            color: LIGHT_THEME.colors.primary,
            style: {type: AndroidStyle.BIGTEXT, text: body},
            pressAction: {id: 'default'},
          },
          ios: {sound: 'default'},
        },
        {type: TriggerType.TIMESTAMP, timestamp: fireAt, alarmManager: {type}},
      );
    },
    cancel: id => notifee.cancelTriggerNotification(id),
    async listPending() {
      const hasExactAlarms = await canScheduleExactAlarms();
      const pending = await notifee.getTriggerNotifications();
      return pending.flatMap(({notification, trigger}) => {
        // Android cancels exact alarms when their permission is revoked, but Notifee still lists them.
        if (
          trigger.type !== TriggerType.TIMESTAMP ||
          (isExactAlarm(trigger) && !hasExactAlarms)
        ) {
          return [];
        }
        const {id = '', title = '', body = '', data} = notification;
        const fireAt = Number(trigger.timestamp);
        return {id, fireAt, title, body, url: String(data?.url)};
      });
    },
  };
}
