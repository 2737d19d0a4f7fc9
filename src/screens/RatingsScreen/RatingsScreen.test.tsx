import {screen} from '@testing-library/react-native';
import {
  choose,
  listRowSymbols,
  openLink,
  openTab,
  search,
  tap,
} from '@test/actions';
import {buildPage} from '@test/factories';
import {buildCompanyDetail, buildRating} from '@test/researchFactories';
import {advanceTime, TestDevice} from '@test/TestDevice';

const RATINGS = [
  buildRating({symbol: 'CROX'}),
  buildRating({
    symbol: 'NKE',
    firm: 'Ashgrove',
    action: 'down',
    date: '2027-01-26',
  }),
];

function listMatchingRatings({query}) {
  return buildPage(
    RATINGS.filter(
      ({action, firm, symbol}) =>
        action === (query.action ?? action) &&
        symbol === (query.symbols ?? symbol) &&
        firm.includes(query.search),
    ),
  );
}

async function openRatings(handler = listMatchingRatings) {
  const device = new TestDevice();
  device.api.on('GET /ratings', handler);
  device.api.on('GET /ratings/weekly-counts', {
    weekStart: '2027-01-25',
    upgradeCount: 31,
    downgradeCount: 1,
  });
  await device.launch();
  await openTab('Ratings');
  await advanceTime();
  return device;
}

test('groups changes by day', async () => {
  await openRatings();

  expect(
    screen.getByRole('heading', {name: 'Wednesday, Jan 27'}),
  ).toBeVisible();
  expect(screen.getByRole('heading', {name: 'Tuesday, Jan 26'})).toBeVisible();
});

test('a row names the firm, the action and both grades', async () => {
  await openRatings();

  expect(
    screen.getByRole('button', {
      name: 'CROX, Keel Research, Upgrade, from Hold to Buy',
    }),
  ).toBeVisible();
});

test('counts the changes of this week', async () => {
  await openRatings();

  expect(screen.getByText('31 upgrades, 1 downgrade this week')).toBeVisible();
});

test('filters by action', async () => {
  await openRatings();

  await choose('Downgrades');

  expect(listRowSymbols()).toEqual(['NKE']);
});

test('searches by firm', async () => {
  await openRatings();

  await search('Ashgrove');

  expect(listRowSymbols()).toEqual(['NKE']);
});

test('loads the next page at the end of the list', async () => {
  await openRatings(({query}) =>
    query.cursor ? buildPage([RATINGS[1]]) : buildPage([RATINGS[0]], 'next'),
  );
  await advanceTime();

  expect(listRowSymbols()).toEqual(['CROX', 'NKE']);
});

test('Favorites keeps starred companies only', async () => {
  const device = await openRatings();
  device.api.on('GET /companies/NKE', buildCompanyDetail({symbol: 'NKE'}));
  await openLink(device, 'quarterbell://company/NKE');
  await tap(/favorites/i);
  await tap('Back');

  await choose('Favorites');

  expect(listRowSymbols()).toEqual(['NKE']);
});

test('Favorites has its own empty state', async () => {
  await openRatings();

  await choose('Favorites');

  expect(screen.getByText('No favorites yet')).toBeVisible();
  expect(listRowSymbols()).toEqual([]);
});

test('shows the saved feed when offline after a restart', async () => {
  const device = await openRatings();
  await device.setOnline(false);

  await device.launch();
  await openTab('Ratings');
  await advanceTime();

  expect(listRowSymbols()).toEqual(['CROX', 'NKE']);
  expect(screen.getByText(/^Offline, showing data from/)).toBeVisible();
});
