import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { parseCrontab } from 'graphile-worker';
import sql from 'sql-template-tag';
import { cleanupJobHandlers, cleanupJobSchedules } from '../../src/jobs/cleanupJobs.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/clock.ts';
import { startGame } from '../support/games.ts';
import { createHighlight, createPendingHighlight, getHighlight } from '../support/highlights.ts';
import { uploadImage } from '../support/images.ts';
import { listFileNames } from '../support/mediaFiles.ts';
import { createMessage } from '../support/messages.ts';
import { notifyUser } from '../support/notifications.ts';
import { createSquad } from '../support/squads.ts';
import { generateHandle, START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { database, mediaStore } = server.dependencies;

async function runJobAfter(jobName, elapsedMs) {
  server.clock.advanceTime(elapsedMs);
  await cleanupJobHandlers[jobName](server.dependencies);
  await server.runPendingJobs();
}

async function requestSignInCode() {
  const email = `${generateHandle()}@example.com`;
  await server.anonymous.post('/auth/start', { email });
  return email;
}

function countSignInCodes(email) {
  return database.executeStatement(sql`SELECT FROM sign_in_codes WHERE email = ${email}`);
}

function countTokens(user) {
  return database.executeStatement(sql`SELECT FROM auth_tokens WHERE user_id = ${user.id}`);
}

function countNotifications(user) {
  return database.executeStatement(sql`SELECT FROM notifications WHERE user_id = ${user.id}`);
}

async function createTemporaryFile() {
  const filePath = path.join(mediaStore.temporaryDirectory, randomUUID());
  await mkdir(mediaStore.temporaryDirectory, { recursive: true });
  await writeFile(filePath, 'partial upload');
  await utimes(filePath, new Date(START_TIME), new Date(START_TIME));
  return filePath;
}

async function createUserWithImage() {
  const user = await server.createUser();
  return { user, image: (await uploadImage(user)).body };
}

async function createUserWithGame() {
  const user = await server.createUser();
  return { user, game: await startGame(user) };
}

test('schedules every cleanup job', () => {
  const scheduledNames = parseCrontab(cleanupJobSchedules.join('\n')).map(item => item.task);

  assert.deepEqual(scheduledNames.sort(), Object.keys(cleanupJobHandlers).sort());
});

test('keeps an expired sign-in code while the hourly limits count it', async () => {
  const email = await requestSignInCode();

  await runJobAfter('deleteExpiredSignInCodes', 59 * MINUTE_MS);

  assert.equal(await countSignInCodes(email), 1);
});

test('deletes a sign-in code after an hour', async () => {
  const email = await requestSignInCode();

  await runJobAfter('deleteExpiredSignInCodes', HOUR_MS);

  assert.equal(await countSignInCodes(email), 0);
});

test('keeps a token that has been idle for 89 days', async () => {
  const user = await server.createUser();

  await runJobAfter('deleteIdleTokens', 89 * DAY_MS);

  assert.equal(await countTokens(user), 1);
});

test('deletes a token that has been idle for 90 days', async () => {
  const user = await server.createUser();

  await runJobAfter('deleteIdleTokens', 90 * DAY_MS);

  assert.equal(await countTokens(user), 0);
});

test('deletes a highlight that has been pending for 2 days', async () => {
  const { user, game } = await createUserWithGame();
  const highlight = await createPendingHighlight(user, game);

  await runJobAfter('deleteAbandonedUploads', 2 * DAY_MS);

  assert.equal((await getHighlight(user, highlight)).code, 'not_found');
});

test('keeps a pending highlight whose upload URL was requested again a day ago', async () => {
  const { user, game } = await createUserWithGame();
  const highlight = await createPendingHighlight(user, game);
  server.clock.advanceTime(DAY_MS);
  await createPendingHighlight(user, game, { id: highlight.id });

  await runJobAfter('deleteAbandonedUploads', DAY_MS);

  assert.equal((await getHighlight(user, highlight)).uploadState, 'pending');
});

test('keeps an uploaded highlight', async () => {
  const { user, game } = await createUserWithGame();
  const highlight = await createHighlight(user, game);

  await runJobAfter('deleteAbandonedUploads', 30 * DAY_MS);

  assert.equal((await getHighlight(user, highlight)).uploadState, 'uploaded');
});

test('keeps a temporary file that was written 23 hours ago', async () => {
  const filePath = await createTemporaryFile();

  await runJobAfter('deleteStaleTemporaryFiles', 23 * HOUR_MS);

  assert.equal(existsSync(filePath), true);
});

test('deletes a temporary file after a day', async () => {
  const filePath = await createTemporaryFile();

  await runJobAfter('deleteStaleTemporaryFiles', DAY_MS);

  assert.equal(existsSync(filePath), false);
});

test('keeps an unreferenced image for 89 days', async () => {
  const { image } = await createUserWithImage();

  await runJobAfter('deleteUnreferencedImages', 89 * DAY_MS);

  assert.deepEqual(await listFileNames(server, image), ['image.jpg']);
});

test('deletes an unreferenced image after 90 days', async () => {
  const { image } = await createUserWithImage();

  await runJobAfter('deleteUnreferencedImages', 90 * DAY_MS);

  assert.deepEqual(await listFileNames(server, image), []);
});

const referenceImageByTableName = {
  messages: async (user, image) => createMessage(user, (await createSquad(user)).chatChannelId, { imageId: image.id }),
  squads: async (user, image) => user.patch(`/squads/${(await createSquad(user)).id}`, { photoImageId: image.id }),
  users: (user, image) => user.patch('/me', { avatarImageId: image.id }),
};

for (const [tableName, referenceImage] of Object.entries(referenceImageByTableName)) {
  test(`keeps an image that ${tableName} references`, async () => {
    const { user, image } = await createUserWithImage();
    await referenceImage(user, image);

    await runJobAfter('deleteUnreferencedImages', 90 * DAY_MS);

    assert.deepEqual(await listFileNames(server, image), ['image.jpg']);
  });
}

test('has a case for every foreign key to images', async () => {
  const rows = await database.queryRows(
    sql`SELECT conrelid::regclass::text AS "tableName" FROM pg_constraint WHERE confrelid = 'images'::regclass`,
  );

  assert.deepEqual(rows.map(row => row.tableName).sort(), Object.keys(referenceImageByTableName));
});

test('keeps a notification for 90 days', async () => {
  const user = await server.createUser();
  await notifyUser(server, user, { kind: 'friend_request' });

  await runJobAfter('deleteOldNotifications', 90 * DAY_MS - 1);

  assert.equal(await countNotifications(user), 1);
});

test('deletes a notification after 90 days', async () => {
  const user = await server.createUser();
  await notifyUser(server, user, { kind: 'friend_request' });

  await runJobAfter('deleteOldNotifications', 90 * DAY_MS);

  assert.equal(await countNotifications(user), 0);
});
