import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadImage } from '../support/images.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const user = await server.createUser();

test('forbids HTTP caches to store an API response', async () => {
  const { headers } = await user.get('/me');

  assert.equal(headers['cache-control'], 'no-store');
});

test('lets a private HTTP cache store a media file', async () => {
  const { body: image } = await uploadImage(user);

  const { headers } = await server.anonymous.get(image.url);

  assert.equal(headers['cache-control'], 'private, max-age=43200, immutable');
});
