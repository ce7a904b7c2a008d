import { CHANNEL_ID } from '@testing/builders/squads';
import { advanceTime } from '@testing/realtime';
import { createTestSessionContext } from '@testing/sessionContext';
import { openDraftStore } from './draftStore';

async function createContextWithDraft(draft = { text: 'Who is in for' }) {
  const context = createTestSessionContext();
  const drafts = await openDraftStore(context);
  drafts.updateDraft(CHANNEL_ID, draft);
  await advanceTime();
  return { context, drafts };
}

test('restores the text of a draft after a restart, without its temporary image', async () => {
  const image = { uri: 'file:///tmp/image.jpg', width: 800, height: 600 };
  const { context } = await createContextWithDraft({ text: 'The new nets', image });

  const drafts = await openDraftStore(context);

  expect(drafts.getDraft(CHANNEL_ID)).toEqual({ text: 'The new nets', image: null });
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
