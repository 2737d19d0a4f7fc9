import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {listRowSymbols, openLink, openTab, search, tap} from '@test/actions';
import {buildCompany, buildReport, buildUser} from '@test/factories';
import {serveAlerts} from '@test/serveAlerts';
import {advanceTime, TestDevice} from '@test/TestDevice';
import {signOut} from '../account/signOut';
import {refreshInBackground} from '../background/refreshInBackground';
import {createRuntime} from '../runtime';

const FEBRUARY_4_AT_8 = '2027-02-04T13:00:00.000Z';

async function launchSignedIn({symbols = [], permission = 'granted'} = {}) {
  const device = new TestDevice();
  const server = serveAlerts(
    device.api,
    [buildCompany(), buildCompany({symbol: 'NKE'})],
    symbols,
  );
  device.services.notifier.permission = permission;
  await device.signIn();
  await device.launch();
  return {device, server, notifier: device.services.notifier};
}

async function tapBell(device) {
  await openLink(device, 'quarterbell://company/CROX');
  await tap(/the alert for CROX$/);
  await advanceTime();
}

async function returnToApp() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await advanceTime();
}

async function listFireTimes(notifier) {
  return (await notifier.listPending()).map(({fireAt}) =>
    new Date(fireAt).toISOString(),
  );
}

describe('bell', () => {
  test('acceptance check 7: Alert scheduling', async () => {
    const {device, notifier} = await launchSignedIn();

    await tapBell(device);

    expect(await listFireTimes(notifier)).toEqual([FEBRUARY_4_AT_8]);
  });

  test('turning it off cancels the notification', async () => {
    const {device, notifier} = await launchSignedIn({symbols: ['CROX']});

    await tapBell(device);

    expect(notifier.calls).toEqual([
      'schedule 2027-02-04-morning',
      'cancel 2027-02-04-morning',
    ]);
  });

  test('permission is asked for at the first tap, not at launch', async () => {
    const {device, notifier} = await launchSignedIn({
      permission: 'undetermined',
    });
    expect(notifier.calls).toEqual([]);

    await tapBell(device);

    expect(notifier.calls).toEqual([
      'requestPermission',
      'schedule 2027-02-04-morning',
    ]);
  });

  test('denied permission shows a banner that opens the system settings', async () => {
    const {device, notifier} = await launchSignedIn({permission: 'denied'});
    await tapBell(device);

    await tap('Open settings');

    expect(notifier.calls).toEqual(['openSettings']);
  });

  test('permission granted in the system settings schedules the alert', async () => {
    const {notifier} = await launchSignedIn({
      permission: 'denied',
      symbols: ['CROX'],
    });

    notifier.permission = 'granted';
    await returnToApp();

    expect(await listFireTimes(notifier)).toEqual([FEBRUARY_4_AT_8]);
  });

  test('a tap made offline reaches the server after a restart', async () => {
    const {device, server} = await launchSignedIn();
    await openLink(device, 'quarterbell://company/CROX');
    await device.setOnline(false);
    await tap('Turn on the alert for CROX');

    device.api.isReachable = true;
    await device.launch();

    expect(server.symbols).toEqual(['CROX']);
  });
});

describe('reconciliation', () => {
  test.each([
    ['a moved date', {date: '2027-02-09'}, '2027-02-09T13:00:00.000Z'],
    [
      'the next quarter',
      {date: '2027-04-22', year: 2027, quarter: 1},
      '2027-04-22T12:00:00.000Z',
    ],
  ])(
    'background fetch follows %s while the app is closed',
    async (_, report, expected) => {
      const {device, server, notifier} = await launchSignedIn({
        symbols: ['CROX'],
      });
      screen.unmount();
      server.companies = [buildCompany({nextReport: buildReport(report)})];

      const refresh = refreshInBackground(createRuntime(device.services));
      await advanceTime();
      await refresh;

      expect(await listFireTimes(notifier)).toEqual([expected]);
    },
  );

  test('a time zone change moves the alert to the new 08:00', async () => {
    const {device, notifier} = await launchSignedIn({symbols: ['CROX']});

    device.timeZone = 'Europe/London';
    await advanceTime(60_000);

    expect(await listFireTimes(notifier)).toEqual(['2027-02-04T08:00:00.000Z']);
  });

  test('an offline launch keeps the pending alerts', async () => {
    const {device, notifier} = await launchSignedIn({symbols: ['CROX']});
    await device.setOnline(false);

    await device.launch();

    expect(notifier.calls).toEqual(['schedule 2027-02-04-morning']);
  });

  test('signing out cancels the alerts', async () => {
    const {device, notifier} = await launchSignedIn({symbols: ['CROX']});

    await act(() => signOut(device.runtime, buildUser().id));
    await advanceTime();

    expect(notifier.calls).toEqual([
      'schedule 2027-02-04-morning',
      'cancel 2027-02-04-morning',
    ]);
  });

  test("another account never sends this account's unsent edits", async () => {
    const {device, server} = await launchSignedIn();
    await openLink(device, 'quarterbell://company/CROX');
    await device.setOnline(false);
    await tap('Turn on the alert for CROX');
    await act(() => device.runtime.session.end());

    await device.signIn(buildUser({id: 'another-user'}));
    await device.setOnline(true);

    expect(server.symbols).toEqual([]);
  });
});

describe('Notifications screen', () => {
  async function openSettings(options) {
    const result = await launchSignedIn(options);
    await openTab('More');
    await tap(/^Notifications/);
    return result;
  }

  async function turnOn(name) {
    fireEvent(screen.getByRole('switch', {name}), 'valueChange', true);
    await advanceTime();
    await advanceTime();
  }

  test('the evening reminder adds 20:00 the day before', async () => {
    const {notifier} = await openSettings({symbols: ['CROX']});

    await turnOn('Remind me the evening before');

    expect(await listFireTimes(notifier)).toEqual([
      FEBRUARY_4_AT_8,
      '2027-02-04T01:00:00.000Z',
    ]);
  });

  test('alerting for all favorites schedules a favorite without a bell', async () => {
    const {device, notifier} = await openSettings();
    await act(async () =>
      device.runtime.favorites.setState({confirmedSymbols: ['NKE']}),
    );

    await turnOn('Alert me for all favorites');

    expect(await notifier.listPending()).toMatchObject([
      {url: 'quarterbell://company/NKE'},
    ]);
  });

  test('search narrows the pending alerts', async () => {
    await openSettings({symbols: ['CROX', 'NKE']});

    await search('nke');

    expect(listRowSymbols()).toEqual(['NKE']);
  });
});
