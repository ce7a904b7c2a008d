import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildApp } from '../../src/app.ts';
import { generateHandle, startTestServer } from '../support/testServer.ts';

const { dependencies } = await startTestServer();
const app = await buildApp({
  ...dependencies,
  config: { ...dependencies.config, TRUSTED_PROXIES: ['192.0.2.0/24'] },
  signInRateLimits: { maxHourlyCodesPerEmail: 1, maxHourlyCodesPerIpAddress: 1 },
});
after(() => app.close());

async function requestCode({ peerAddress, forwardedFor }) {
  const response = await app.inject({
    method: 'POST',
    url: '/auth/start',
    body: { email: `${generateHandle()}@example.com` },
    remoteAddress: peerAddress,
    headers: { 'x-forwarded-for': forwardedFor },
  });
  return response.statusCode;
}

test('limits each client of a trusted proxy separately', async () => {
  await requestCode({ peerAddress: '192.0.2.1', forwardedFor: '203.0.113.1' });

  assert.equal(await requestCode({ peerAddress: '192.0.2.1', forwardedFor: '203.0.113.2' }), 204);
});

test('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
  await requestCode({ peerAddress: '198.51.100.1', forwardedFor: '203.0.113.3' });

  assert.equal(await requestCode({ peerAddress: '198.51.100.1', forwardedFor: '203.0.113.4' }), 429);
});
