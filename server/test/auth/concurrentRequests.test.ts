import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTokenAuthenticator } from '../../src/routes/auth/tokens.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('matches each token of one lookup to its own user', async () => {
  const [first, second] = [await server.createUser(), await server.createUser()];
  const authenticateToken = createTokenAuthenticator(server.dependencies);

  const identities = await Promise.all([second.token, 'unknown', first.token, second.token].map(authenticateToken));

  assert.deepEqual(
    identities.map(identity => identity?.userId),
    [second.id, undefined, first.id, second.id],
  );
});
