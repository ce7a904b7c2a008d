import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startSmtpInbox } from '../../dev/smtpInbox.ts';
import { startWorker } from '../../src/jobs/worker.ts';
import { MINUTE_MS } from '../../src/lib/clock.ts';
import { createLogger } from '../../src/lib/logger.ts';
import { createSmtpMailer } from '../../src/lib/mailer.ts';
import { sendFriendRequest } from '../support/friends.ts';
import { generateHandle, startTestServer } from '../support/testServer.ts';

const server = await startTestServer({ logger: createLogger('silent') });
const inbox = await startSmtpInbox();
after(() => inbox.close());

/** Points the mailer at a TCP server that passes each connection to `handleConnection`. */
async function startFaultySmtpServer(context, handleConnection?) {
  const listener = createServer(handleConnection);
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  context.after(() => listener.close());
  server.dependencies.mailer = createSmtpMailer(`smtp://127.0.0.1:${listener.address().port}`, 'a@runback.test');
  return listener;
}

/** Points the mailer at the inbox, and runs the failed jobs without waiting for their backoff. */
async function restoreSmtpServer() {
  server.dependencies.mailer = createSmtpMailer(inbox.smtpUrl, 'a@runback.test');
  await server.dependencies.database.executeStatement(
    sql`SELECT FROM graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())`,
  );
  await server.runPendingJobs();
}

async function requestCode() {
  const email = `${generateHandle()}@example.com`;
  const { status } = await server.anonymous.post('/auth/start', { email });
  return { email, status };
}

function listReceivedCodes(email) {
  return inbox.mails.filter(mail => mail.to === email).map(mail => mail.subject.slice(0, 6));
}

for (const [description, handleConnection] of [
  ['resets the connection', socket => socket.resetAndDestroy()],
  ['answers 421', socket => socket.resume().end('421 Service not available\r\n')],
]) {
  test(`delivers one code after an outage in which the SMTP server ${description}`, async context => {
    await startFaultySmtpServer(context, handleConnection);
    const { email } = await requestCode();
    await server.runPendingJobs();

    await restoreSmtpServer();

    assert.equal(listReceivedCodes(email).length, 1);
  });
}

test('accepts a code that was requested while the SMTP server was down', async context => {
  (await startFaultySmtpServer(context)).close();
  const { email } = await requestCode();
  await server.runPendingJobs();
  await restoreSmtpServer();

  const { status } = await server.anonymous.post('/auth/verify', { email, code: listReceivedCodes(email)[0] });

  assert.equal(status, 200);
});

test('sends no code that expired while the SMTP server was down', async context => {
  (await startFaultySmtpServer(context)).close();
  const { email } = await requestCode();
  await server.runPendingJobs();
  server.clock.advanceTime(11 * MINUTE_MS);

  await restoreSmtpServer();

  assert.deepEqual(listReceivedCodes(email), []);
});

test('answers a sign-in request while an earlier mail waits for the SMTP greeting', async context => {
  const smtpServer = await startFaultySmtpServer(context);
  await requestCode();
  const pendingJobs = server.runPendingJobs();
  const [socket] = await once(smtpServer, 'connection');
  context.after(() => {
    socket.destroy();
    return pendingJobs;
  });

  const { status } = await requestCode();

  assert.deepEqual({ status, smtpState: socket.readyState }, { status: 204, smtpState: 'open' });
});

test('sends a push before the first of 20 stalled mails has timed out', async context => {
  const [sender, recipient] = await Promise.all([server.createUser(), server.createUser()]);
  const sockets = [];
  const smtpServer = await startFaultySmtpServer(context, socket => sockets.push(socket.resume()));
  const pushSent = new Promise(resolve => context.mock.method(server.dependencies.pushSender, 'sendPush', resolve));
  await Promise.all(Array.from({ length: 20 }, requestCode));
  const [worker] = await Promise.all([startWorker(server.dependencies), once(smtpServer, 'connection')]);
  context.after(() => {
    sockets.forEach(socket => socket.destroy());
    return worker.stop();
  });

  await sendFriendRequest(sender, recipient);

  await pushSent;
  assert.equal(sockets[0].readyState, 'open');
});
