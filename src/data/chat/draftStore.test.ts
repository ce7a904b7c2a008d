import { PICKED_IMAGE } from '@testing/builders/chat';
import { CHANNEL_ID } from '@testing/builders/squads';
import { advanceTime } from '@testing/realtime';
import { createTestSessionContext } from '@testing/sessionContext';
import { openDraftStore } from './draftStore';
import { findLocalImageUri } from './localImages';

async function createContextWithDraft() {
  const context = createTestSessionContext();
  const drafts = await openDraftStore(context);
  drafts.updateDraft(CHANNEL_ID, { text: 'Who is in for' });
  await advanceTime();
  return { context, drafts };
}

async function createContextWithImageDraft() {
  const { context, drafts } = await createContextWithDraft();
  await drafts.replaceImage(CHANNEL_ID, PICKED_IMAGE);
  await advanceTime();
  return { context, drafts, imageId: drafts.getDraft(CHANNEL_ID).image.id };
}

test('restores the text and the image of a draft after a restart', async () => {
  const { context, imageId } = await createContextWithImageDraft();

  const drafts = await openDraftStore(context);

  expect(drafts.getDraft(CHANNEL_ID)).toEqual({
    text: 'Who is in for',
    image: { id: imageId, width: 800, height: 600 },
  });
});

test('restores the text of a stored draft whose image is a temporary file', async () => {
  const context = createTestSessionContext();
  const record = { text: 'The new nets', image: PICKED_IMAGE };
  await context.storage.setItem(`messageDraft:${CHANNEL_ID}`, JSON.stringify({ version: 1, record }));

  const drafts = await openDraftStore(context);

  expect(drafts.getDraft(CHANNEL_ID)).toEqual({ text: 'The new nets', image: null });
});

test.each([
  ['a removed image', drafts => drafts.replaceImage(CHANNEL_ID, null)],
  ['a replaced image', drafts => drafts.replaceImage(CHANNEL_ID, PICKED_IMAGE)],
  ["a deleted draft's image", drafts => drafts.deleteDrafts()],
])('deletes the file of %s', async (_description, changeDrafts) => {
  const { context, drafts, imageId } = await createContextWithImageDraft();

  await changeDrafts(drafts);

  expect(await findLocalImageUri(context.device.files, imageId)).toBeNull();
});

test('keeps the previous image when a new one cannot be stored', async () => {
  const { context, drafts, imageId } = await createContextWithImageDraft();
  context.device.files.storeFile = () => Promise.reject(new Error('ENOSPC'));

  const replacement = drafts.replaceImage(CHANNEL_ID, PICKED_IMAGE);

  await expect(replacement).rejects.toMatchObject({ code: 'storage_write_failed' });
  expect(drafts.getDraft(CHANNEL_ID).image.id).toBe(imageId);
});

test('keeps a draft out of other channels', async () => {
  const { drafts } = await createContextWithDraft();

  expect(drafts.getDraft('other-channel').text).toBe('');
});

test('keeps a draft from another user of the phone', async () => {
  const { context } = await createContextWithDraft();

  const drafts = await openDraftStore(createTestSessionContext({ device: context.device, userId: 'other-user' }));

  expect(drafts.getDraft(CHANNEL_ID).text).toBe('');
});

test('removes an emptied draft from storage', async () => {
  const { context, drafts } = await createContextWithDraft();

  drafts.updateDraft(CHANNEL_ID, { text: '' });
  await advanceTime();

  expect(await context.storage.getAllKeys()).toEqual([]);
});

test('reports no error when a keystroke cannot be stored', async () => {
  const { context, drafts } = await createContextWithDraft();
  context.device.storage.setItem = () => Promise.reject(new Error('ENOSPC'));

  drafts.updateDraft(CHANNEL_ID, { text: 'Who is in for Tuesday' });
  await advanceTime();

  expect(context.reportError).not.toHaveBeenCalled();
});
