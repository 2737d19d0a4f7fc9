import notifee, {EventType} from '@notifee/react-native';
import {observeNotificationPresses} from './notificationPresses';

jest.mock('@notifee/react-native', () =>
  require('@test/fakes/notifee').createNotifeeModule(),
);

const COMPANY_URL = 'quarterbell://company/CROX';
const notification = {id: 'first', data: {url: COMPANY_URL}};

function emitEvent(
  source: 'onForegroundEvent' | 'onBackgroundEvent',
  type = EventType.PRESS,
) {
  return notifee[source].mock.lastCall[0]({type, detail: {notification}});
}

let presses;
let listener;

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  presses = observeNotificationPresses();
  listener = jest.fn();
});

test('a normal launch has no link', async () => {
  expect(await presses.getLaunchUrl()).toBeNull();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press from %s while the app is running',
  async source => {
    presses.onPress(listener);
    await emitEvent(source);
    expect(listener.mock.calls).toEqual([[COMPANY_URL]]);
  },
);

test('ignores a dismissal', async () => {
  presses.onPress(listener);
  await emitEvent('onForegroundEvent', EventType.DISMISSED);
  expect(listener).not.toHaveBeenCalled();
});

test('a press before the app mounts becomes the launch link', async () => {
  await emitEvent('onBackgroundEvent');
  expect(await presses.getLaunchUrl()).toBe(COMPANY_URL);
});

test('a press during the launch lookup is reported once', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification});
  const launchUrl = presses.getLaunchUrl();
  presses.onPress(listener);
  await emitEvent('onForegroundEvent');
  expect(await launchUrl).toBeNull();
  expect(listener.mock.calls).toEqual([[COMPANY_URL]]);
});

test('the launching press is reported once', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification});
  presses.onPress(listener);
  expect(await presses.getLaunchUrl()).toBe(COMPANY_URL);
  await emitEvent('onForegroundEvent');
  expect(listener).not.toHaveBeenCalled();
  expect(await presses.getLaunchUrl()).toBeNull();
});
