import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startProductionServer } from '../support/productionServer.ts';

const server = await startProductionServer();
const { databaseProxy } = server;
const user = await server.signIn();

async function runDuringOutage(callback) {
  databaseProxy.stopForwarding();
  const result = await callback();
  await databaseProxy.resumeForwarding();
  return result;
}

for (const [description, sendRequest] of [
  ['the health check', () => server.anonymous.get('/health')],
  ['a signed-in request', () => user.get('/me')],
  ['a request that opens a transaction', () => server.anonymous.post('/auth/start', { email: 'ana@example.com' })],
]) {
  test(`answers ${description} with 503 while the database is down`, async () => {
    const { status, body } = await runDuringOutage(sendRequest);

    assert.deepEqual([status, body.code], [503, 'service_unavailable']);
  });
}

test('serves requests again after an outage', async () => {
  await runDuringOutage(() => user.get('/me'));

  const { status } = await user.get('/me');

  assert.equal(status, 200);
});

test('runs jobs again after an outage that began during a job', async () => {
  server.mailEvents.once('ben@example.com', () => databaseProxy.stopForwarding());
  await server.anonymous.post('/auth/start', { email: 'ben@example.com' });
  await server.waitForLogEntry(entry => entry.msg.startsWith('a background statement failed'));
  await databaseProxy.resumeForwarding();

  const { code } = await server.signIn();

  assert.match(code, /^\d{6}$/);
});
