import {screen} from '@testing-library/react-native';
import {choose, openLink, search, tap} from '@test/actions';
import {buildCompany, buildPage} from '@test/factories';
import {buildErrorResponse} from '@test/fakes/FakeApi';
import {serveAlerts} from '@test/serveAlerts';
import {advanceTime, TestDevice} from '@test/TestDevice';

const SUMMARY_ROUTE = 'POST /transcripts/call/summary';
const CALL = {
  id: 'call',
  symbol: 'CROX',
  quarter: 3,
  year: 2026,
  date: '2026-10-21',
  wordCount: 12,
};
const SEGMENT = {
  speaker: 'Mara Okafor',
  role: 'executive',
  title: 'Chief Executive Officer',
  section: 'prepared_remarks',
  text: 'Welcome. Revenue rose 14%.\nGross margin was 58.2%, and revenue should grow.',
};
const SUMMARY = {
  transcriptId: 'call',
  headline: 'Revenue rose 14%.',
  financials: ['Gross margin was 58.2%.'],
  highlights: [],
  risks: [],
  guidance: [],
  citations: [
    {section: 'financials', lineIndex: 0, segmentIndex: 0, start: 27, end: 49},
  ],
  authorship: 'quoted',
};

async function launchIntoCall(device) {
  await device.launch();
  await openLink(device, 'quarterbell://company/CROX');
  await choose('Transcripts');
  await tap(/Q3 2026/);
  await advanceTime();
}

async function openCall() {
  const device = new TestDevice();
  serveAlerts(device.api, [buildCompany()]);
  device.api.on('GET /transcripts', buildPage([CALL]));
  device.api.on('GET /transcripts/call', {...CALL, segments: [SEGMENT]});
  device.api.on(SUMMARY_ROUTE, SUMMARY);
  await launchIntoCall(device);
  return device;
}

test('opening a call requests no summary', async () => {
  const device = await openCall();

  expect(device.api.listRequests(SUMMARY_ROUTE)).toEqual([]);
});

test('a summary that is being built appears when it is ready', async () => {
  const device = await openCall();
  device.api.on(SUMMARY_ROUTE, () =>
    Response.json({status: 'building'}, {status: 202}),
  );
  await tap('Summarize');

  device.api.on(SUMMARY_ROUTE, SUMMARY);
  await advanceTime(1000);

  expect(screen.getByText('Gross margin was 58.2%.')).toBeVisible();
});

test('empty sections read "Not discussed"', async () => {
  await openCall();

  await tap('Summarize');

  expect(screen.getAllByText('Not discussed')).toHaveLength(3);
});

test('a summary by a language model says so', async () => {
  const device = await openCall();
  device.api.on(SUMMARY_ROUTE, {...SUMMARY, authorship: 'language_model'});

  await tap('Summarize');

  expect(screen.getByText(/^Written by a language model/)).toBeVisible();
});

test('tapping a line highlights where it was said', async () => {
  await openCall();
  await tap('Summarize');

  await tap('Gross margin was 58.2%.');

  expect(screen.getByTestId('focus-highlight')).toHaveTextContent(
    'Gross margin was 58.2%',
  );
});

test('a failed summary can be retried', async () => {
  const device = await openCall();
  device.api.on(SUMMARY_ROUTE, () =>
    buildErrorResponse(422, 'summary_unavailable'),
  );
  await tap('Summarize');
  device.api.on(SUMMARY_ROUTE, SUMMARY);

  await tap('Retry');

  expect(screen.getByText('Key financials')).toBeVisible();
});

test('acceptance check 10: Offline cache disables Summarize', async () => {
  const device = await openCall();
  await device.setOnline(false);

  await launchIntoCall(device);

  expect(screen.getByText('Mara Okafor')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Summarize'})).toBeDisabled();
});

test('a summary stays readable after an offline restart', async () => {
  const device = await openCall();
  await tap('Summarize');
  await device.setOnline(false);

  await launchIntoCall(device);

  expect(screen.getByText('Gross margin was 58.2%.')).toBeVisible();
});

test('find wraps from the first match to the last', async () => {
  await openCall();
  await tap('Find in this call');
  await search('revenue');

  await tap('Previous match');

  expect(screen.getByText('2 of 2')).toBeVisible();
});
