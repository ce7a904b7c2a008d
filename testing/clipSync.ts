import { startGameSync } from '@data/games/gameSync';
import { startClipSync } from '@data/highlights/clipSync';
import { buildHighlightUpload, buildNewClip, TEAMMATE } from './builders/highlights';
import { connectFakeApi } from './fakeApi';
import { buildRoutes } from './gameSync';
import { createTestSessionContext } from './sessionContext';

export const CREATE_HIGHLIGHT = 'POST /highlights';
export const UPLOADED = { status: 204, body: '' };

export async function startQueue({ routes = {}, uploadFiles = async () => UPLOADED, ...contextOptions } = {}) {
  const context = createTestSessionContext(contextOptions);
  const { files } = context.device;
  const api = connectFakeApi(context.device, buildRoutes({ [CREATE_HIGHLIGHT]: buildHighlightUpload, ...routes }));
  files.uploadFiles.mockReset().mockImplementation(uploadFiles);
  const games = await startGameSync(context);
  const clips = await startClipSync(context, games);
  return { ...context, api, files, games, clips, getRecord: () => clips.records.getState().dunk };
}

/** Adds the clip 'dunk' and lets the queue make its first attempt. */
export async function startQueueWithClip(options = {}) {
  const phone = await startQueue(options);
  await phone.clips.addClip(buildNewClip({ taggedUsers: [TEAMMATE] }));
  await jest.advanceTimersByTimeAsync(0);
  return phone;
}

export function startQueueWithFailedClip(options = {}) {
  return startQueueWithClip({ uploadFiles: () => Promise.reject(new Error('no response')), ...options });
}
