import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAppStoreVerifier } from '../../src/stores/appStore/verifier.ts';
import { createCertificate, createChain, signTransaction } from '../support/appStore.ts';
import { startTestServer } from '../support/testServer.ts';

const root = createCertificate({ name: 'Test Root' });
const chain = createChain(root);
const options = { applicationId: 'app.runback', acceptsTestPurchases: false, rootCertificate: root.certificate };
const verifier = createAppStoreVerifier(options);
const server = await startTestServer({ purchaseVerifiers: { app_store: verifier } });

const UNTRUSTED = 'x5c does not chain to the configured root certificate';
const NOT_APP_STORE = 'x5c is not an App Store signing chain';
const OUT_OF_DATE = 'a certificate of the chain was not valid at signedDate';
const MALFORMED = 'expected a subscription payload with a valid ES256 signature';

function assertRejected(proof, reason) {
  return assert.rejects(verifier.verifyProof(proof), { code: 'invalid_purchase', fieldErrors: { proof: reason } });
}

async function sendTransaction(user, fields = {}) {
  const proof = await signTransaction(chain, { originalTransactionId: '1000', appAccountToken: user.id, ...fields });
  return user.post('/purchases', { store: 'app_store', proof });
}

test('grants Pro until the expiresDate of a signed transaction', async () => {
  const { body } = await sendTransaction(await server.createUser());

  assert.deepEqual([body.isPro, body.proExpiresAt], [true, '2027-02-01T00:00:00.000Z']);
});

test('grants no Pro for an expired transaction', async () => {
  const { body } = await sendTransaction(await server.createUser(), { expiresDate: Date.parse('2027-01-08') });

  assert.deepEqual([body.isPro, body.proExpiresAt], [false, '2027-01-08T00:00:00.000Z']);
});

test('ends Pro at the revocationDate', async () => {
  const user = await server.createUser();
  await sendTransaction(user);

  const { body } = await sendTransaction(user, {
    revocationDate: Date.parse('2027-01-05'),
    signedDate: Date.parse('2027-01-06'),
  });

  assert.deepEqual([body.isPro, body.proExpiresAt], [false, '2027-01-05T00:00:00.000Z']);
});

test('restores Pro when Apple reverses a refund', async () => {
  const user = await server.createUser();
  await sendTransaction(user, { revocationDate: Date.parse('2027-01-05'), signedDate: Date.parse('2027-01-06') });

  const { body } = await sendTransaction(user, { signedDate: Date.parse('2027-01-07') });

  assert.equal(body.isPro, true);
});

test('rejects a transaction whose appAccountToken names another user', async () => {
  const [buyer, user] = await Promise.all([server.createUser(), server.createUser()]);

  const { status, body } = await sendTransaction(user, { appAccountToken: buyer.id.toUpperCase() });

  assert.deepEqual([status, body.code], [409, 'purchase_in_use']);
});

test('gives a transaction without appAccountToken to the first user who sends it', async () => {
  const [firstUser, secondUser] = await Promise.all([server.createUser(), server.createUser()]);
  const firstResponse = await sendTransaction(firstUser, { appAccountToken: undefined });

  const secondResponse = await sendTransaction(secondUser, { appAccountToken: undefined });

  assert.deepEqual([firstResponse.body.isPro, secondResponse.body.code], [true, 'purchase_in_use']);
});

test('grants Pro when an Apple Account subscribes again for a different user', async () => {
  const [firstUser, secondUser] = await Promise.all([server.createUser(), server.createUser()]);
  await sendTransaction(firstUser, { purchaseDate: Date.parse('2026-10-01'), expiresDate: Date.parse('2026-11-01') });

  const { body } = await sendTransaction(secondUser);

  assert.equal(body.isPro, true);
});

test('accepts a transaction that was signed before its certificate expired', async () => {
  const proof = await signTransaction(createChain(root, { leaf: { validTo: '2026-01-03' } }), {
    signedDate: Date.parse('2026-01-02'),
  });

  const purchase = await verifier.verifyProof(proof);

  assert.deepEqual(purchase.expiresAt, new Date('2027-02-01'));
});

test('accepts a Sandbox transaction when test purchases are accepted', async () => {
  const proof = await signTransaction(chain, { environment: 'Sandbox' });

  const purchase = await createAppStoreVerifier({ ...options, acceptsTestPurchases: true }).verifyProof(proof);

  assert.deepEqual(purchase.expiresAt, new Date('2027-02-01'));
});

for (const [description, fields, reason] of [
  ['of another app', { bundleId: 'app.other' }, 'bundleId is app.other, expected app.runback'],
  ['for another product', { productId: 'coins' }, 'productId is coins, expected app.runback.pro.monthly'],
  ['from the Sandbox', { environment: 'Sandbox' }, 'environment is Sandbox, expected Production'],
  ['without expiresDate', { expiresDate: undefined }, MALFORMED],
]) {
  test(`rejects a transaction ${description}`, async () => {
    await assertRejected(await signTransaction(chain, fields), reason);
  });
}

for (const [description, fields, reason] of [
  ['intermediate is not a certificate authority', { intermediate: { isAuthority: false } }, UNTRUSTED],
  ['leaf was signed by another key', { leaf: { issuer: createCertificate({ name: 'Test Intermediate' }) } }, UNTRUSTED],
  ['leaf is a certificate authority', { leaf: { isAuthority: true } }, NOT_APP_STORE],
  ['leaf lacks the marker extension', { leaf: { markerOids: [] } }, NOT_APP_STORE],
  ['intermediate lacks the marker extension', { intermediate: { markerOids: [] } }, NOT_APP_STORE],
  ['leaf had expired at signedDate', { leaf: { validTo: '2027-01-01' } }, OUT_OF_DATE],
  ['leaf was not yet valid at signedDate', { leaf: { validFrom: '2027-01-03' } }, OUT_OF_DATE],
  ['intermediate had expired at signedDate', { intermediate: { validTo: '2027-01-01' } }, OUT_OF_DATE],
]) {
  test(`rejects a chain whose ${description}`, async () => {
    await assertRejected(await signTransaction(createChain(root, fields)), reason);
  });
}

test('rejects a chain to another root with the same name', async () => {
  await assertRejected(await signTransaction(createChain(createCertificate({ name: 'Test Root' }))), UNTRUSTED);
});

test('rejects a chain of one certificate', async () => {
  await assertRejected(await signTransaction([root]), 'x5c has length 1, expected 3');
});

test('rejects a transaction that was changed after signing', async () => {
  const [header, , signature] = (await signTransaction(chain)).split('.');
  const [, payload] = (await signTransaction(chain, { expiresDate: Date.parse('2099-01-01') })).split('.');

  await assertRejected(`${header}.${payload}.${signature}`, MALFORMED);
});

test('rejects text that is not a JWS', async () => {
  await assertRejected('not a proof', MALFORMED);
});
