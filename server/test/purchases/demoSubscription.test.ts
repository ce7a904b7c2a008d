import assert from 'node:assert/strict';
import { test } from 'node:test';
import { renewDemoSubscription } from '../../dev/demo/subscriptions.ts';
import { subscribeToPro } from '../support/purchases.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test("renews the Pro test login's expired subscription for three weeks", async () => {
  const maya = await server.createUser({ handle: 'maya' });
  await subscribeToPro(maya, { expiresAt: '2027-01-02T00:00:00.000Z' });

  await renewDemoSubscription(server.dependencies);

  const { body } = await maya.get('/me');
  assert.equal(body.proExpiresAt, '2027-01-29T18:00:00.000Z');
});
