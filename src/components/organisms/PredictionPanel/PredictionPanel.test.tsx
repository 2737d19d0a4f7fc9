import {screen} from '@testing-library/react-native';
import {openLink, tap} from '@test/actions';
import {buildCompany, buildReport} from '@test/factories';
import {buildErrorResponse} from '@test/fakes/FakeApi';
import {acceptSocket, pushMessage} from '@test/liveSocket';
import {serveAlerts} from '@test/serveAlerts';
import {advanceTime, TestDevice} from '@test/TestDevice';

/** Reports after the close on 2027-01-27, so voting closes at 16:00 ET. */
const REPORT = buildReport();
const GET_TALLY = `GET /tallies/${REPORT.id}`;
const PUT_VOTE = `PUT /votes/${REPORT.id}`;
const WITHHELD_TALLY = {
  eventId: REPORT.id,
  beat: null,
  miss: null,
  beatPercent: null,
  choice: null,
  isClosed: false,
};
const SPLIT = {...WITHHELD_TALLY, beat: 1, miss: 7, beatPercent: 13};
const FINAL_TALLY = {...SPLIT, isClosed: true};

async function openPanel(tally: object, {isGuest = false} = {}) {
  const device = new TestDevice();
  serveAlerts(device.api, [buildCompany({nextReport: REPORT})]);
  device.api.on(GET_TALLY, tally);
  device.api.on(PUT_VOTE, ({body}) => {
    device.api.on(GET_TALLY, {...SPLIT, ...body});
    return {...SPLIT, ...body};
  });
  if (!isGuest) {
    await device.signIn();
  }
  await device.launch();
  await openLink(device, 'quarterbell://company/CROX');
  await advanceTime();
  return device;
}

function getButton(name: string) {
  return screen.getByRole('button', {name});
}

function querySplit() {
  return screen.queryByLabelText('13% Beat, 87% Miss, 8 votes');
}

test('the split appears only after voting', async () => {
  await openPanel(WITHHELD_TALLY);
  expect(querySplit()).toBeNull();

  await tap('Beat');

  expect(querySplit()).toBeVisible();
});

test('a vote can be changed', async () => {
  await openPanel({...SPLIT, choice: 'beat'});

  await tap('Miss');

  expect(getButton('Miss')).toBeSelected();
  expect(getButton('Beat')).not.toBeSelected();
});

test('a guest who leaves Sign-in casts no vote', async () => {
  const device = await openPanel(WITHHELD_TALLY, {isGuest: true});

  await tap('Beat');
  await tap('Back');

  expect(getButton('Beat')).not.toBeSelected();
  expect(device.api.listRequests(PUT_VOTE)).toEqual([]);
});

test('acceptance check 6: Voting closed', async () => {
  jest.setSystemTime(Date.parse('2027-01-27T16:05:00-05:00'));

  await openPanel(FINAL_TALLY);

  expect(getButton('Beat')).toBeDisabled();
  expect(getButton('Miss')).toBeDisabled();
  expect(querySplit()).toBeVisible();
});

test('the open panel closes itself at the cutoff', async () => {
  jest.setSystemTime(Date.parse('2027-01-27T15:59:45-05:00'));
  const device = await openPanel(WITHHELD_TALLY);
  await advanceTime(Date.parse(REPORT.votingClosesAt) - Date.now() - 1);
  expect(getButton('Beat')).toBeEnabled();
  device.api.on(GET_TALLY, FINAL_TALLY);

  await advanceTime(1);
  expect(getButton('Beat')).toBeDisabled();
  await advanceTime();
  expect(querySplit()).toBeVisible();
});

test('a 409 refreshes to the final split', async () => {
  const device = await openPanel(WITHHELD_TALLY);
  device.api.on(PUT_VOTE, () => buildErrorResponse(409, 'voting_closed'));
  device.api.on(GET_TALLY, FINAL_TALLY);

  await tap('Beat');
  await advanceTime();

  expect(screen.getByText(/^Voting closed before your vote/)).toBeVisible();
  expect(querySplit()).toBeVisible();
});

test('a closed vote without voters says so', async () => {
  await openPanel({...FINAL_TALLY, beat: 0, miss: 0, beatPercent: null});

  expect(screen.getByText('No votes yet')).toBeVisible();
});

test('a failed change restores the saved vote', async () => {
  const device = await openPanel({...SPLIT, choice: 'beat'});
  device.api.on(PUT_VOTE, () => buildErrorResponse(500));

  await tap('Miss');

  expect(screen.getByText(/^Your vote wasn’t saved/)).toBeVisible();
  expect(getButton('Beat')).toBeSelected();
});

test('voting is disabled while offline', async () => {
  const device = await openPanel(WITHHELD_TALLY);

  await device.setOnline(false);

  expect(getButton('Beat')).toBeDisabled();
});

test('a withheld tally that arrives late does not hide the vote', async () => {
  const socket = await acceptSocket(await openPanel(WITHHELD_TALLY));
  await tap('Beat');

  await pushMessage(socket, {type: 'tally', tally: WITHHELD_TALLY});

  expect(querySplit()).toBeVisible();
});

test('leaving the screen ends the tally subscription', async () => {
  const socket = await acceptSocket(await openPanel(WITHHELD_TALLY));

  await tap('Back');

  expect(socket.sentMessages.at(-1)).toEqual({
    type: 'unsubscribe',
    topic: `tally:${REPORT.id}`,
  });
});
