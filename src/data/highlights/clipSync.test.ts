import { buildGameSetup, GAME_ID } from '@testing/builders/games';
import { buildHighlight, buildHighlightPage, buildNewClip, TEAMMATE } from '@testing/builders/highlights';
import { USER_ID } from '@testing/builders/users';
import {
  CREATE_HIGHLIGHT,
  startQueue,
  startQueueWithClip,
  startQueueWithFailedClip,
  UPLOADED,
} from '@testing/clipSync';
import { createErrorResponse } from '@testing/fakeApi';
import { CREATE_GAME } from '@testing/gameSync';
import { queryKeys } from '../query/queryKeys';
import { getClipStatus } from './clipRecord';

const DELETE_HIGHLIGHT = 'DELETE /highlights/dunk';
const CLIP_FILE_NAMES = ['clip-dunk.jpg', 'clip-dunk.mp4'];

function buildUploadError(status, code) {
  return { status, body: JSON.stringify({ code, message: 'injected' }) };
}

function stallUpload({ signal, onProgress }) {
  onProgress(0.4);
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

function listCachedIds(queryClient, source) {
  return queryClient.getQueryData(queryKeys.highlights.list(source)).pages[0].items.map(item => item.id);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('a successful upload', () => {
  test('creates the highlight with its tags', async () => {
    const { api } = await startQueueWithClip();

    expect(api.listRequests(CREATE_HIGHLIGHT)[0].body).toMatchObject({
      id: 'dunk',
      gameId: GAME_ID,
      durationSec: 5,
      taggedUserIds: [TEAMMATE.id],
    });
  });

  test('sends both stored files to the upload URL', async () => {
    const { files } = await startQueueWithClip();

    expect(files.uploadFiles.mock.calls[0][0]).toMatchObject({
      url: 'https://upload.runback.test/dunk',
      parts: [
        { fieldName: 'clip', uri: 'file:///documents/clip-dunk.mp4' },
        { fieldName: 'thumbnail', uri: 'file:///documents/clip-dunk.jpg' },
      ],
    });
  });

  test('leaves nothing on the phone', async () => {
    const { files, storage } = await startQueueWithClip();

    expect([...files.fileNames, ...(await storage.getAllKeys())]).toEqual([]);
  });

  test("caches the highlight in its game's list", async () => {
    const { queryClient } = await startQueueWithClip();

    expect(listCachedIds(queryClient, { type: 'game', gameId: GAME_ID })).toEqual(['dunk']);
  });

  test('caches the highlight after the pins of the reel', async () => {
    const { clips, queryClient } = await startQueue();
    const source = { type: 'reel', userId: USER_ID };
    const page = buildHighlightPage([
      buildHighlight({ id: 'pinned', isPinned: true }),
      buildHighlight({ id: 'older' }),
    ]);
    queryClient.setQueryData(queryKeys.highlights.list(source), { pages: [page], pageParams: [null] });

    await clips.addClip(buildNewClip());
    await clips.synchronize();

    expect(listCachedIds(queryClient, source)).toEqual(['pinned', 'dunk', 'older']);
  });

  test('reports its progress', async () => {
    const { clips } = await startQueueWithClip({ uploadFiles: stallUpload });

    expect(clips.activeUpload.getState()).toMatchObject({ clipId: 'dunk', fraction: 0.4 });
  });

  test('is not repeated when its response was lost', async () => {
    const { api, clips, files } = await startQueueWithFailedClip();
    api.routes[CREATE_HIGHLIGHT] = { highlight: buildHighlight(), uploadUrl: null };

    await clips.synchronize();

    expect(files.uploadFiles).toHaveBeenCalledTimes(1);
    expect(clips.countUnsentItems()).toBe(0);
  });
});

describe('a clip of an unsent game', () => {
  async function startQueueWithUnsentGame(routes) {
    const phone = await startQueue({ routes });
    phone.games.startGame(buildGameSetup());
    await phone.clips.addClip(buildNewClip());
    return phone;
  }

  test('waits while the server does not have the game', async () => {
    const { api, clips } = await startQueueWithUnsentGame({
      [CREATE_GAME]: createErrorResponse(500, 'internal_error'),
    });

    await clips.synchronize();

    expect(api.listRequests(CREATE_HIGHLIGHT)).toEqual([]);
  });

  test('is uploaded once the game has synced', async () => {
    const { clips } = await startQueueWithUnsentGame({});

    await jest.advanceTimersByTimeAsync(100);

    expect(clips.countUnsentItems()).toBe(0);
  });

  test('is uploaded within one background fetch', async () => {
    const { clips } = await startQueueWithUnsentGame({});

    await clips.synchronize();

    expect(clips.countUnsentItems()).toBe(0);
  });

  test('is marked when the game is discarded', async () => {
    const { games, getRecord } = await startQueueWithUnsentGame({
      [CREATE_HIGHLIGHT]: createErrorResponse(404, 'not_found'),
    });

    await games.discardRejectedGame(GAME_ID);
    await jest.advanceTimersByTimeAsync(0);

    expect(getRecord().rejectionCode).toBe('game_deleted');
  });
});

describe('a failed upload', () => {
  test.each([
    ['no response', () => Promise.reject(new Error('no response'))],
    ['a server error', async () => buildUploadError(507, 'storage_full')],
    ["a captive portal's page", async () => ({ status: 200, body: '<html></html>' })],
    ['a rejection', async () => buildUploadError(400, 'clip_too_long')],
  ])('keeps the files after %s', async (_name, uploadFiles) => {
    const { files } = await startQueueWithClip({ uploadFiles });

    expect([...files.fileNames]).toEqual(CLIP_FILE_NAMES);
  });

  test('is marked as failed', async () => {
    const { getRecord } = await startQueueWithFailedClip();

    expect(getClipStatus(getRecord())).toBe('failed');
  });

  test('is retried after a backoff', async () => {
    const { clips, files } = await startQueueWithFailedClip();
    files.uploadFiles.mockResolvedValue(UPLOADED);

    await jest.advanceTimersByTimeAsync(2000);

    expect(clips.countUnsentItems()).toBe(0);
  });

  test('is retried after a restart', async () => {
    const { clips, device } = await startQueueWithFailedClip();
    clips.stop();
    const restarted = await startQueue({ device });

    await restarted.clips.synchronize();

    expect([...restarted.files.fileNames]).toEqual([]);
  });

  test('is hidden from another user of the phone', async () => {
    const { clips, device } = await startQueueWithFailedClip();
    clips.stop();

    const otherUser = await startQueue({ device, userId: TEAMMATE.id });

    expect(otherUser.clips.countUnsentItems()).toBe(0);
  });

  test('does not block a later clip', async () => {
    const uploadFiles = async ({ url }) => (url.endsWith('dunk') ? buildUploadError(500, 'internal_error') : UPLOADED);
    const { clips } = await startQueueWithClip({ uploadFiles });

    await clips.addClip(buildNewClip({ id: 'layup' }));
    await jest.advanceTimersByTimeAsync(2000);

    expect(Object.keys(clips.records.getState())).toEqual(['dunk']);
  });

  test('is rejected when its video file is missing', async () => {
    const { clips, files, getRecord } = await startQueueWithFailedClip();
    files.fileNames.delete('clip-dunk.mp4');

    await clips.synchronize();

    expect(getRecord().rejectionCode).toBe('invalid_clip');
  });
});

describe('a rejected clip', () => {
  const uploadFiles = async () => buildUploadError(400, 'clip_too_long');

  test('is not sent again by itself', async () => {
    const { clips, files } = await startQueueWithClip({ uploadFiles });

    await clips.synchronize();

    expect(files.uploadFiles).toHaveBeenCalledTimes(1);
  });

  test('is sent again when the user retries', async () => {
    const { clips, files } = await startQueueWithClip({ uploadFiles });
    files.uploadFiles.mockResolvedValue(UPLOADED);

    await clips.retryClip('dunk');

    expect(clips.countUnsentItems()).toBe(0);
  });
});

describe('a discarded clip', () => {
  test('loses its files without a connection', async () => {
    const { clips, files } = await startQueueWithFailedClip();

    await clips.discardClip('dunk');

    expect([...files.fileNames]).toEqual([]);
  });

  test('is deleted on the server when its upload was in progress', async () => {
    const { api, clips } = await startQueueWithClip({
      uploadFiles: stallUpload,
      routes: { [DELETE_HIGHLIGHT]: undefined },
    });

    await clips.discardClip('dunk');
    await clips.synchronize();

    expect(api.listRequests(DELETE_HIGHLIGHT)).toHaveLength(1);
  });

  test('leaves no record when the server never had it', async () => {
    const { clips, storage } = await startQueueWithFailedClip({
      routes: { [DELETE_HIGHLIGHT]: createErrorResponse(404, 'not_found') },
    });

    await clips.discardClip('dunk');
    await clips.synchronize();

    expect(await storage.getAllKeys()).toEqual([]);
  });

  test("delays its game's other clips until the server has deleted it", async () => {
    const { api, clips } = await startQueueWithFailedClip();
    await clips.discardClip('dunk');

    await clips.addClip(buildNewClip({ id: 'layup' }));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(api.listRequests(CREATE_HIGHLIGHT).map(request => request.body.id)).toEqual(['dunk']);
  });
});

test('aborts the upload at sign-out', async () => {
  const { clips, files } = await startQueueWithClip({ uploadFiles: stallUpload });

  clips.stop();

  expect(files.uploadFiles.mock.calls[0][0].signal.aborted).toBe(true);
});

test('deletes every file and record of a deleted account', async () => {
  const { clips, files, storage } = await startQueueWithClip({ uploadFiles: stallUpload });
  clips.stop();

  await clips.discardUnsentItems();

  expect([...files.fileNames, ...(await storage.getAllKeys())]).toEqual([]);
});
