import { RequestError } from '@data/api/errors';
import { StorageError } from '@data/sync/recordStore';
import { initializeI18n } from '../i18n';
import { showBackgroundErrorToast, useToastStore } from './toastStore';

beforeAll(initializeI18n);

test('a failed request of an offline queue says that the item is saved, and offers Retry', () => {
  const retry = jest.fn();

  showBackgroundErrorToast(new RequestError('internal_error', 'injected failure', 500), retry);

  expect(useToastStore.getState().toast).toEqual({
    tone: 'error',
    message: "Couldn't sync. It's saved on this phone.",
    action: { label: 'Retry', onPress: retry },
  });
});

test('a failed storage write keeps its own message', () => {
  showBackgroundErrorToast(new StorageError('storage_write_failed', 'game:1'), jest.fn());

  expect(useToastStore.getState().toast.message).toMatch(/^Couldn't save to this phone\./);
});
