import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadImage } from '../support/images.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('stores a handle in lowercase, without spaces or the leading @', async () => {
  const user = await server.createUser();

  const response = await user.patch('/me', { handle: ' @Maya.C ' });

  assert.equal(response.body.handle, 'maya.c');
});

test('rejects a handle that another user has in another case', async () => {
  await server.createUser({ handle: 'taken' });
  const user = await server.createUser();

  const response = await user.patch('/me', { handle: 'TAKEN' });

  assert.equal(response.body.code, 'handle_taken');
});

for (const [field, value] of [
  ['handle', 'ab'],
  ['handle', 'a'.repeat(21)],
  ['handle', 'two words'],
  ['displayName', '   '],
  ['displayName', 'n'.repeat(41)],
  ['displayName', 'nul\0'],
  ['displayName', 'lone\ud800'],
]) {
  test(`rejects ${field} ${JSON.stringify(value)} and names the field`, async () => {
    const user = await server.createUser();

    const response = await user.patch('/me', { [field]: value });

    assert.deepEqual(Object.keys(response.body.fieldErrors), [field]);
  });
}

test('keeps the fields that an update omits', async () => {
  const user = await server.createUser({ displayName: 'Ana Bell' });

  const response = await user.patch('/me', { sports: ['soccer'] });

  assert.equal(response.body.displayName, 'Ana Bell');
});

test('requires a display name with the first handle', async () => {
  const user = await server.createUserWithoutProfile();

  const response = await user.patch('/me', { handle: 'only_handle' });

  assert.deepEqual(Object.keys(response.body.fieldErrors), ['displayName']);
});

test('rejects other writes before profile setup', async () => {
  const user = await server.createUserWithoutProfile();

  const response = await user.put('/me/league-interest', { isInterested: true });

  assert.equal(response.body.code, 'profile_incomplete');
});

test('uses an uploaded image as the avatar', async () => {
  const user = await server.createUser();
  const { body: image } = await uploadImage(user);

  const response = await user.patch('/me', { avatarImageId: image.id });

  assert.equal(response.body.avatarUrl, image.url);
});

test("rejects another user's image as the avatar", async () => {
  const { body: image } = await uploadImage(await server.createUser());
  const user = await server.createUser();

  const response = await user.patch('/me', { avatarImageId: image.id });

  assert.deepEqual(Object.keys(response.body.fieldErrors), ['avatarImageId']);
});

test('rejects a banner color from a free user', async () => {
  const user = await server.createUser();

  const response = await user.patch('/me', { bannerColor: 'indigo' });

  assert.equal(response.body.code, 'pro_required');
});
