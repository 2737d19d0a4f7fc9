import {act} from '@testing-library/react-native';
import {buildCompany, buildUser} from '@test/factories';
import {serveAlerts} from '@test/serveAlerts';
import {serveCalendar} from '@test/serveCalendar';
import {serveFavorites} from '@test/serveFavorites';
import {advanceTime, TestDevice} from '@test/TestDevice';
import {editAlerts} from '../alerts/sync';
import {signOut} from './signOut';

async function launchWithFavorite() {
  const device = new TestDevice();
  const alerts = serveAlerts(device.api, [buildCompany()], ['CROX']);
  serveFavorites(device.api, ['CROX']);
  serveCalendar(device.api, []);
  await device.signIn();
  await device.launch();
  return {device, alerts};
}

async function signOutAndSettle(device) {
  await act(() => signOut(device.runtime, buildUser().id));
  await advanceTime();
  await advanceTime();
}

function listKeysThatMention(device, text) {
  return [...device.services.storage.entries]
    .filter(entry => entry.join().includes(text))
    .map(([key]) => key);
}

test("signing out leaves none of the account's symbols in storage", async () => {
  const {device} = await launchWithFavorite();
  expect(listKeysThatMention(device, 'CROX')).not.toEqual([]);

  await signOutAndSettle(device);

  expect(listKeysThatMention(device, 'CROX')).toEqual([]);
});

test('signing out empties the widget', async () => {
  const {device} = await launchWithFavorite();
  expect(device.services.widget.publish).toHaveBeenLastCalledWith({
    items: [expect.anything()],
  });

  await signOutAndSettle(device);

  expect(device.services.widget.publish).toHaveBeenLastCalledWith({items: []});
});

test('signing out first sends an alert edit that was made offline', async () => {
  const {device, alerts} = await launchWithFavorite();
  device.api.isReachable = false;
  await act(async () => editAlerts(device.runtime, {bells: {CROX: false}}));
  await advanceTime();
  device.api.isReachable = true;

  await signOutAndSettle(device);

  expect(alerts.symbols).toEqual([]);
});
