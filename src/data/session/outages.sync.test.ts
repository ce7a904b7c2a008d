import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { QueryObserver } from '@tanstack/react-query';
import { buildGameSetup } from '@testing/builders/games';
import { startConnectedSession, uploadFiles, waitUntil } from '@testing/sync/connectedSession';
import { createGuest } from '@testing/sync/gameActions';
import { startSupervisedServer } from '@testing/sync/supervisedServer';
import { readBody } from '../api/client';
import { createHistoryOptions, getCachedHistory, isCachedThrough } from '../chat/history';
import { fetchGame } from '../games/requests';

const CLIP_PATH = path.join(__dirname, '../../../server/dev/demo/clips/volley');
const RECORDING = { videoUri: `${CLIP_PATH}.mp4`, thumbnailUri: `${CLIP_PATH}.jpg`, durationSec: 5 };
const { SMALL_MEDIA_DIRECTORY } = process.env;

let server;

beforeAll(async () => {
  server = await startSupervisedServer();
});

afterAll(() => server.stop());

async function startSyncedGame({ games }) {
  const id = randomUUID();
  games.startGame(buildGameSetup({ id, players: [createGuest('A'), createGuest('B')] }));
  await games.synchronize();
  return games.records.getState()[id].game;
}

async function finishGame({ games }, gameId) {
  for (const team of ['A', 'B', 'A']) {
    await games.addEvent(gameId, { team, points: 2 });
  }
  await games.endGame(gameId);
}

/** Two members of a squad. `reader` has its chat open. */
async function openChat() {
  const sender = await startConnectedSession(server);
  const reader = await startConnectedSession(server);
  const body = { id: randomUUID(), name: 'Tuesday Hoops', timeZone: 'UTC' };
  const { inviteCode, chatChannelId: channelId } = await readBody(sender.api.POST('/squads', { body }));
  await reader.api.POST('/squads/join', { body: { inviteCode } });
  new QueryObserver(reader.queryClient, createHistoryOptions(reader, channelId)).subscribe(jest.fn());

  async function sendTexts(...texts) {
    for (const text of texts) {
      await sender.chat.enqueueMessage(channelId, { text, image: null });
    }
  }

  async function waitForTexts(messageCount) {
    await waitUntil(() => isCachedThrough(reader.queryClient, channelId, messageCount));
    return getCachedHistory(reader.queryClient, channelId).messages.map(message => message.text);
  }

  await waitForTexts(0);
  return { sendTexts, waitForTexts };
}

function addClip({ clips }, game) {
  const recordedAt = new Date().toISOString();
  return clips.addClip({ id: randomUUID(), game, recording: RECORDING, recordedAt, taggedUsers: [] });
}

/** Returns, for each highlight of `game` on the server, whether its video equals the recording. */
async function compareUploadedClips({ api }, game) {
  const recordedVideo = await readFile(RECORDING.videoUri);
  const { items } = await readBody(api.GET('/games/{id}/highlights', { params: { path: { id: game.id } } }));
  const videos = await Promise.all(items.map(async item => (await fetch(item.videoUrl)).arrayBuffer()));
  return videos.map(video => recordedVideo.equals(Buffer.from(video)));
}

function waitUntilSent(queue) {
  return waitUntil(() => queue.countUnsentItems() === 0);
}

function listReportedCodes(session) {
  return session.reportError.mock.calls.map(([error]) => error.code);
}

describe.each([
  ['the server is killed', 'killServer', 'startServer'],
  ['the database restarts', 'stopDatabase', 'startDatabase'],
])('when %s', (_description, stopCommand, startCommand) => {
  async function interruptBlockedWrite() {
    for (const command of ['waitForBlockedWrite', stopCommand, 'unblockWrites', startCommand]) {
      await server.runCommand(command);
    }
  }

  test.each(['stat_events', 'game_results'])('during a write to %s, the game is stored exactly once', async table => {
    const session = await startConnectedSession(server);
    const game = await startSyncedGame(session);
    await server.runCommand('blockWrites', table);
    await finishGame(session, game.id);

    await interruptBlockedWrite();

    await waitUntilSent(session.games);
    expect(await fetchGame(session.api, game.id)).toMatchObject({ status: 'final', scoreA: 4, scoreB: 2 });
    expect(listReportedCodes(session)).not.toContain('internal_error');
  });

  test('during a send, another member catches up and then receives new messages, once each and in order', async () => {
    const { sendTexts, waitForTexts } = await openChat();
    await server.runCommand('blockWrites', 'messages');
    await sendTexts('first', 'second', 'third');

    await interruptBlockedWrite();

    await waitForTexts(3);
    await sendTexts('fourth');
    expect(await waitForTexts(4)).toEqual(['first', 'second', 'third', 'fourth']);
  });

  test('during an upload, the clip is stored once and complete', async () => {
    const session = await startConnectedSession(server);
    const game = await startSyncedGame(session);
    // The highlight is created before its upload, with a write to the same table.
    const uploadStart = new Promise(resolve =>
      session.device.files.uploadFiles.mockImplementationOnce(async request => {
        resolve(await server.runCommand('blockWrites', 'highlights'));
        return uploadFiles(request);
      }),
    );
    await addClip(session, game);
    await uploadStart;

    await interruptBlockedWrite();

    await waitUntilSent(session.clips);
    expect(await compareUploadedClips(session, game)).toEqual([true]);
    expect(listReportedCodes(session)).not.toContain('internal_error');
  });
});

// SMALL_MEDIA_DIRECTORY is an empty directory on a file system of less than 8 MB, such as a tmpfs.
const describeWithSmallDirectory = SMALL_MEDIA_DIRECTORY ? describe : describe.skip;

describeWithSmallDirectory('when the media directory is full', () => {
  const getPaddingPath = () => path.join(SMALL_MEDIA_DIRECTORY, 'padding');

  async function failUpload() {
    await expect(writeFile(getPaddingPath(), Buffer.alloc(8 * 1024 * 1024))).rejects.toMatchObject({ code: 'ENOSPC' });
    const session = await startConnectedSession(server);
    const game = await startSyncedGame(session);
    await addClip(session, game);
    await waitUntil(() => listReportedCodes(session).includes('storage_full'));
    return { session, game };
  }

  afterEach(() => rm(getPaddingPath(), { force: true }));

  test('a failed upload leaves no file', async () => {
    const originalFiles = await server.runCommand('listMediaFiles');

    await failUpload();

    expect(await server.runCommand('listMediaFiles')).toEqual([...originalFiles, 'padding'].sort());
  });

  test('the phone keeps its clip, and uploads it after space is freed', async () => {
    const { session, game } = await failUpload();

    await rm(getPaddingPath());

    await waitUntilSent(session.clips);
    expect(await compareUploadedClips(session, game)).toEqual([true]);
  });
});
