import { buildNewClip, TEAMMATE } from '@testing/builders/highlights';
import { CREATE_HIGHLIGHT, startQueue } from '@testing/clipSync';

const RECORDED_AT = '2027-01-08T18:05:00.000Z';

async function startQueueWithDraft() {
  const phone = await startQueue();
  const draft = await phone.clips.drafts.createDraft(buildNewClip({ recordedAt: RECORDED_AT }));
  return { ...phone, draft };
}

function restartQueue({ clips, device }) {
  clips.stop();
  return startQueue({ device });
}

async function listStoredNames({ files, storage }) {
  return [...files.fileNames, ...(await storage.getAllKeys())];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('restores a draft with its files, time and tags after a restart', async () => {
  const phone = await startQueueWithDraft();
  await phone.clips.drafts.updateTags('dunk', [TEAMMATE]);

  const { clips } = await restartQueue(phone);

  expect(clips.drafts.listDrafts()).toMatchObject([
    { recording: { videoUri: 'file:///documents/clip-dunk.mp4' }, recordedAt: RECORDED_AT, taggedUsers: [TEAMMATE] },
  ]);
});

test('does not upload a draft', async () => {
  const { api, clips } = await startQueueWithDraft();

  await clips.synchronize();

  expect(api.listRequests(CREATE_HIGHLIGHT)).toEqual([]);
});

test('counts a draft as unsent', async () => {
  const { clips } = await startQueueWithDraft();

  expect(clips.countUnsentItems()).toBe(1);
});

test('leaves nothing of a draft that was saved and uploaded', async () => {
  const phone = await startQueueWithDraft();
  await phone.clips.addClip(phone.draft);

  await phone.clips.synchronize();

  expect(await listStoredNames(phone)).toEqual([]);
});

test('leaves nothing of a discarded draft', async () => {
  const phone = await startQueueWithDraft();

  await phone.clips.drafts.discardDraft(phone.draft);

  expect(await listStoredNames(phone)).toEqual([]);
});

test('leaves no draft of a deleted account', async () => {
  const phone = await startQueueWithDraft();

  await phone.clips.discardUnsentItems();

  expect(await listStoredNames(phone)).toEqual([]);
});

test('deletes the temporary files of a discarded recording that could not be stored', async () => {
  const { clips, files } = await startQueue();
  jest.spyOn(files, 'storeFile').mockRejectedValue(new Error('ENOSPC'));
  const draft = await clips.drafts.createDraft(buildNewClip());

  await clips.drafts.discardDraft(draft);

  expect(files.deleteTemporaryFile.mock.calls).toEqual([['file:///tmp/clip.mp4'], ['file:///tmp/clip.jpg']]);
});

test('drops a draft whose discard was interrupted', async () => {
  const phone = await startQueueWithDraft();
  phone.files.fileNames.clear();

  const { storage } = await restartQueue(phone);

  expect(await storage.getAllKeys()).toEqual([]);
});

test('drops a draft whose save was interrupted after it was queued', async () => {
  const phone = await startQueueWithDraft();
  phone.clips.stop();
  jest.spyOn(phone.clips.drafts, 'deleteRecord').mockResolvedValue(undefined);
  await phone.clips.addClip(phone.draft);

  const { clips } = await restartQueue(phone);

  expect(clips.drafts.listDrafts()).toEqual([]);
});
