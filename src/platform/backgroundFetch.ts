import BackgroundFetch from 'react-native-background-fetch';

const FETCH_INTERVAL_MINUTES = 60;

type Refresh = () => Promise<void>;

async function runTask(taskId: string, refresh: Refresh): Promise<void> {
  try {
    await refresh();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** Asks the operating system to run `refresh` periodically. */
export async function scheduleBackgroundFetch(refresh: Refresh): Promise<void> {
  await BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    taskId => runTask(taskId, refresh),
    taskId => BackgroundFetch.finish(taskId),
  );
}

/** Handles the fetch events that Android sends after the app was terminated. */
export function registerHeadlessFetch(refresh: Refresh): void {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(taskId, refresh);
    }
  });
}
