import {buildReport} from '@test/factories';
import {buildCompanyDetail, buildCompanyResult} from '@test/researchFactories';
import {buildEarningsSeries} from './earningsSeries';
import {buildInsight} from './mappers';
import {buildPriceSeries} from './priceSeries';
import {createScale, listTicks} from './scales';

test.each([
  ['losses', [-0.2, -0.1, -0.45]],
  ['a swing to profit', [-0.3, 0.8]],
  ['one value', [1.2]],
  ['zero', [0, 0]],
  ['revenue', [1.93e9, 2.31e9]],
])('the axis encloses %s', (_, values) => {
  const ticks = listTicks(values);

  expect(ticks.length).toBeGreaterThan(1);
  expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
  expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
});

test('a flat price is drawn in the middle of the chart', () => {
  expect(createScale([50, 50], [100, 0])(50)).toBe(50);
});

test('a weekend report is marked on the next trading day', () => {
  const report = buildCompanyResult({date: '2027-01-09'});
  const candles = [
    {date: '2027-01-08', close: 50},
    {date: '2027-01-11', close: 46},
  ];

  const points = buildPriceSeries(candles, [report], '1M');

  expect(points.map(point => point.report)).toEqual([undefined, report]);
});

test('the earnings chart runs from the oldest quarter to the next report', () => {
  const nextReport = buildReport({date: '2027-02-04'});
  const laterReport = buildReport({date: '2027-04-20', quarter: 1, year: 2027});
  const company = buildCompanyDetail({
    nextReport,
    reports: [laterReport, nextReport, buildCompanyResult()],
  });

  expect(buildEarningsSeries(company, 'eps').map(({label}) => label)).toEqual([
    'Q3 ’26',
    'Q4 ’26',
  ]);
});

test('the insight counts beats among the last four outcomes', () => {
  const reports = ['beat', null, 'miss', 'beat', 'beat', 'miss'].map(outcome =>
    buildCompanyResult({outcome}),
  );

  expect(buildInsight(buildCompanyDetail({reports})).message).toBe(
    'Beat on EPS in 3 of the last 4 quarters, and the stock moved ±6.2% on average after a report.',
  );
});
