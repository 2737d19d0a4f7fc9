import {act, screen} from '@testing-library/react-native';
import {addFavorites} from '@src/favorites/edits';
import {listRowSymbols, openTab, search, tap} from '@test/actions';
import {buildCompany, buildReport, buildResult} from '@test/factories';
import {serveAlerts} from '@test/serveAlerts';
import {serveFavorites} from '@test/serveFavorites';
import {advanceTime, TestDevice} from '@test/TestDevice';

function buildScheduledCompany(symbol: string, date: string) {
  return buildCompany({symbol, nextReport: buildReport({symbol, date})});
}

const COMPANIES = [
  buildCompany({symbol: 'AAPL', isCovered: false}),
  buildScheduledCompany('COST', '2027-03-04'),
  buildScheduledCompany('CROX', '2027-02-04'),
  buildScheduledCompany('MSFT', '2027-01-28'),
  buildScheduledCompany('NKE', '2027-01-26'),
];

async function openFavorites(companies = COMPANIES) {
  const device = new TestDevice();
  serveAlerts(device.api, companies);
  addFavorites(
    device.runtime,
    companies.map(({symbol}) => symbol),
  );
  await device.launch();
  await openTab('Favorites');
  await advanceTime();
  return device;
}

test('companies are grouped by the week of their next report', async () => {
  await openFavorites();

  expect(listRowSymbols()).toEqual(['NKE', 'MSFT', 'CROX', 'COST', 'AAPL']);
  for (const name of ['Awaiting results', 'This week', 'Next week', 'Later']) {
    expect(screen.getByRole('heading', {name})).toBeVisible();
  }
});

test('a favorite that has just reported leads the list with its result', async () => {
  const lastReport = buildResult({symbol: 'CAT', date: '2027-01-26'});

  await openFavorites([
    buildCompany(),
    buildCompany({symbol: 'CAT', nextReport: null, lastReport}),
  ]);

  expect(listRowSymbols()).toEqual(['CAT', 'CROX']);
  expect(screen.getByText('▲ Beat 12.5%')).toBeVisible();
});

test('Up next skips a report whose date has passed', async () => {
  await openFavorites();

  expect(screen.getByLabelText(/^Up next · Tomorrow, MSFT Inc/)).toBeVisible();
});

test('search narrows the list', async () => {
  await openFavorites();

  await search('cro');

  expect(listRowSymbols()).toEqual(['CROX']);
});

test('a removal can be undone', async () => {
  await openFavorites();
  await tap('Manage favorites');
  await tap(/^Remove companies/);
  await tap('Remove CROX from favorites');
  expect(listRowSymbols()).not.toContain('CROX');

  await tap('Undo');

  expect(listRowSymbols()).toContain('CROX');
});

test('a company added offline is listed before its details load', async () => {
  const device = await openFavorites();
  await device.setOnline(false);

  act(() => addFavorites(device.runtime, ['NVDA']));
  await advanceTime();

  expect(listRowSymbols()).toContain('NVDA');
});

test('a merge over the limit names the companies that did not fit', async () => {
  const device = await openFavorites();
  serveFavorites(device.api).limit = 3;

  await device.signIn();
  await advanceTime();

  expect(screen.getByText(/didn’t fit .*: MSFT, NKE\.$/)).toBeVisible();
});

test('the export shares the server’s calendar file', async () => {
  const device = await openFavorites();
  device.api.on('GET /favorites/calendar.ics', () => new Response('BEGIN:V'));

  await tap('Manage favorites');
  await tap(/^Add to my calendar/);

  expect(device.services.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({mimeType: 'text/calendar', text: 'BEGIN:V'}),
  );
});
