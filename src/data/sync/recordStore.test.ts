import { createFakeDeviceServices } from '@testing/fakeDeviceServices';
import { openRecordStore } from './recordStore';

const format = { keyPrefix: 'game:', version: 1, parseRecord: value => value };

function createContext() {
  return { storage: createFakeDeviceServices().storage, reportError: jest.fn() };
}

async function reopenRecords(context) {
  const { store } = await openRecordStore(context, format);
  return store.getState();
}

test('loads the latest saved value after a restart', async () => {
  const context = createContext();
  const { saveRecord } = await openRecordStore(context, format);

  await Promise.all([saveRecord('a', { score: 1 }), saveRecord('a', { score: 2 })]);

  expect(await reopenRecords(context)).toEqual({ a: { score: 2 } });
});

test('does not load a deleted record', async () => {
  const context = createContext();
  const { saveRecord, deleteRecord } = await openRecordStore(context, format);
  await saveRecord('a', { score: 1 });

  await deleteRecord('a');

  expect(await reopenRecords(context)).toEqual({});
});

test('loads the other records when one is corrupt', async () => {
  const context = createContext();
  await context.storage.setItem('game:a', '{"version":1,"rec');
  await context.storage.setItem('game:b', '{"version":1,"record":{"score":3}}');

  expect(await reopenRecords(context)).toEqual({ b: { score: 3 } });
});

test('reports a corrupt record', async () => {
  const context = createContext();
  await context.storage.setItem('game:a', '{"version":1,"rec');

  await reopenRecords(context);

  expect(context.reportError.mock.calls[0][0].code).toBe('storage_record_corrupt');
});

test('reports a failed write', async () => {
  const context = createContext();
  const { saveRecord } = await openRecordStore(context, format);
  jest.spyOn(context.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await saveRecord('a', { score: 1 });

  expect(context.reportError.mock.calls[0][0].code).toBe('storage_write_failed');
});

test('stores a record whose write failed with the next write', async () => {
  const context = createContext();
  const { saveRecord } = await openRecordStore(context, format);
  jest.spyOn(context.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await saveRecord('a', { score: 1 });

  await saveRecord('b', { score: 2 });

  expect(await reopenRecords(context)).toEqual({ a: { score: 1 }, b: { score: 2 } });
});
