import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../src/lib/clock.ts';
import { uploadImage } from '../support/images.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('returns a working URL for an image whose earlier URL has expired', async () => {
  const user = await server.createUser();
  const { body: image } = await uploadImage(user);
  server.clock.advanceTime(DAY_MS);

  const { body: renewedImage } = await uploadImage(user, { id: image.id });

  assert.equal((await server.anonymous.get(renewedImage.url)).status, 200);
});
