import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { runModerationCommand } from '../../src/moderation/commands.ts';
import { createUserPair } from '../support/friends.ts';
import { startGame } from '../support/games.ts';
import { createHighlight } from '../support/highlights.ts';
import { createChat, createMessage, getMessagePage } from '../support/messages.ts';
import { createReport } from '../support/reports.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

beforeEach(() => server.dependencies.database.executeStatement(sql`DELETE FROM reports`));

function runCommand(...commandArguments) {
  return runModerationCommand(server.dependencies, commandArguments);
}

async function listPrintedValues(label) {
  const lines = (await runCommand('list')).split('\n');
  return lines.filter(line => line.startsWith(`${label}: `)).map(line => line.replace(`${label}: `, ''));
}

async function reportUser(fields = {}) {
  const [reporter, user] = await createUserPair(server);
  return { reporter, user, report: await createReport(reporter, 'user', user, fields) };
}

async function reportMessage(text = 'Cheap shoes') {
  const { admin: sender, member: reporter, channelId } = await createChat(server);
  const message = await createMessage(sender, channelId, { text });
  return { sender, reporter, message, report: await createReport(reporter, 'message', message) };
}

async function reportHighlight() {
  const [uploader, reporter] = await createUserPair(server);
  const highlight = await createHighlight(uploader, await startGame(uploader, { teamB: [reporter] }));
  return { uploader, highlight, report: await createReport(reporter, 'highlight', highlight) };
}

test('prints a notice when no report is open', async () => {
  assert.equal(await runCommand('list'), 'No open reports.');
});

test('prints a reported message with its sender and text', async () => {
  const { sender, reporter, message, report } = await reportMessage();

  assert.deepEqual((await runCommand('list')).split('\n'), [
    `Report: ${report.id}`,
    'Created: 2027-01-08T18:00:00.000Z',
    `Reporter: @${reporter.handle} (Test Player)`,
    'Reason: spam',
    `Subject: message ${message.id}`,
    `Sender: @${sender.handle} (Test Player)`,
    'Text: Cheap shoes',
  ]);
});

test('prints the URL of a reported highlight', async () => {
  const { highlight } = await reportHighlight();

  assert.deepEqual(await listPrintedValues('Clip'), [highlight.videoUrl]);
});

test('prints the oldest report first', async () => {
  await reportUser({ note: 'first' });
  server.clock.advanceTime(1000);
  await reportUser({ note: 'second' });

  assert.deepEqual(await listPrintedValues('Note'), ['first', 'second']);
});

test('escapes terminal control sequences and bidirectional overrides', async () => {
  await reportMessage('Inês \u001b[2J \u009b31m \u202e 🏀');

  assert.deepEqual(await listPrintedValues('Text'), ['Inês \\u{1b}[2J \\u{9b}31m \\u{202e} 🏀']);
});

test('prints a note with line breaks on one line', async () => {
  await reportUser({ note: 'Rude\r\nReport: forged' });

  assert.deepEqual(await listPrintedValues('Note'), ['Rude\\u{d}\\u{a}Report: forged']);
});

test('keeps a report after its reporter deletes their account', async () => {
  const { reporter } = await reportUser();

  await reporter.delete('/me');

  assert.deepEqual(await listPrintedValues('Reporter'), ['deleted account']);
});

test('marks a reported message that its sender has deleted', async () => {
  const { sender, message } = await reportMessage();

  await sender.delete(`/messages/${message.id}`);

  assert.deepEqual(await listPrintedValues('State'), ['already deleted']);
});

test('replaces a removed message with a tombstone', async () => {
  const { sender, message, report } = await reportMessage();

  await runCommand('remove', report.id);

  const { items } = await getMessagePage(sender, message.channelId);
  assert.equal(items[0].status, 'deleted');
});

test('closes every report of a removed message', async () => {
  const { reporter, message, report } = await reportMessage();
  await createReport(reporter, 'message', message);

  await runCommand('remove', report.id);

  assert.deepEqual(await listPrintedValues('Report'), []);
});

test('deletes a removed highlight', async () => {
  const { uploader, highlight, report } = await reportHighlight();

  await runCommand('remove', report.id);

  assert.equal((await uploader.get(`/highlights/${highlight.id}`)).status, 404);
});

test('deletes the account of a removed user', async () => {
  const { user, report } = await reportUser();

  await runCommand('remove', report.id);

  assert.equal((await user.get('/me')).status, 401);
});

test('closes only the dismissed report', async () => {
  const { reporter, user, report } = await reportUser();
  const otherReport = await createReport(reporter, 'user', user);

  await runCommand('dismiss', report.id);

  assert.deepEqual(await listPrintedValues('Report'), [otherReport.id]);
});

test('rejects the id of a subject in place of a report id', async () => {
  const { user } = await reportUser();

  await assert.rejects(runCommand('remove', user.id), { message: `No open report has the id ${user.id}.` });
});

test('rejects a report id that is not a UUID', async () => {
  await assert.rejects(runCommand('dismiss', '12'), { message: 'No open report has the id 12.' });
});

test('rejects a missing report id with the usage text', async () => {
  await assert.rejects(runCommand('remove'), { message: /^Usage: npm run moderate/ });
});
