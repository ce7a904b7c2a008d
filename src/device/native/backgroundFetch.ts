import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

/** The shortest interval that both systems accept. */
const FETCH_INTERVAL_MINUTES = 15;

function runWhenActive(callback: () => void): void {
  if (AppState.currentState === 'active') {
    callback();
    return;
  }
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      subscription.remove();
      callback();
    }
  });
}

export function registerBackgroundTask(task: () => Promise<void>): void {
  async function handleEvent({ taskId, timeout }: { taskId: string; timeout: boolean }): Promise<void> {
    try {
      if (!timeout) {
        await task();
      }
    } catch (error) {
      console.warn('the background task failed', error);
    }
    // The system stops waking an app that does not finish its tasks.
    BackgroundFetch.finish(taskId);
  }

  function scheduleFetch(): void {
    BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      taskId => void handleEvent({ taskId, timeout: false }),
      taskId => void handleEvent({ taskId, timeout: true }),
    ).catch(() => console.info('background fetch is turned off or unavailable on this device'));
  }

  if (Platform.OS === 'android') {
    BackgroundFetch.registerHeadlessTask(handleEvent);
    // A headless start loads this code too, and scheduling the job again would stop the one that is running.
    runWhenActive(scheduleFetch);
  } else {
    scheduleFetch();
  }
}
