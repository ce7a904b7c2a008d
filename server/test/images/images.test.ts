import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY_MS, HOUR_MS } from '../../src/lib/clock.ts';
import { createSolidImage, uploadImage } from '../support/images.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const user = await server.createUser();

async function downloadMetadata(image) {
  const response = await server.anonymous.get(image.url);
  return sharp(response.body).metadata();
}

test('crops an avatar to a 512 pixel square', async () => {
  const { body: image } = await uploadImage(user, { kind: 'avatar' });

  const { width, height } = await downloadMetadata(image);

  assert.deepEqual([width, height], [512, 512]);
});

test('removes EXIF metadata', async () => {
  const content = await createSolidImage()
    .withExif({ IFD0: { Artist: 'Ana Bell' } })
    .toBuffer();

  const { body: image } = await uploadImage(user, { content });

  assert.equal((await downloadMetadata(image)).exif, undefined);
});

test('applies the EXIF orientation of a photo', async () => {
  const content = await createSolidImage(800, 600).withMetadata({ orientation: 6 }).toBuffer();

  const { body: image } = await uploadImage(user, { kind: 'photo', content });

  assert.deepEqual([image.width, image.height], [600, 800]);
});

for (const format of ['png', 'webp', 'gif'] as const) {
  test(`accepts a ${format} file that is named photo.jpg`, async () => {
    const response = await uploadImage(user, { content: await createSolidImage().toFormat(format).toBuffer() });

    assert.equal(response.status, 201);
  });
}

test('rejects an SVG file', async () => {
  const content = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>');

  const response = await uploadImage(user, { content });

  assert.equal(response.body.code, 'invalid_image');
});

test('rejects a file over 10 MB', async () => {
  const response = await uploadImage(user, { content: Buffer.alloc(10 * 1024 * 1024 + 1) });

  assert.deepEqual(response.body.fieldErrors, { file: 'exceeds 10485760 bytes' });
});

test("does not replace another user's image", async () => {
  const { body: image } = await uploadImage(user);

  const response = await uploadImage(await server.createUser(), { id: image.id });

  assert.equal(response.body.code, 'id_in_use');
});

test('returns the same URL for an upload that is repeated an hour later', async () => {
  const { body: image } = await uploadImage(user);
  server.clock.advanceTime(HOUR_MS);

  const response = await uploadImage(user, { id: image.id });

  assert.equal(response.body.url, image.url);
});

test('rejects a media URL after a day', async () => {
  const { body: image } = await uploadImage(user);

  server.clock.advanceTime(DAY_MS);

  assert.equal((await server.anonymous.get(image.url)).status, 403);
});

test("rejects a media URL with another file's signature", async () => {
  const { body: image } = await uploadImage(user);
  const { body: otherImage } = await uploadImage(user);

  const response = await server.anonymous.get(image.url.replace(image.id, otherImage.id));

  assert.equal(response.status, 403);
});

test('serves a byte range', async () => {
  const { body: image } = await uploadImage(user);

  const response = await server.app.inject({ url: image.url, headers: { range: 'bytes=0-1' } });

  assert.deepEqual([response.statusCode, response.rawPayload.toString('hex')], [206, 'ffd8']);
});
