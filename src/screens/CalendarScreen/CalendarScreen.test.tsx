import {screen} from '@testing-library/react-native';
import {choose, listRowSymbols, search, tap} from '@test/actions';
import {
  buildCompany,
  buildPage,
  buildReport,
  buildResult,
} from '@test/factories';
import {launchWithReports} from '@test/serveCalendar';

describe('upcoming', () => {
  test('opens on the next day that has reports', async () => {
    await launchWithReports([buildReport({date: '2027-02-02'})]);

    expect(
      screen.getByRole('radio', {name: 'Tuesday, Feb 2, 1 report'}),
    ).toBeChecked();
  });

  test('lists before open, after close, then unknown sessions', async () => {
    await launchWithReports([
      buildReport({symbol: 'UNK', session: 'unknown'}),
      buildReport({symbol: 'LATE', session: 'amc'}),
      buildReport({symbol: 'EARLY', session: 'bmo'}),
    ]);

    expect(listRowSymbols()).toEqual(['EARLY', 'LATE', 'UNK']);
  });

  test('acceptance check 2: Market-cap filter', async () => {
    const capClasses = [
      'mega',
      'mid',
      'large',
      'small',
      'mid',
      null,
      'large',
      'mid',
      'small',
      'large',
    ];
    await launchWithReports(
      capClasses.map((capClass, index) =>
        buildReport({symbol: `C${index}`, capClass}),
      ),
    );

    await choose(/^Mid/);

    expect(listRowSymbols()).toEqual(['C1', 'C4', 'C7']);
  });

  test('remembers the filter after a restart', async () => {
    const device = await launchWithReports([buildReport()]);
    await choose(/^Mid/);

    await device.launch();

    expect(screen.getByRole('radio', {name: /^Mid/})).toBeChecked();
  });

  test('offers a weekend day that has a report', async () => {
    await launchWithReports([
      buildReport(),
      buildReport({symbol: 'BRK.B', date: '2027-01-30'}),
    ]);

    await choose(/^Saturday, Jan 30/);

    expect(listRowSymbols()).toEqual(['BRK.B']);
  });

  test('names the holiday of a closed day picked from the month', async () => {
    await launchWithReports([buildReport()]);
    await tap(/Pick a date/);
    await tap('Following month');

    await choose(/^Monday, Feb 15/);

    expect(
      screen.getByText("Markets closed for Washington's Birthday"),
    ).toBeVisible();
  });

  test('the end of a day leads to the next day with reports', async () => {
    await launchWithReports([
      buildReport(),
      buildReport({symbol: 'NEXT', date: '2027-02-03'}),
    ]);

    await tap('Next: Wed, Feb 3, 1 report');

    expect(listRowSymbols()).toEqual(['NEXT']);
  });

  test('an empty day leads to the next day with reports', async () => {
    await launchWithReports([
      buildReport(),
      buildReport({symbol: 'NEXT', date: '2027-02-03'}),
    ]);
    await choose(/^Thursday, Jan 28/);

    await tap('Go to Wed, Feb 3');

    expect(listRowSymbols()).toEqual(['NEXT']);
  });
});

describe('row', () => {
  test('acceptance check 4: Beat badge', async () => {
    await launchWithReports([buildResult({epsEstimate: 1.2, epsActual: 1.35})]);

    expect(screen.getByText('▲ Beat 12.5%')).toBeVisible();
  });

  test('shows no badge without an estimate', async () => {
    await launchWithReports([
      buildResult({epsEstimate: null, epsActual: 0.1, outcome: null}),
    ]);

    expect(screen.getByText('EPS $0.10')).toBeVisible();
    expect(screen.queryByText(/Beat|Miss|In line/)).toBeNull();
  });

  test('shows the date that a report moved from', async () => {
    await launchWithReports([
      buildReport({date: '2027-02-09', previousDate: '2027-02-04'}),
    ]);

    expect(screen.getByText('Moved from Feb 4')).toBeVisible();
  });

  test('shows a past report without actuals as awaiting results', async () => {
    await launchWithReports([buildReport({date: '2027-01-26'})]);

    await choose(/^Tuesday, Jan 26/);

    expect(screen.getByText(/^Awaiting results/)).toBeVisible();
  });
});

describe('past', () => {
  const reports = [
    buildResult({symbol: 'RECENT', date: '2027-01-26'}),
    buildResult({symbol: 'EDGE', date: '2026-12-28'}),
    buildResult({symbol: 'OLD', date: '2026-12-27'}),
  ];

  test('acceptance check 3: Past window', async () => {
    await launchWithReports(reports);
    await choose('Past');
    await choose('90D');
    expect(listRowSymbols()).toContain('OLD');

    await choose('30D');

    expect(listRowSymbols()).toEqual(['RECENT', 'EDGE']);
  });

  test("lists today's results but not the reports still to come", async () => {
    await launchWithReports([
      buildReport({symbol: 'LATER'}),
      buildResult({symbol: 'EARLY'}),
      reports[0],
    ]);

    await choose('Past');

    expect(listRowSymbols()).toEqual(['EARLY', 'RECENT']);
  });

  test('labels the beat rate with its window', async () => {
    const device = await launchWithReports(reports);
    device.api.on('GET /calendar/beat-rate', {
      beatCount: 3,
      missCount: 1,
      inLineCount: 0,
      beatPercent: 75,
    });

    await choose('Past');

    expect(screen.getByText('Results · Last 30 days')).toBeVisible();
    expect(screen.getByText('75%')).toBeVisible();
  });

  test('drops cached rows that have left the window', async () => {
    const device = await launchWithReports(reports);
    await choose('Past');
    await device.setOnline(false);
    jest.setSystemTime(Date.parse('2027-01-28T15:00:00Z'));

    await device.launch();

    expect(listRowSymbols()).toEqual(['RECENT']);
  });
});

test('search answers when a company reports, whatever day is shown', async () => {
  const device = await launchWithReports([buildReport({symbol: 'OTHER'})]);
  device.api.on('GET /companies', buildPage([buildCompany({name: 'Crocs'})]));

  await search('crocs');

  expect(
    screen.getByRole('button', {name: 'CROX, Crocs, Thu, Feb 4, After close'}),
  ).toBeVisible();
});
