import {act, screen} from '@testing-library/react-native';
import {openTab, tap} from '@test/actions';
import {buildReport, buildUser} from '@test/factories';
import {buildErrorResponse} from '@test/fakes/FakeApi';
import {serveCalendar} from '@test/serveCalendar';
import {advanceTime, TestDevice} from '@test/TestDevice';

const SUBSCRIBER = buildUser({
  premium: true,
  premiumExpiresAt: '2027-02-26T15:00:00Z',
});
const SUBSCRIBE = 'Subscribe for $4.99 a month';

function createDevice() {
  const device = new TestDevice();
  serveCalendar(
    device.api,
    Array.from({length: 12}, (_, index) => buildReport({symbol: `C${index}`})),
  );
  device.api.on('POST /subscriptions', SUBSCRIBER);
  return device;
}

async function openPaywall(outcome = 'grant') {
  const device = createDevice();
  await device.signIn();
  await device.launch();
  device.fakeStore.store.setState({outcome});
  await openTab('More');
  await tap(/^Premium/);
  return device;
}

describe('paywall', () => {
  test('a confirmed purchase shows the renewal date', async () => {
    await openPaywall();

    await tap(SUBSCRIBE);

    expect(
      screen.getByText('Renews on Feb 26, 2027 unless you cancel.'),
    ).toBeVisible();
  });

  test.each([
    ['cancel', /^Purchase cancelled/],
    ['defer', /waiting for approval/],
    ['refuse', /^The store couldn’t complete/],
  ])('the store outcome %p is explained', async (outcome, expected) => {
    await openPaywall(outcome);

    await tap(SUBSCRIBE);

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('a store without the offer says so', async () => {
    await openPaywall('unavailable');

    expect(
      screen.getByText('The store isn’t offering Premium right now.'),
    ).toBeVisible();
  });

  test('restoring without a purchase says so', async () => {
    await openPaywall();

    await tap('Restore purchase');

    expect(screen.getByText(/no active subscription to restore/)).toBeVisible();
  });

  test('an approval that arrives later activates Premium', async () => {
    const device = await openPaywall('defer');
    await tap(SUBSCRIBE);

    act(() => device.fakeStore.grant());
    await advanceTime();

    expect(screen.getByText('You’re Premium')).toBeVisible();
  });
});

describe('delivery to the server', () => {
  async function purchaseWhileServerReplies(status) {
    const device = await openPaywall();
    device.api.on('POST /subscriptions', () => buildErrorResponse(status));
    await tap(SUBSCRIBE);
    device.api.on('POST /subscriptions', SUBSCRIBER);
    return device;
  }

  test('a purchase is not finished before the server has it', async () => {
    const device = await purchaseWhileServerReplies(503);

    expect(device.fakeStore.store.getState().isFinished).toBe(false);
  });

  test('a purchase made while the server is down is sent again', async () => {
    const device = await purchaseWhileServerReplies(503);

    await advanceTime(60_000);

    expect(device.runtime.session.store.getState().user).toEqual(SUBSCRIBER);
  });

  test('a refused proof is not sent again', async () => {
    const device = await purchaseWhileServerReplies(400);

    await advanceTime(60_000);

    expect(device.api.listRequests('POST /subscriptions')).toHaveLength(1);
  });
});

describe('ads', () => {
  test('a guest sees an ad after 12 rows', async () => {
    await createDevice().launch();

    expect(screen.getByText('Sample advertisement')).toBeVisible();
  });

  test('no ad is requested without consent', async () => {
    const device = createDevice();
    device.services.ads.initialize = async () => ({
      canRequestAds: false,
      hasPrivacyOptions: true,
    });

    await device.launch();

    expect(screen.getByText('Ads keep Quarterbell free.')).toBeVisible();
    expect(screen.queryByText('Sample advertisement')).toBeNull();
  });

  test('a subscriber starts offline with no ad and no consent flow', async () => {
    const device = createDevice();
    const initialize = jest.spyOn(device.services.ads, 'initialize');
    await device.signIn(SUBSCRIBER);
    await device.launch();
    await device.setOnline(false);

    await device.launch();

    expect(screen.queryByText('Remove ads')).toBeNull();
    expect(initialize).not.toHaveBeenCalled();
  });
});
