import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startSmtpInbox } from '../../dev/smtpInbox.ts';
import { createDatabase } from '../../src/lib/database.ts';
import { createLogger } from '../../src/lib/logger.ts';
import { startProductionServer } from '../support/productionServer.ts';

/** The inbox accepts a mail only after this has resolved, so the mail's job completes during the shutdown. */
async function startShutdown() {
  server.sendSignal('SIGTERM');
  await server.waitForLogEntry(entry => entry.msg === 'server stopping');
}

const inbox = await startSmtpInbox(startShutdown);
const server = await startProductionServer({ SMTP_URL: inbox.smtpUrl });
const database = createDatabase(server.databaseProxy.databaseUrl, createLogger('silent'));
after(() => Promise.all([inbox.close(), database.close()]));

test('leaves no job for a mail that was sent during the shutdown', async () => {
  await server.anonymous.post('/auth/start', { email: 'ana@example.com' });
  await server.waitForExit();

  const jobs = await database.queryRows(
    sql`SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'sendSignInCode'`,
  );

  assert.deepEqual({ mailCount: inbox.mails.length, jobs }, { mailCount: 1, jobs: [] });
});
