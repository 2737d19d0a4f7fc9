import {screen} from '@testing-library/react-native';
import {choose, openTab, search, tap} from '@test/actions';
import {buildPage} from '@test/factories';
import {TestDevice} from '@test/TestDevice';

async function openHolidays(device = new TestDevice()) {
  await device.launch();
  await openTab('More');
  await tap(/^Market Holidays/);
}

/** The date and status of each row that names both exchanges. */
function listDatesOfBothExchanges() {
  return screen
    .getAllByLabelText(/NYSE, NASDAQ, /)
    .map(row => row.props['aria-label'].split('NASDAQ, ')[1]);
}

test('acceptance check 11: Holidays', async () => {
  const device = new TestDevice();
  device.api.isReachable = false;
  await openHolidays(device);
  await choose('2026');

  // The list is virtualized, so each kind of date is brought on screen in turn.
  await search('closed');
  expect(listDatesOfBothExchanges()).toEqual([
    'Jan 1, 2026, Closed',
    'Jan 19, 2026, Closed',
    'Feb 16, 2026, Closed',
    'Apr 3, 2026, Closed',
    'May 25, 2026, Closed',
    'Jun 19, 2026, Closed',
    'Jul 3, 2026, Closed',
    'Sep 7, 2026, Closed',
    'Nov 26, 2026, Closed',
    'Dec 25, 2026, Closed',
  ]);
  await search('early close');
  expect(listDatesOfBothExchanges()).toEqual([
    'Nov 27, 2026, Early close, 1:00 PM ET',
    'Dec 24, 2026, Early close, 1:00 PM ET',
  ]);
});

test('the next closure is on top', async () => {
  await openHolidays();

  expect(screen.getByText('Next closure · In 19 days')).toBeVisible();
  expect(screen.getByText('Mon, Feb 15')).toBeVisible();
});

test('December 2027 closes on the 24th and not on the 31st', async () => {
  await openHolidays();

  await search('December 2027');

  expect(listDatesOfBothExchanges()).toEqual(['Dec 24, 2027, Closed']);
});

test('the table of the server replaces the bundled one', async () => {
  const device = new TestDevice();
  device.api.on(
    'GET /holidays',
    buildPage([
      {
        exchange: 'NYSE',
        date: '2027-02-01',
        name: 'Day of Mourning',
        type: 'closed',
        closeTime: null,
      },
    ]),
  );

  await openHolidays(device);

  expect(screen.getByText('Mon · NYSE')).toBeVisible();
  expect(screen.queryByText('Good Friday')).toBeNull();
});
