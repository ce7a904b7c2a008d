import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';
import type { LocalNotification } from '@device/notifications';
import type { PermissionName } from '@device/permissions';
import type { BillingOutcome } from '../../fakes/billing';

interface Switches {
  isOnline: boolean;
  permissions: Record<PermissionName, boolean>;
  billingOutcome: BillingOutcome;
}

export interface OutputEntry {
  kind: 'sharedText' | 'sharedFile' | 'copiedText' | 'openedUrl';
  text: string;
}

/** What the app has handed to the system. `notifications` and `outputs` are ordered newest first. */
export interface Activity {
  notifications: LocalNotification[];
  reminders: (LocalNotification & { triggerTime: string })[];
  outputs: OutputEntry[];
}

const MAX_OUTPUT_COUNT = 20;

/** The store persists in localStorage, through which the app's frame and the panel see each other's changes. */
function createSharedStore<State>(name: string, initialState: State): StoreApi<State> {
  const store = createStore(persist(() => initialState, { name }));
  window.addEventListener('storage', event => {
    if (event.key === name) {
      void store.persist.rehydrate();
    }
  });
  return store;
}

export const switchStore = createSharedStore<Switches>('previewControls', {
  isOnline: true,
  permissions: { camera: true, microphone: true, notifications: true },
  billingOutcome: 'succeed',
});

export const activityStore = createSharedStore<Activity>('previewActivity', {
  notifications: [],
  reminders: [],
  outputs: [],
});

export function setPermission(name: PermissionName, isGranted: boolean): void {
  switchStore.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: isGranted } }));
}

export function recordOutput(kind: OutputEntry['kind'], text: string): Promise<void> {
  activityStore.setState(({ outputs }) => ({ outputs: [{ kind, text }, ...outputs].slice(0, MAX_OUTPUT_COUNT) }));
  return Promise.resolve();
}
