import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { blockUser, createUserPair } from '../support/friends.ts';
import { startGame } from '../support/games.ts';
import { createHighlight } from '../support/highlights.ts';
import { createChat, createMessage } from '../support/messages.ts';
import { createReport, postReport } from '../support/reports.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('stores a report of a user with its reason and note', async () => {
  const [reporter, user] = await createUserPair(server);
  const id = randomUUID();

  const report = await createReport(reporter, 'user', user, { id, reason: 'impersonation', note: ' Not Sam ' });

  assert.deepEqual(report, {
    id,
    subjectType: 'user',
    subjectId: user.id,
    reason: 'impersonation',
    note: 'Not Sam',
    createdAt: START_TIME,
  });
});

test('answers a retry with the stored report', async () => {
  const [reporter, user] = await createUserPair(server);
  const report = await createReport(reporter, 'user', user);
  server.clock.advanceTime(1000);

  assert.deepEqual(await createReport(reporter, 'user', user, { id: report.id }), report);
});

test("rejects the id of another user's report", async () => {
  const [reporter, user] = await createUserPair(server);
  const report = await createReport(reporter, 'user', user);

  const response = await postReport(user, 'user', reporter, { id: report.id });

  assert.equal(response.body.code, 'id_in_use');
});

test('rejects a report of the signed-in user', async () => {
  const user = await server.createUser();

  const response = await postReport(user, 'user', user);

  assert.deepEqual(response.body.fieldErrors, { subjectId: 'belongs to the signed-in user' });
});

test('answers a report of an unknown user with 404', async () => {
  const response = await postReport(await server.createUser(), 'user', { id: randomUUID() });

  assert.equal(response.status, 404);
});

test('accepts a note of 500 characters', async () => {
  const [reporter, user] = await createUserPair(server);

  const response = await postReport(reporter, 'user', user, { note: 'a'.repeat(500) });

  assert.equal(response.status, 201);
});

test('rejects a note of 501 characters', async () => {
  const [reporter, user] = await createUserPair(server);

  const response = await postReport(reporter, 'user', user, { note: 'a'.repeat(501) });

  assert.deepEqual(Object.keys(response.body.fieldErrors), ['note']);
});

test('accepts a report of a message whose sender the reporter has blocked', async () => {
  const { admin, member, channelId } = await createChat(server);
  const message = await createMessage(admin, channelId);
  await blockUser(member, admin);

  const response = await postReport(member, 'message', message);

  assert.equal(response.status, 201);
});

test('answers a report of a deleted message with 404', async () => {
  const { admin, member, channelId } = await createChat(server);
  const message = await createMessage(admin, channelId);
  await admin.delete(`/messages/${message.id}`);

  const response = await postReport(member, 'message', message);

  assert.equal(response.status, 404);
});

test('accepts a report of a highlight from a player of its game', async () => {
  const [uploader, reporter] = await createUserPair(server);
  const highlight = await createHighlight(uploader, await startGame(uploader, { teamB: [reporter] }));

  const response = await postReport(reporter, 'highlight', highlight);

  assert.equal(response.status, 201);
});

test('answers a report of a highlight that the reporter may not see with 404', async () => {
  const [uploader, reporter] = await createUserPair(server);
  const highlight = await createHighlight(uploader, await startGame(uploader));

  const response = await postReport(reporter, 'highlight', highlight);

  assert.equal(response.status, 404);
});
