import {screen} from '@testing-library/react-native';
import {listRowSymbols, openTab, search, tap} from '@test/actions';
import {buildPage, buildReport, buildResult} from '@test/factories';
import {advanceTime, TestDevice} from '@test/TestDevice';

function buildPrediction(event, result) {
  return {event, result, choice: 'beat', tally: {beatPercent: 68}};
}

async function openPredictions() {
  const device = new TestDevice();
  device.api.on('GET /votes/record', {
    openCount: 3,
    scoredCount: 24,
    correctCount: 17,
    accuracyPercent: 71,
    crowdAccuracyPercent: 66,
    streak: 4,
  });
  const settled = buildResult({symbol: 'AAPL', date: '2027-01-20'});
  const open = buildReport({symbol: 'CROX', date: '2027-02-04'});
  device.api.on('GET /votes', ({query}) =>
    query.cursor
      ? buildPage([buildPrediction(open, 'open')])
      : buildPage([buildPrediction(settled, 'correct')], 'second-page'),
  );
  await device.signIn();
  await device.launch();
  await openTab('More');
  await advanceTime();
  await tap(/Your predictions/);
  await advanceTime();
}

test('the record compares the user with the crowd', async () => {
  await openPredictions();

  expect(screen.getByText('right, 17 of 24')).toBeVisible();
  expect(screen.getByLabelText('The crowd 66%')).toBeVisible();
});

test('open votes from every page come before settled votes', async () => {
  await openPredictions();

  expect(listRowSymbols()).toEqual(['CROX', 'AAPL']);
});

test('search narrows the votes', async () => {
  await openPredictions();

  await search('aapl');

  expect(listRowSymbols()).toEqual(['AAPL']);
});
