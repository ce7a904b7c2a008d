import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { HOUR_MS } from '../../src/lib/clock.ts';
import { createLogger } from '../../src/lib/logger.ts';
import { createGooglePlayVerifier } from '../../src/stores/googlePlay/verifier.ts';
import { buildSubscription, startGooglePlayMock } from '../support/googlePlay.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer({ logger: createLogger('silent') });
const googlePlay = await startGooglePlayMock(server.clock);

function installVerifier({ acceptsTestPurchases }) {
  googlePlay.accessTokens.clear();
  server.dependencies.purchaseVerifiers.google_play = createGooglePlayVerifier({
    apiUrl: googlePlay.apiUrl,
    serviceAccount: googlePlay.serviceAccount,
    applicationId: 'app.runback',
    clock: server.clock,
    acceptsTestPurchases,
  });
}

beforeEach(() => installVerifier({ acceptsTestPurchases: false }));

/** Creates a user, and their subscription in the store. */
async function createPurchase(fields = {}) {
  const user = await server.createUser();
  const token = randomUUID();
  const subscription = buildSubscription({ buyerId: user.id, ...fields });
  googlePlay.subscriptionsByToken.set(token, subscription);
  return { user, token, subscription };
}

function sendProof({ user, token }) {
  return user.post('/purchases', { store: 'google_play', proof: token });
}

for (const state of ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED']) {
  test(`grants Pro until the expiryTime in state ${state}`, async () => {
    const { body } = await sendProof(await createPurchase({ state }));

    assert.deepEqual([body.isPro, body.proExpiresAt], [true, '2027-02-01T00:00:00.000Z']);
  });
}

for (const state of ['ON_HOLD', 'PAUSED', 'EXPIRED']) {
  test(`ends Pro when the subscription enters state ${state}`, async () => {
    const purchase = await createPurchase();
    await sendProof(purchase);
    purchase.subscription.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    server.clock.advanceTime(HOUR_MS);

    const { body } = await sendProof(purchase);

    assert.deepEqual([body.isPro, body.proExpiresAt], [false, '2027-01-08T19:00:00.000Z']);
  });
}

test('grants Pro again when a subscription recovers from account hold', async () => {
  const purchase = await createPurchase({ state: 'ON_HOLD' });
  await sendProof(purchase);
  purchase.subscription.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';
  server.clock.advanceTime(HOUR_MS);

  const { body } = await sendProof(purchase);

  assert.equal(body.isPro, true);
});

for (const [description, fields] of [
  ['a purchase whose payment is pending', { state: 'PENDING', startTime: undefined }],
  ['a pending purchase that was canceled', { state: 'PENDING_PURCHASE_CANCELED' }],
  ['a purchase of another product', { productId: 'coins' }],
  ['a test purchase', { testPurchase: {} }],
  ['a purchase whose account id is not a user id', { buyerId: 'account-7' }],
]) {
  test(`rejects ${description}`, async () => {
    const { status, body } = await sendProof(await createPurchase(fields));

    assert.deepEqual([status, body.code], [400, 'invalid_purchase']);
  });
}

test('accepts a test purchase when test purchases are accepted', async () => {
  installVerifier({ acceptsTestPurchases: true });

  const { body } = await sendProof(await createPurchase({ testPurchase: {} }));

  assert.equal(body.isPro, true);
});

for (const storeStatus of [400, 404, 410]) {
  test(`rejects a token that Google answers with ${storeStatus}`, async () => {
    googlePlay.failNextRequest('get', reply => reply.code(storeStatus).send());

    const { status, body } = await sendProof(await createPurchase());

    assert.deepEqual([status, body.code], [400, 'invalid_purchase']);
  });
}

test('treats URL syntax in a proof as part of the token', async () => {
  const { user, token } = await createPurchase();

  const { body } = await sendProof({ user, token: `${token}?copy=2` });

  assert.equal(body.code, 'invalid_purchase');
});

test('rejects the token of another user', async () => {
  const { token } = await createPurchase();

  const { status, body } = await sendProof({ user: await server.createUser(), token });

  assert.deepEqual([status, body.code], [409, 'purchase_in_use']);
});

test('ends the purchase that linkedPurchaseToken names', async () => {
  const oldPurchase = await createPurchase();
  await sendProof(oldPurchase);

  await sendProof(await createPurchase({ linkedPurchaseToken: oldPurchase.token, startTime: '2027-01-07T00:00:00Z' }));

  const { body } = await oldPurchase.user.get('/me');
  assert.deepEqual([body.isPro, body.proExpiresAt], [false, '2027-01-07T00:00:00.000Z']);
});

test('grants no Pro for a replaced token that arrives after its replacement', async () => {
  const oldPurchase = await createPurchase();
  await sendProof(await createPurchase({ linkedPurchaseToken: oldPurchase.token, startTime: '2027-01-07T00:00:00Z' }));

  const { body } = await sendProof(oldPurchase);

  assert.equal(body.isPro, false);
});

test('acknowledges a purchase that it granted', async () => {
  const purchase = await createPurchase();

  await sendProof(purchase);

  assert.equal(purchase.subscription.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

test('does not acknowledge a purchase that it refused', async () => {
  const { token, subscription } = await createPurchase();

  await sendProof({ user: await server.createUser(), token });

  assert.equal(subscription.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_PENDING');
});

test('accepts a token that it has already acknowledged', async () => {
  const purchase = await createPurchase();
  await sendProof(purchase);

  const { status } = await sendProof(purchase);

  assert.equal(status, 200);
});

test('acknowledges on the next request after an acknowledgement fails', async () => {
  const purchase = await createPurchase();
  googlePlay.failNextRequest('acknowledge', reply => reply.code(500).send());
  await sendProof(purchase);

  await sendProof(purchase);

  assert.equal(purchase.subscription.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

for (const [description, operation, sendFailure] of [
  ['refuses the service account key', 'token', reply => reply.code(400).send({ error: 'invalid_grant' })],
  ['denies the service account access', 'get', reply => reply.code(403).send()],
  ['has a server error', 'get', reply => reply.code(500).send()],
  ['answers with an HTML page', 'get', reply => reply.type('text/html').send('<h1>Maintenance</h1>')],
  ['drops the connection', 'get', reply => reply.raw.destroy()],
  ['never answers', 'get', reply => reply.hijack()],
  ['fails the acknowledgement', 'acknowledge', reply => reply.code(500).send()],
]) {
  test(`answers store_unavailable when Google ${description}`, async () => {
    googlePlay.failNextRequest(operation, sendFailure);

    const { status, body } = await sendProof(await createPurchase());

    assert.deepEqual([status, body.code], [503, 'store_unavailable']);
  });
}

test('uses one access token for several proofs', async () => {
  await sendProof(await createPurchase());

  await sendProof(await createPurchase());

  assert.equal(googlePlay.accessTokens.size, 1);
});

test('requests a new access token after an hour', async () => {
  await sendProof(await createPurchase());
  server.clock.advanceTime(HOUR_MS);

  await sendProof(await createPurchase());

  assert.equal(googlePlay.accessTokens.size, 2);
});

test('replaces an access token that Google has refused', async () => {
  const purchase = await createPurchase();
  await sendProof(purchase);
  googlePlay.accessTokens.clear();
  await sendProof(purchase);

  const { status } = await sendProof(purchase);

  assert.equal(status, 200);
});
