import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../src/catalog/limits.ts';
import { HOUR_MS } from '../../src/lib/clock.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer({ signInRateLimits: LIMITS.signIn });

async function countAcceptedRequests(emails, remoteAddress) {
  const responses = await Promise.all(
    emails.map(email => server.app.inject({ method: 'POST', url: '/auth/start', body: { email }, remoteAddress })),
  );
  return responses.filter(response => response.statusCode === 204).length;
}

test('issues at most 10 codes an hour to one email', async () => {
  const emails = Array(12).fill('limited@example.com');

  assert.equal(await countAcceptedRequests(emails, '127.0.0.2'), 10);
});

test('issues at most 200 codes an hour to one IP address', async () => {
  const emails = Array.from({ length: 202 }, (_, index) => `player${index}@example.com`);

  assert.equal(await countAcceptedRequests(emails, '127.0.0.3'), 200);
});

test('counts the addresses of one IPv6 /64 network together', async () => {
  const emails = Array.from({ length: 200 }, (_, index) => `network${index}@example.com`);
  await countAcceptedRequests(emails, '2001:db8::1');

  assert.equal(await countAcceptedRequests(['network@example.com'], '2001:db8::2'), 0);
});

test('issues codes again after an hour', async () => {
  await countAcceptedRequests(Array(10).fill('later@example.com'), '127.0.0.4');

  server.clock.advanceTime(HOUR_MS);

  assert.equal(await countAcceptedRequests(['later@example.com'], '127.0.0.4'), 1);
});
