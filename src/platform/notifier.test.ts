import {Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import {TEST_TIME} from '@test/factories';
import {createMemoryStorage} from '@test/fakes/storage';
import {createNotifier} from './notifier';

jest.mock('@notifee/react-native', () =>
  require('@test/fakes/notifee').createNotifeeModule(),
);

const ALERT = {
  id: '2027-01-28T08:00',
  fireAt: TEST_TIME + 86_400_000,
  title: 'CROX reports today',
  body: 'Thursday, after close',
  url: 'quarterbell://company/CROX',
};
const {ENABLED, DISABLED} = AndroidNotificationSetting;

function setSettings(authorizationStatus, alarm = ENABLED) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: {alarm},
  });
}

function getScheduledAlarmType() {
  return notifee.createTriggerNotification.mock.lastCall[1].alarmManager.type;
}

let notifier;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setSettings(AuthorizationStatus.AUTHORIZED);
  notifee.isChannelBlocked.mockResolvedValue(false);
  notifier = createNotifier(createMemoryStorage());
});

afterEach(() => notifier.cancel(ALERT.id));

test('lists a scheduled alert unchanged', async () => {
  await notifier.schedule(ALERT);
  expect(await notifier.listPending()).toEqual([ALERT]);
});

test('does not list a cancelled alert', async () => {
  await notifier.schedule(ALERT);
  await notifier.cancel(ALERT.id);
  expect(await notifier.listPending()).toEqual([]);
});

test('uses an exact alarm when it is permitted', async () => {
  await notifier.schedule(ALERT);
  expect(getScheduledAlarmType()).toBe(
    AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  );
});

test('falls back to an inexact alarm without the permission', async () => {
  setSettings(AuthorizationStatus.AUTHORIZED, DISABLED);
  await notifier.schedule(ALERT);
  expect(getScheduledAlarmType()).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  expect(await notifier.listPending()).toEqual([ALERT]);
});

test('does not list an exact alarm after its permission is revoked', async () => {
  await notifier.schedule(ALERT);
  setSettings(AuthorizationStatus.AUTHORIZED, DISABLED);
  expect(await notifier.listPending()).toEqual([]);
});

test('Android permission is undetermined until it has been requested', async () => {
  setSettings(AuthorizationStatus.DENIED);
  expect(await notifier.getPermission()).toBe('undetermined');
  expect(await notifier.requestPermission()).toBe('denied');
});

test('a blocked Android channel counts as denied', async () => {
  notifee.isChannelBlocked.mockResolvedValue(true);
  expect(await notifier.getPermission()).toBe('denied');
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
])('iOS authorization status %d is %s', async (status, expected) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  setSettings(status);
  expect(await notifier.getPermission()).toBe(expected);
});
