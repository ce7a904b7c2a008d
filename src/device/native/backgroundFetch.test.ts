import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { mockAppState } from '@testing/device/appState';
import { registerBackgroundTask } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.useFakeTimers();

function registerTask(platform, task = jest.fn()) {
  jest.replaceProperty(Platform, 'OS', platform);
  const setAppState = mockAppState('background');
  registerBackgroundTask(task);
  return { task, setAppState };
}

async function emitFetchEvent() {
  const [, onEvent] = BackgroundFetch.configure.mock.lastCall;
  onEvent('task-1');
  await jest.runAllTimersAsync();
}

beforeEach(() => jest.clearAllMocks());

it('finishes after the task', async () => {
  registerTask('ios');

  await emitFetchEvent();

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it('does not finish while the task runs', async () => {
  registerTask('ios', () => new Promise(() => undefined));

  await emitFetchEvent();

  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
});

it('finishes after a task that fails', async () => {
  jest.spyOn(console, 'warn').mockReturnValueOnce();
  registerTask('ios', () => Promise.reject(new Error('offline')));

  await emitFetchEvent();

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it('finishes at once on a timeout', () => {
  registerTask('ios');
  const [, , onTimeout] = BackgroundFetch.configure.mock.lastCall;

  onTimeout('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it('runs the task in a headless start on Android', async () => {
  const { task } = registerTask('android');

  await BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({ taskId: 'task-1', timeout: false });

  expect(task).toHaveBeenCalledTimes(1);
});

it('does not schedule the job in a headless start on Android', () => {
  registerTask('android');

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

it('schedules the job once when the Android app becomes active', () => {
  const { setAppState } = registerTask('android');

  ['active', 'background', 'active'].forEach(setAppState);

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
});
