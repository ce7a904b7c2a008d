import assert from 'node:assert/strict';
import { test } from 'node:test';
import { blockUser } from '../support/friends.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const viewer = await server.createUser();

function createUsersWithHandles(handles) {
  return Promise.all(handles.map(handle => server.createUser({ handle })));
}

async function searchHandles(text) {
  const { body } = await viewer.get(`/users?handle=${encodeURIComponent(text)}`);
  return body.items.map(user => user.handle);
}

test('returns the summary of a user and no email', async () => {
  const user = await server.createUser({ handle: 'maya', displayName: 'Maya Chen' });

  const response = await viewer.get('/users?handle=ma');

  assert.deepEqual(response.body, {
    items: [{ id: user.id, handle: 'maya', displayName: 'Maya Chen', avatarUrl: null }],
    nextCursor: null,
  });
});

test('matches only the start of a handle, with the exact match first', async () => {
  await createUsersWithHandles(['samz', 'sam.o', 'sam', 'san', 'bigsam']);

  assert.deepEqual(await searchHandles('sam'), ['sam', 'sam.o', 'samz']);
});

test('ignores case, surrounding spaces and a leading @', async () => {
  await createUsersWithHandles(['tess']);

  assert.deepEqual(await searchHandles(' @TeSS '), ['tess']);
});

test('matches an underscore literally', async () => {
  await createUsersWithHandles(['ana_b', 'anab']);

  assert.deepEqual(await searchHandles('@Ana_'), ['ana_b']);
});

test('matches a percent sign literally', async () => {
  await createUsersWithHandles(['omar']);

  assert.deepEqual(await searchHandles('om%'), []);
});

test('finds nobody for text that no handle can contain', async () => {
  assert.deepEqual(await searchHandles("Inês O'Connor da Costa 🏀"), []);
});

test('returns at most 20 users', async () => {
  await createUsersWithHandles(Array.from({ length: 21 }, (_, index) => `kai${index}`));

  assert.equal((await searchHandles('kai')).length, 20);
});

test('omits a user who blocked the viewer', async () => {
  await blockUser(await server.createUser({ handle: 'lena' }), viewer);

  assert.deepEqual(await searchHandles('lena'), []);
});

test('finds a user whom the viewer blocked', async () => {
  await blockUser(viewer, await server.createUser({ handle: 'priya' }));

  assert.deepEqual(await searchHandles('priya'), ['priya']);
});

test('rejects a prefix of one character after the @', async () => {
  const response = await viewer.get('/users?handle=%40a');

  assert.equal(response.status, 400);
  assert.deepEqual(Object.keys(response.body.fieldErrors), ['handle']);
});

test('rejects a prefix that contains NUL', async () => {
  const response = await viewer.get('/users?handle=an%00');

  assert.equal(response.status, 400);
});
