import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('stores interest in leagues', async () => {
  const user = await server.createUser();

  await user.put('/me/league-interest', { isInterested: true });

  assert.deepEqual((await user.get('/me/league-interest')).body, { isInterested: true });
});

test('removes interest in leagues', async () => {
  const user = await server.createUser();
  await user.put('/me/league-interest', { isInterested: true });

  await user.put('/me/league-interest', { isInterested: false });

  assert.deepEqual((await user.get('/me/league-interest')).body, { isInterested: false });
});
