import {act, screen} from '@testing-library/react-native';
import {choose, listRowSymbols, openTab, search, tap} from '@test/actions';
import {buildPage} from '@test/factories';
import {buildQuoteRow} from '@test/researchFactories';
import {advanceTime, TestDevice} from '@test/TestDevice';
import * as mappers from './mappers';
import {filterRows} from './presets';

const ROWS = [
  buildQuoteRow({symbol: 'AON', rsi14: null, distanceFromHighPercent: -1}),
  buildQuoteRow({symbol: 'ONTO', rsi14: 27}),
  buildQuoteRow({symbol: 'ON', rsi14: 74, nextReportDate: '2027-01-29'}),
];

async function openScreener() {
  const device = new TestDevice();
  device.api.on('GET /quotes', buildPage(ROWS));
  await device.launch();
  await openTab('Screener');
  await advanceTime();
  return device;
}

test('shows when the quotes were updated', async () => {
  await openScreener();

  expect(screen.getByText('Updated 9:45 AM ET')).toBeVisible();
});

test('a missing RSI sorts last in both directions', async () => {
  await openScreener();

  await tap('Sort by RSI');
  expect(listRowSymbols()).toEqual(['ON', 'ONTO', 'AON']);

  await tap('Sort by RSI, now descending');
  expect(listRowSymbols()).toEqual(['ONTO', 'ON', 'AON']);
});

test('a third tap restores the original order', async () => {
  await openScreener();
  await tap('Sort by symbol');
  await tap('Sort by symbol, now ascending');

  await tap('Sort by symbol, now descending');

  expect(listRowSymbols()).toEqual(['AON', 'ONTO', 'ON']);
});

test('search lists the exact symbol first', async () => {
  await openScreener();

  await search('on');

  expect(listRowSymbols()).toEqual(['ON', 'ONTO', 'AON']);
});

test.each([
  [/^Reports this week/, 'ON'],
  [/^Oversold/, 'ONTO'],
  [/^Overbought/, 'ON'],
  [/^Near high/, 'AON'],
])('the preset %s keeps %s', async (preset, symbol) => {
  await openScreener();

  await choose(preset);

  expect(listRowSymbols()).toEqual([symbol]);
});

test.each([
  ['Friday', '2027-01-29', ['2027-01-29']],
  ['Saturday', '2027-01-30', ['2027-02-05']],
  ['Sunday', '2027-01-31', ['2027-02-05']],
])('"this week" on a %s', (_, today, expectedDates) => {
  const rows = ['2027-01-29', '2027-02-05', '2027-02-08'].map(nextReportDate =>
    buildQuoteRow({nextReportDate}),
  );

  const matches = filterRows(rows, 'reportsThisWeek', today);

  expect(matches.map(row => row.nextReportDate)).toEqual(expectedDates);
});

test('a refresh renders only the changed row again', async () => {
  const device = await openScreener();
  const describeRow = jest.spyOn(mappers, 'describeRow');
  device.api.on(
    'GET /quotes',
    buildPage([ROWS[0], {...ROWS[1], price: 99}, ROWS[2]]),
  );

  await act(() =>
    device.runtime.queryClient.refetchQueries({queryKey: ['quotes']}),
  );
  await advanceTime();

  expect(describeRow.mock.calls.map(([row]) => row.symbol)).toEqual(['ONTO']);
});
