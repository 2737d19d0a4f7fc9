import {act, screen} from '@testing-library/react-native';
import {focusManager} from '@tanstack/react-query';
import {listRowSymbols} from '@test/actions';
import {buildReport, buildResult, buildUser, TODAY} from '@test/factories';
import {acceptSocket, pushMessage} from '@test/liveSocket';
import {serveCalendar} from '@test/serveCalendar';
import {advanceTime, TestDevice} from '@test/TestDevice';

const REPORTS = [buildReport({symbol: 'AAPL'}), buildReport({symbol: 'CROX'})];

async function launchConnected() {
  const device = new TestDevice();
  serveCalendar(device.api, REPORTS);
  await device.signIn();
  await device.launch();
  return {device, socket: await acceptSocket(device)};
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

test('the token is sent in the first message and not in the URL', async () => {
  const {device, socket} = await launchConnected();

  expect(socket.url).toBe('wss://api.quarterbell.example/live');
  expect(socket.sentMessages).toEqual([
    {type: 'hello', token: device.token},
    {type: 'subscribe', topic: 'earnings'},
  ]);
});

test('the reconnection delay grows with each failure', async () => {
  const {device, socket} = await launchConnected();
  socket.close(1013);
  await advanceTime(1000);
  device.sockets[1].close(1006);
  await advanceTime(2000);
  device.sockets[2].close(1006);

  await advanceTime(1999);
  expect(device.sockets).toHaveLength(3);
  await advanceTime(2001);
  expect(device.sockets).toHaveLength(4);
});

test('a reconnection loads the changes that were missed', async () => {
  const {device, socket} = await launchConnected();
  socket.close(1013);
  serveCalendar(device.api, [buildResult()]);

  await advanceTime(1000);
  await acceptSocket(device);

  expect(screen.getByText(/Beat 12.5%/)).toBeVisible();
});

test('the socket stays closed in the background', async () => {
  const {device, socket} = await launchConnected();

  act(() => focusManager.setFocused(false));
  await advanceTime(5000);

  expect(socket.isClosed).toBe(true);
  expect(device.sockets).toHaveLength(1);
});

test('close code 4401 signs the user out', async () => {
  const {device, socket} = await launchConnected();

  act(() => socket.close(4401));
  await advanceTime();

  expect(device.token).toBeNull();
  expect(screen.getByText(/^You were signed out/)).toBeVisible();
});

test('a result replaces its row and keeps the other rows’ identity', async () => {
  const {device, socket} = await launchConnected();
  const getRows = () =>
    device.runtime.queryClient.getQueryData(['calendar', 'day', TODAY]).items;
  const [unchangedRow] = getRows();

  await pushMessage(socket, {type: 'earnings', items: [buildResult()]});

  expect(screen.getByText(/Beat 12.5%/)).toBeVisible();
  expect(getRows()[0]).toBe(unchangedRow);
});

test('a moved report leaves the open day', async () => {
  const {device, socket} = await launchConnected();
  const movedReport = {...REPORTS[1], date: '2027-02-09', previousDate: TODAY};
  serveCalendar(device.api, [REPORTS[0], movedReport]);

  await pushMessage(socket, {type: 'earnings', items: [movedReport]});

  expect(listRowSymbols()).toEqual(['AAPL']);
});

test('a premium change refreshes the stored user', async () => {
  const {device, socket} = await launchConnected();
  device.api.on('GET /account', buildUser({premium: true}));

  await pushMessage(socket, {type: 'account', change: 'premium'});

  expect(device.runtime.session.store.getState().user.premium).toBe(true);
});
