import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { before, describe, test } from 'node:test';
import { playGame } from '../support/games.ts';
import { uploadImage } from '../support/images.ts';
import { startProductionServer } from '../support/productionServer.ts';
import { subscribeToPro } from '../support/purchases.ts';

const server = await startProductionServer();

/** The log is written asynchronously. Once a new request appears in it, every earlier request has too. */
async function waitForLogFlush() {
  const { requestId } = await server.anonymous.get('/health');
  await server.waitForLogEntry(entry => entry.requestId === requestId);
}

async function listLogLinesWithWord(word) {
  await waitForLogFlush();
  return server.logLines.filter(line => line.split(/[^\w@.-]/).includes(word));
}

test('signs a user in with the code from the SMTP server', async () => {
  const user = await server.signIn('ana');

  const { body } = await user.get('/me');

  assert.equal(body.email, 'ana@example.com');
});

test('scores a game', async () => {
  const host = await server.signIn();

  const game = await playGame(host, { stats: [[host, 'two_pointer']] });

  assert.deepEqual([game.status, game.scoreA, game.scoreB, game.winner], ['final', 2, 0, 'A']);
});

for (const path of ['/dev/mail', '/dev/pushes']) {
  test(`has no ${path} route`, async () => {
    const { status } = await server.anonymous.get(path);

    assert.equal(status, 404);
  });
}

for (const store of ['app_store', 'google_play']) {
  test(`rejects the fake purchase for ${store}`, async () => {
    const { status, body } = await subscribeToPro(await server.signIn(), { store });

    assert.deepEqual([status, body.code], [400, 'invalid_purchase']);
  });
}

for (const [description, path, expectedFields] of [
  ['a successful request', '/health', ['/health', 200, undefined]],
  ['a rejected request', '/me', ['/me', 401, 'unauthenticated']],
  ['a URL that cannot be decoded', '/users/%E0', [undefined, 400, 'validation_failed']],
]) {
  test(`logs ${description} in one line, under the request id that it returns`, async () => {
    const { requestId } = await server.anonymous.get(path);

    await waitForLogFlush();
    const entries = server.listLogEntries().filter(entry => entry.requestId === requestId);
    assert.deepEqual(
      entries.map(entry => [entry.route, entry.statusCode, entry.errorCode]),
      [expectedFields],
    );
  });
}

for (const secretName of ['email', 'code', 'token']) {
  test(`does not log the ${secretName} of a sign-in`, async () => {
    const user = await server.signIn();

    assert.deepEqual(await listLogLinesWithWord(user[secretName]), []);
  });
}

test('does not log the code of an invite link', async () => {
  const admin = await server.signIn();
  const { body: squad } = await admin.post('/squads', { id: randomUUID(), name: 'Tuesday Hoops', timeZone: 'UTC' });

  await server.anonymous.get(new URL(squad.inviteUrl).pathname);

  assert.deepEqual(await listLogLinesWithWord(squad.inviteCode), []);
});

test('does not log the signature of a media URL', async () => {
  const { body: image } = await uploadImage(await server.signIn());
  const { pathname, search, searchParams } = new URL(image.url);

  await server.anonymous.get(`${pathname}${search}`);

  assert.deepEqual(await listLogLinesWithWord(searchParams.get('signature')), []);
});

describe('after a repeated SIGTERM during a request', () => {
  let response;

  before(async () => {
    const pendingRequest = request(`${server.address}/auth/start`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
      agent: new Agent({ keepAlive: true }),
    });
    await once(pendingRequest, 'continue');
    server.sendSignal('SIGTERM');
    await server.waitForLogEntry(entry => entry.msg === 'server stopping');
    server.sendSignal('SIGTERM');
    pendingRequest.end(JSON.stringify({ email: 'late@example.com' }));
    [response] = await once(pendingRequest, 'response');
  });

  test('completes the request', () => {
    assert.equal(response.statusCode, 204);
  });

  test('exits with code 0 and no error output', async () => {
    assert.deepEqual(await server.waitForExit(), { exitCode: 0, errorOutput: '' });
  });
});
