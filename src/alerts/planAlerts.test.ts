import {buildReport, buildResult, TEST_TIME} from '@test/factories';
import {addDays} from '@utils/dates';
import {planAlerts} from './planAlerts';

function plan(reports, overrides = {}) {
  return planAlerts({
    reports,
    hasEveningReminder: false,
    timeZone: 'America/Los_Angeles',
    now: TEST_TIME,
    ...overrides,
  });
}

function listFireTimes(alerts) {
  return alerts.map(({fireAt}) =>
    new Date(fireAt).toISOString().replace(':00.000Z', 'Z'),
  );
}

function buildReportsOnDates(reportCount, dateCount) {
  return Array.from({length: reportCount}, (_, index) =>
    buildReport({
      symbol: `C${index}`,
      date: addDays('2027-02-01', index % dateCount),
    }),
  );
}

test.each([
  ['America/Los_Angeles', '2027-01-28T16:00Z'],
  ['Europe/London', '2027-01-28T08:00Z'],
  ['Australia/Sydney', '2027-01-27T21:00Z'],
])('fires at 08:00 on the report date in %s', (timeZone, expected) => {
  expect(
    listFireTimes(plan([buildReport({date: '2027-01-28'})], {timeZone})),
  ).toEqual([expected]);
});

test.each([
  [
    'America/Los_Angeles',
    '2027-03-14',
    ['2027-03-14T04:00Z', '2027-03-14T15:00Z'],
  ],
  ['Europe/London', '2027-03-28', ['2027-03-27T20:00Z', '2027-03-28T07:00Z']],
  [
    'Australia/Sydney',
    '2027-04-04',
    ['2027-04-03T09:00Z', '2027-04-03T22:00Z'],
  ],
])(
  'keeps 20:00 and 08:00 across the daylight saving change in %s',
  (timeZone, date, expected) => {
    const alerts = plan([buildReport({date})], {
      timeZone,
      hasEveningReminder: true,
    });

    expect(listFireTimes(alerts)).toEqual(expected);
  },
);

test.each([
  ['America/Los_Angeles', 1],
  ['Europe/London', 0],
  ['Australia/Sydney', 0],
])(
  "today's report in %s has %i alerts, by whether 08:00 has passed",
  (timeZone, expectedCount) => {
    expect(plan([buildReport()], {timeZone})).toHaveLength(expectedCount);
  },
);

test.each([
  buildResult({date: '2027-02-04'}),
  buildReport({date: '2027-02-04', status: 'cancelled'}),
])('a $status event has no alert', report => {
  expect(plan([report])).toEqual([]);
});

test('one report names its weekday and session and opens the company', () => {
  expect(
    plan([buildReport({date: '2027-01-28', name: 'Crocs'})]),
  ).toMatchObject([
    {
      title: 'CROX reports Thursday after the close',
      body: 'Crocs · EPS estimate $1.20',
      url: 'quarterbell://company/CROX',
    },
  ]);
});

test('several reports on a date share one notification that opens that day', () => {
  const reports = [
    buildReport({symbol: 'MSFT', date: '2027-01-28'}),
    buildReport({symbol: 'AAPL', date: '2027-01-28'}),
    buildReport({symbol: 'CAT', date: '2027-01-28', session: 'bmo'}),
  ];

  expect(plan(reports)).toMatchObject([
    {
      title: '3 of your companies report Thursday',
      body: 'Before open: CAT\nAfter close: AAPL, MSFT',
      url: 'quarterbell://calendar/2027-01-28',
    },
  ]);
});

test('70 alerts on 20 dates make 20 notifications', () => {
  expect(plan(buildReportsOnDates(70, 20))).toHaveLength(20);
});

test('only the earliest 50 notifications are planned', () => {
  const alerts = plan(buildReportsOnDates(60, 60).reverse());

  expect([alerts.length, alerts.at(-1).id]).toEqual([50, '2027-03-22-morning']);
});
