import type { PushRegistrar } from '@device/notifications';

const TOKEN_KEY = 'pushToken';

let backgroundTask: (() => Promise<void>) | undefined;

export async function runBackgroundTask(): Promise<void> {
  if (!backgroundTask) {
    throw new Error('the app has not called registerBackgroundTask');
  }
  await backgroundTask();
}

export const pushRegistrar: PushRegistrar = {
  getRegistration() {
    const token = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
    localStorage.setItem(TOKEN_KEY, token);
    return Promise.resolve({ token, platform: 'ios' });
  },
  registerBackgroundTask(task) {
    backgroundTask = task;
  },
};
