import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAppStoreVerifier } from '../../src/stores/appStore/verifier.ts';
import { createCertificate, createChain, signNotification, signTransaction } from '../support/appStore.ts';
import { getProExpiry } from '../support/purchases.ts';
import { startTestServer } from '../support/testServer.ts';

const root = createCertificate({ name: 'Test Root' });
const chain = createChain(root);
const untrustedChain = createChain(createCertificate({ name: 'Test Root' }));
const options = { applicationId: 'app.runback', acceptsTestPurchases: false, rootCertificate: root.certificate };
const server = await startTestServer({ purchaseVerifiers: { app_store: createAppStoreVerifier(options) } });

const REFUND = { revocationDate: Date.parse('2027-01-05'), signedDate: Date.parse('2027-01-06') };
const RENEWAL = { purchaseDate: Date.parse('2027-02-01'), expiresDate: Date.parse('2027-03-01') };

function signUserTransaction(user, fields = {}, signingChain = chain) {
  return signTransaction(signingChain, { originalTransactionId: '1000', appAccountToken: user.id, ...fields });
}

async function sendProof(user) {
  return user.post('/purchases', { store: 'app_store', proof: await signUserTransaction(user) });
}

async function createSubscriber() {
  const user = await server.createUser();
  await sendProof(user);
  return user;
}

async function sendNotification(notificationType, signedTransaction?, signingChain = chain) {
  const signedPayload = await signNotification(signingChain, notificationType, signedTransaction);
  return server.anonymous.post('/purchases/app-store-notifications', { signedPayload });
}

test('extends Pro on a renewal', async () => {
  const user = await createSubscriber();

  await sendNotification('DID_RENEW', await signUserTransaction(user, RENEWAL));

  assert.equal(await getProExpiry(user), '2027-03-01T00:00:00.000Z');
});

test('ends Pro on a refund', async () => {
  const user = await createSubscriber();

  await sendNotification('REFUND', await signUserTransaction(user, REFUND));

  assert.equal(await getProExpiry(user), '2027-01-05T00:00:00.000Z');
});

test('ignores a refund that arrives after its reversal', async () => {
  const user = await createSubscriber();
  await sendNotification('REFUND_REVERSED', await signUserTransaction(user, { signedDate: Date.parse('2027-01-07') }));

  await sendNotification('REFUND', await signUserTransaction(user, REFUND));

  assert.equal(await getProExpiry(user), '2027-02-01T00:00:00.000Z');
});

test('grants no Pro for a proof whose refund arrived first', async () => {
  const user = await server.createUser();
  await sendNotification('REFUND', await signUserTransaction(user, REFUND));

  const { body } = await sendProof(user);

  assert.equal(body.isPro, false);
});

test('accepts a notification without a transaction', async () => {
  assert.equal((await sendNotification('TEST')).status, 204);
});

test('rejects a notification that the App Store did not sign', async () => {
  const { body } = await sendNotification('TEST', undefined, untrustedChain);

  assert.equal(body.code, 'invalid_purchase');
});

test('keeps Pro when the App Store did not sign the transaction of a refund', async () => {
  const user = await createSubscriber();

  await sendNotification('REFUND', await signUserTransaction(user, REFUND, untrustedChain));

  assert.equal(await getProExpiry(user), '2027-02-01T00:00:00.000Z');
});

test('rejects a notification for another app', async () => {
  const { body } = await sendNotification('DID_RENEW', await signTransaction(chain, { bundleId: 'com.example' }));

  assert.deepEqual(body.fieldErrors, { proof: 'bundleId is com.example, expected app.runback' });
});
