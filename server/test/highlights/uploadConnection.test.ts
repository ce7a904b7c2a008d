import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { readClipFixture } from '../support/clips.ts';
import { startGame } from '../support/games.ts';
import { buildUploadForm, createPendingHighlight, getHighlight, VALID_PARTS } from '../support/highlights.ts';
import { listMediaFiles } from '../support/mediaFiles.ts';
import { startTestServer } from '../support/testServer.ts';

const MEGABYTE = 1024 * 1024;
const BOX_SIZE_FIELD_BYTES = 4;

const server = await startTestServer();
const serverEvents = new EventEmitter();
server.app.addHook('onError', async (_request, _reply, error) => serverEvents.emit('requestFailed', error));
await server.app.listen({ host: '127.0.0.1', port: 0 });
const user = await server.createUser();

/** The clip is the last part, so that a body that ends inside it has every other part. */
async function encodeBody(clip) {
  const message = new Response(buildUploadForm({ thumbnail: VALID_PARTS.thumbnail, clip }));
  return { headers: Object.fromEntries(message.headers), body: Buffer.from(await message.arrayBuffer()) };
}

function openRequest({ uploadUrl }, headers) {
  return http.request(uploadUrl.replace('https://api.runback.test', server.app.listeningOrigin), {
    method: 'POST',
    headers,
  });
}

/** Sends more than the socket buffers hold, so that the server is writing the clip when the connection closes. */
async function interruptUpload(highlight) {
  const { headers, body } = await encodeBody(Buffer.alloc(24 * MEGABYTE));
  const request = openRequest(highlight, headers);
  await promisify(request.write).call(request, body.subarray(0, 20 * MEGABYTE));
  request.destroy();
  await Promise.all([once(request, 'error'), once(serverEvents, 'requestFailed')]);
}

test('leaves no file on disk when the connection closes during an upload', async () => {
  const highlight = await createPendingHighlight(user, await startGame(user));

  await interruptUpload(highlight);

  assert.deepEqual(await listMediaFiles(server), []);
});

test('marks the highlight as failed when the connection closes during an upload', async () => {
  const highlight = await createPendingHighlight(user, await startGame(user));

  await interruptUpload(highlight);

  assert.equal((await getHighlight(user, highlight)).uploadState, 'failed');
});

test('rejects a body that ends between two fragments of the clip', async () => {
  const { uploadUrl } = await createPendingHighlight(user, await startGame(user));
  const { headers, body } = await encodeBody(await readClipFixture('chromium-vp9-two-fragments.mp4'));
  const truncatedBody = body.subarray(0, body.lastIndexOf('moof') - BOX_SIZE_FIELD_BYTES);

  const response = await server.app.inject({ method: 'POST', url: uploadUrl, headers, body: truncatedBody });

  assert.deepEqual(Object.keys(response.json().fieldErrors), ['body']);
});

test('lets a client finish sending a clip that is too large', async () => {
  const highlight = await createPendingHighlight(user, await startGame(user));
  const { headers, body } = await encodeBody(Buffer.alloc(50 * MEGABYTE));

  const request = openRequest(highlight, headers).end(body);

  const [[response]] = await Promise.all([once(request, 'response'), once(request, 'finish')]);
  assert.equal(response.resume().statusCode, 413);
});
