import {buildReport, TEST_TIME} from '@test/factories';
import {createFakeNotifier} from '@test/fakes/notifier';
import {reconcileAlerts} from './reconcileAlerts';

const INPUT = {
  reports: [buildReport({date: '2027-02-04'})],
  hasEveningReminder: false,
  timeZone: 'America/New_York',
  now: TEST_TIME,
};

/** Returns the calls that a second reconciliation makes with `changes` applied. */
async function listCallsAfter(changes) {
  const notifier = Object.assign(createFakeNotifier(), {permission: 'granted'});
  await reconcileAlerts(notifier, INPUT);
  notifier.calls = [];
  await reconcileAlerts(notifier, {...INPUT, ...changes});
  return notifier.calls;
}

test('an unchanged plan makes no calls', async () => {
  expect(await listCallsAfter({})).toEqual([]);
});

test('a moved date replaces the alert', async () => {
  const calls = await listCallsAfter({
    reports: [buildReport({date: '2027-02-09'})],
  });

  expect(calls).toEqual([
    'cancel 2027-02-04-morning',
    'schedule 2027-02-09-morning',
  ]);
});

test('a changed session rewrites the text', async () => {
  const calls = await listCallsAfter({
    reports: [buildReport({date: '2027-02-04', session: 'bmo'})],
  });

  expect(calls).toEqual(['schedule 2027-02-04-morning']);
});

test('an alert that Android is delivering late stays pending', async () => {
  expect(
    await listCallsAfter({now: Date.parse('2027-02-04T13:20:00Z')}),
  ).toEqual([]);
});

test('a move to a zone where 08:00 has just passed schedules nothing in the past', async () => {
  const calls = await listCallsAfter({
    timeZone: 'Europe/London',
    now: Date.parse('2027-02-04T08:10:00Z'),
  });

  expect(calls).toEqual(['cancel 2027-02-04-morning']);
});
