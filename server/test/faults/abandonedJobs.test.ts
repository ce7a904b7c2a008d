import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { parseCrontab } from 'graphile-worker';
import sql from 'sql-template-tag';
import { abandonedJobSchedule } from '../../src/jobs/abandonedJobs.ts';
import { MINUTE_MS } from '../../src/lib/clock.ts';
import { generateHandle, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Leaves a sign-in mail locked by a worker that makes no progress until the test ends. Returns its recipient. */
async function abandonMailJob(context) {
  const email = `${generateHandle()}@example.com`;
  const jobEvents = new EventEmitter();
  const stallMail = () => new Promise(resolve => jobEvents.emit('start', resolve));
  context.mock.method(server.dependencies.mailer, 'sendMail', stallMail, { times: 1 });
  // PostgreSQL sets the time of the lock.
  server.clock.setTime(new Date());
  await server.anonymous.post('/auth/start', { email });
  const stalledWorker = server.runPendingJobs();
  const [completeJob] = await once(jobEvents, 'start');
  context.after(() => {
    completeJob();
    return stalledWorker;
  });
  return email;
}

async function runScheduledUnlock() {
  const [{ task }] = parseCrontab(abandonedJobSchedule);
  await server.dependencies.database.executeStatement(sql`SELECT FROM graphile_worker.add_job(${task})`);
  await server.runPendingJobs();
}

for (const [description, minuteCount, mailCount] of [
  ['runs a job again that has been locked for 6 minutes', 6, 1],
  ['leaves a job locked that started 4 minutes ago', 4, 0],
]) {
  test(description, async context => {
    const email = await abandonMailJob(context);
    server.clock.advanceTime(minuteCount * MINUTE_MS);

    await runScheduledUnlock();

    assert.equal(server.mails.filter(mail => mail.to === email).length, mailCount);
  });
}
