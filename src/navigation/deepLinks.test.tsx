import {screen} from '@testing-library/react-native';
import {listRowSymbols, openLink, tap} from '@test/actions';
import {buildCompany, buildReport} from '@test/factories';
import {serveAlerts} from '@test/serveAlerts';
import {serveCalendar} from '@test/serveCalendar';
import {TestDevice} from '@test/TestDevice';
import {parseLink} from './parseLink';

test.each([
  ['quarterbell://company/crox', 'CROX'],
  ['quarterbell://company/MOG/A', 'MOG/A'],
  ['quarterbell://company/NYSE%3AMOG.A', 'NYSE:MOG.A'],
  ['quarterbell://Company/BRK-B/?source=widget', 'BRK-B'],
])('%s names the company %s', (url, symbol) => {
  expect(parseLink(url).payload).toMatchObject({
    name: 'Company',
    params: {symbol},
  });
});

test.each([
  'quarterbell://company',
  'quarterbell://company/%E0%A4%A',
  'quarterbell://company/../account',
  'quarterbell://calendar/2027-02-30',
  'quarterbell://settings',
])('%s is an unknown link', url => {
  expect(parseLink(url).payload).toMatchObject({name: 'UnknownLink'});
});

test('a notification that launches the app opens Company over the tabs', async () => {
  const device = new TestDevice();
  serveAlerts(device.api, [buildCompany({name: 'Crocs'})]);
  device.services.notifier.launchUrl = 'quarterbell://company/CROX';
  await device.launch();
  expect(screen.getByText('Crocs')).toBeVisible();

  await tap('Back');

  expect(screen.getByRole('heading', {name: 'Calendar'})).toBeVisible();
});

test('a calendar link opens that day', async () => {
  const device = new TestDevice();
  serveCalendar(device.api, [
    buildReport(),
    buildReport({symbol: 'NKE', date: '2027-02-09'}),
  ]);
  await device.launch();

  await openLink(device, 'quarterbell://calendar/2027-02-09');

  expect(listRowSymbols()).toEqual(['NKE']);
});

test('an unknown link explains itself', async () => {
  const device = new TestDevice();
  await device.launch();

  await openLink(device, 'quarterbell://settings');

  expect(screen.getByText('This link doesn’t lead anywhere')).toBeVisible();
});
