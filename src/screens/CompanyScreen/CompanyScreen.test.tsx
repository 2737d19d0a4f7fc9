import {screen} from '@testing-library/react-native';
import {choose, openLink, search, tap} from '@test/actions';
import {buildPage, buildReport, TODAY} from '@test/factories';
import {buildErrorResponse} from '@test/fakes/FakeApi';
import {
  buildCompanyDetail,
  buildCompanyResult,
  buildFiling,
  buildRating,
} from '@test/researchFactories';
import {TestDevice} from '@test/TestDevice';

const CANDLES = buildPage([
  {date: '2026-03-02', close: 100},
  {date: '2027-01-04', close: 125},
  {date: '2027-01-26', close: 150},
]);

async function openCompany(overrides = {}, replies = {}, spelling = 'CROX') {
  const device = new TestDevice();
  device.api.on(`GET /companies/${spelling}`, buildCompanyDetail(overrides));
  device.api.on('GET /companies/CROX/candles', CANDLES);
  for (const [route, reply] of Object.entries(replies)) {
    device.api.on(route, reply);
  }
  await device.launch();
  await openLink(device, `quarterbell://company/${spelling}`);
  return device;
}

describe('summary', () => {
  test('shows the quote with its time', async () => {
    await openCompany();

    expect(screen.getByText('$142.68')).toBeVisible();
    expect(screen.getByText('+1.84% today')).toBeVisible();
    expect(screen.getByText('9:45 AM ET')).toBeVisible();
  });

  test('shows the next report with its countdown and typical move', async () => {
    await openCompany();

    expect(screen.getByText('Thu, Feb 4 · After close')).toBeVisible();
    expect(screen.getByText('In 8 days')).toBeVisible();
    expect(screen.getByLabelText('Typical move ±6.2%')).toBeVisible();
  });

  test.each([
    ['No quote yet', {quote: null}],
    ['No date yet', {nextReport: null}],
    ['No longer covered', {isCovered: false, nextReport: null}],
    [
      'Moved from Feb 4',
      {
        nextReport: buildReport({
          date: '2027-02-09',
          previousDate: '2027-02-04',
        }),
      },
    ],
    [
      'Awaiting results',
      {
        reports: [
          {...buildReport({date: '2027-01-25'}), priceReactionPercent: null},
        ],
      },
    ],
    [
      'Just reported · Q4 2026',
      {reports: [buildCompanyResult({date: TODAY, quarter: 4})]},
    ],
    [
      'Ex-dividend Fri, Feb 12 · $0.31 a share',
      {nextDividend: {exDate: '2027-02-12', payDate: null, amount: 0.31}},
    ],
  ])('shows "%s"', async (text, overrides) => {
    await openCompany(overrides);

    expect(screen.getByText(text)).toBeVisible();
  });

  test('a range narrows the price chart', async () => {
    await openCompany();

    await choose('1 month');

    expect(
      screen.getByRole('img', {
        name: /^Price chart since Jan 4, 2027: \+20.0%/,
      }),
    ).toBeVisible();
  });

  test('a failed price chart can be retried', async () => {
    const route = 'GET /companies/CROX/candles';
    const device = await openCompany(
      {},
      {[route]: () => buildErrorResponse(500)},
    );
    device.api.on(route, CANDLES);

    await tap('Reload chart');

    expect(screen.getByRole('img', {name: /^Price chart/})).toBeVisible();
  });

  test('shares the canonical symbol when opened by another spelling', async () => {
    const device = await openCompany({symbol: 'MOG.A'}, {}, 'MOG-A');

    await tap('Share MOG.A');

    expect(device.services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('quarterbell://company/MOG.A'),
    );
  });

  test('an unknown symbol leads back to the calendar', async () => {
    const device = await openCompany();
    await openLink(device, 'quarterbell://company/NOPE');
    expect(screen.getByText('We don’t cover NOPE')).toBeVisible();

    await tap('Find a company');

    expect(screen.getByRole('heading', {name: 'Calendar'})).toBeVisible();
  });

  test('shows exactly one ad', async () => {
    await openCompany();

    expect(screen.getAllByText('Remove ads')).toHaveLength(1);
  });
});

describe('earnings', () => {
  test('a row has the surprise and the price reaction', async () => {
    await openCompany();

    expect(
      screen.getByLabelText(
        'Q3 2026 · Oct 21, EPS $1.35 vs $1.20, Rev. $912M vs $900M, Beat 12.5%, Stock +4.6%',
      ),
    ).toBeVisible();
  });

  test('the chart switches to revenue', async () => {
    await openCompany();

    await choose('Revenue');

    expect(
      screen.getByRole('img', {
        name: 'Revenue against estimates. Q3 ’26, Estimate $900M, Actual $912M',
      }),
    ).toBeVisible();
  });

  test('links to the KPIs of the industry', async () => {
    await openCompany({industry: 'Airlines'});

    await tap(/^Airlines KPIs/);

    expect(screen.getByText('RASM')).toBeVisible();
  });
});

describe('lists', () => {
  const FILINGS = buildPage([
    buildFiling({accessNumber: '1', form: '8-K', periodEndDate: null}),
    buildFiling({accessNumber: '2', isAmendment: true}),
    buildFiling({accessNumber: '3'}),
  ]);

  test('the 10-K filter keeps amendments and marks them', async () => {
    await openCompany({}, {'GET /filings': FILINGS});
    await choose('Filings');

    await choose('10-K');

    expect(screen.getByText('10-K/A · Amendment')).toBeVisible();
    expect(screen.getByText('10-K · Annual report')).toBeVisible();
    expect(screen.queryByText(/^8-K · /)).toBeNull();
  });

  test('ratings are searched by firm', async () => {
    const ratings = [buildRating(), buildRating({firm: 'Ashgrove Capital'})];
    await openCompany({}, {'GET /ratings': buildPage(ratings)});
    await choose('Ratings');

    await search('ashgrove');

    expect(screen.getByText('Ashgrove Capital')).toBeVisible();
    expect(screen.queryByText('Keel Research')).toBeNull();
  });

  test('a long list reveals more rows on request', async () => {
    const ratings = Array.from({length: 21}, (_, index) =>
      buildRating({firm: `Firm ${index}`}),
    );
    await openCompany({}, {'GET /ratings': buildPage(ratings)});
    await choose('Ratings');
    expect(screen.queryByText('Firm 20')).toBeNull();

    await tap('Show more');

    expect(screen.getByText('Firm 20')).toBeVisible();
  });

  test('a company without calls says when one arrives', async () => {
    await openCompany({}, {'GET /transcripts': buildPage([])});

    await choose('Transcripts');

    expect(screen.getByText('No calls yet')).toBeVisible();
  });
});
