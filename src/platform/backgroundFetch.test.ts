import BackgroundFetch from 'react-native-background-fetch';
import {
  registerHeadlessFetch,
  scheduleBackgroundFetch,
} from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

function runHeadlessTask(refresh, timeout: boolean) {
  registerHeadlessFetch(refresh);
  return BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({
    taskId: 'task',
    timeout,
  });
}

beforeEach(() => jest.clearAllMocks());

test('finishes a fetch only after the refresh', async () => {
  await scheduleBackgroundFetch(
    () => new Promise(resolve => setTimeout(resolve, 1000)),
  );
  BackgroundFetch.configure.mock.lastCall[1]('task');
  await jest.advanceTimersByTimeAsync(999);
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('finishes a headless task whose refresh fails', async () => {
  const refresh = jest.fn().mockRejectedValue(new Error('disk full'));
  await expect(runHeadlessTask(refresh, false)).rejects.toThrow('disk full');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('finishes a headless timeout without refreshing', async () => {
  const refresh = jest.fn();
  await runHeadlessTask(refresh, true);
  expect(refresh).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});
