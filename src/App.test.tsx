import {screen} from '@testing-library/react-native';
import {listRowSymbols, tap} from '@test/actions';
import {buildReport} from '@test/factories';
import {buildErrorResponse} from '@test/fakes/FakeApi';
import {serveCalendar} from '@test/serveCalendar';
import {advanceTime, TestDevice} from '@test/TestDevice';

/** Leaves a cached response whose shape crashes the Calendar, and launches the app on it. */
async function launchWithIncompatibleCache() {
  const device = new TestDevice();
  serveCalendar(device.api, [buildReport()]);
  await device.launch();
  const {entries} = device.services.storage;
  entries.forEach((value, key) =>
    entries.set(key, value.replace('"epsEstimate":1.2', '"epsEstimate":"1.2"')),
  );
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  device.api.isReachable = false;
  await device.launch();
  device.api.isReachable = true;
  return device;
}

test('a rendering error is reported', async () => {
  const device = await launchWithIncompatibleCache();

  expect(device.services.crashReporter.reportError).toHaveBeenCalledWith(
    expect.any(TypeError),
  );
});

test('the recovery screen reloads the data that crashed the app', async () => {
  await launchWithIncompatibleCache();

  await tap('Start again');
  await advanceTime();

  expect(listRowSymbols()).toEqual(['CROX']);
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

test('a failed call is recorded by its route, without its parameters', async () => {
  const device = new TestDevice();
  device.api.on('GET /calendar', () => buildErrorResponse(503));

  await device.launch();

  expect(device.services.crashReporter.recordFailedCall).toHaveBeenCalledWith({
    method: 'GET',
    route: '/calendar',
    status: 503,
  });
});
