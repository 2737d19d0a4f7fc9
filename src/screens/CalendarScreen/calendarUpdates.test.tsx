import {act, screen} from '@testing-library/react-native';
import * as companyRowModule from '@components/molecules/CompanyRow';
import {addFavorites} from '@src/favorites/edits';
import {listRowSymbols, openTab, search} from '@test/actions';
import {
  buildCompany,
  buildPage,
  buildReport,
  buildResult,
} from '@test/factories';
import {buildErrorResponse} from '@test/fakes/FakeApi';
import {acceptSocket, pushMessage} from '@test/liveSocket';
import {launchWithReports, serveCalendar} from '@test/serveCalendar';
import {advanceTime, TestDevice} from '@test/TestDevice';

test('search finds a favorite while offline', async () => {
  const device = await launchWithReports([]);
  device.api.on('GET /companies', buildPage([buildCompany({name: 'Crocs'})]));
  await act(async () => addFavorites(device.runtime, ['CROX']));
  await advanceTime();
  await device.setOnline(false);
  await device.launch();

  await search('crocs');

  expect(listRowSymbols()).toEqual(['CROX']);
});

test('returning to the tab refreshes a stale list', async () => {
  const device = await launchWithReports([buildReport()]);
  await openTab('More');
  serveCalendar(device.api, [buildResult()]);
  await advanceTime(61_000);

  await openTab('Calendar');

  expect(screen.getByText('▲ Beat 12.5%')).toBeVisible();
});

describe('rendering', () => {
  /** Returns a function that lists the symbols whose rows have rendered since. */
  async function watchRowRenders() {
    const device = await launchWithReports(
      ['CAT', 'CROX', 'NKE'].map(symbol => buildReport({symbol})),
    );
    const socket = await acceptSocket(device);
    const renderSpy = jest.spyOn(companyRowModule, 'CompanyRow').mockClear();
    const listRenderedSymbols = () =>
      renderSpy.mock.calls.map(([{symbol}]) => symbol);
    return {device, socket, listRenderedSymbols};
  }

  test('a live result renders only its own row again', async () => {
    const {socket, listRenderedSymbols} = await watchRowRenders();

    await pushMessage(socket, {
      type: 'earnings',
      items: [buildResult({symbol: 'CROX'})],
    });

    expect(listRenderedSymbols()).toEqual(['CROX']);
  });

  test('a star renders only its own row again', async () => {
    const {device, listRenderedSymbols} = await watchRowRenders();

    await act(async () => addFavorites(device.runtime, ['NKE']));
    await advanceTime();

    expect(listRenderedSymbols()).toEqual(['NKE']);
  });
});

describe('failures', () => {
  test('an unreadable keychain does not block the calendar', async () => {
    const device = new TestDevice();
    serveCalendar(device.api, [buildReport()]);
    await device.signIn();
    device.services.tokenStore.getToken = () =>
      Promise.reject(new Error('Decryption failed'));

    await device.launch();

    expect(listRowSymbols()).toEqual(['CROX']);
  });

  test('acceptance check 10: Offline cache shows the list and the offline bar', async () => {
    const device = await launchWithReports([buildReport()]);
    await device.setOnline(false);

    await device.launch();

    expect(listRowSymbols()).toEqual(['CROX']);
    expect(
      screen.getByText('Offline, showing data from 10:00 AM'),
    ).toBeVisible();
  });

  test('cached rows appear before any request returns', async () => {
    const device = await launchWithReports([buildReport()]);
    device.api.on('GET /calendar', () => new Promise(() => {}));
    device.api.on('GET /calendar/days', () => new Promise(() => {}));

    await device.launch();

    expect(listRowSymbols()).toEqual(['CROX']);
  });

  test.each([429, 503])(
    'a %i keeps the cached rows and offers a retry',
    async status => {
      const device = await launchWithReports([buildReport()]);
      device.api.on('GET /calendar', () => buildErrorResponse(status));

      await device.launch();

      expect(listRowSymbols()).toEqual(['CROX']);
      expect(screen.getByRole('button', {name: 'Retry'})).toBeVisible();
    },
  );

  test('a reply slower than 20 seconds times out', async () => {
    const device = new TestDevice();
    device.api.on('GET /calendar', () => new Promise(() => {}));
    await device.launch();

    await advanceTime(20_000);

    expect(
      screen.getByText('Quarterbell is taking too long to answer.'),
    ).toBeVisible();
  });

  test('a first launch offline loads once the connection returns', async () => {
    const device = new TestDevice();
    serveCalendar(device.api, [buildReport()]);
    await device.setOnline(false);
    await device.launch();
    expect(screen.getByText('You’re offline')).toBeVisible();

    await device.setOnline(true);

    expect(listRowSymbols()).toEqual(['CROX']);
  });

  test('a corrupt cache entry is loaded again from the server', async () => {
    const device = await launchWithReports([buildReport()]);
    const {entries} = device.services.storage;
    entries.forEach((value, key) => entries.set(key, value.slice(0, 40)));

    await device.launch();

    expect(listRowSymbols()).toEqual(['CROX']);
  });
});
