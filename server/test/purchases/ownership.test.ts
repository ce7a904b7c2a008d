import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPurchase, subscribeToPro } from '../support/purchases.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createPurchaseOfDeletedAccount() {
  const buyer = await server.createUser();
  const purchase = buildPurchase(buyer);
  await buyer.post('/purchases', purchase);
  await buyer.delete('/me');
  return purchase;
}

async function restoreOnNewAccount(purchase) {
  const user = await server.createUser();
  return user.post('/purchases', purchase);
}

test('rejects a purchase that another account holds', async () => {
  const [buyer, user] = await Promise.all([server.createUser(), server.createUser()]);
  await subscribeToPro(buyer, { purchaseId: 'shared' });

  const { status, body } = await subscribeToPro(user, { purchaseId: 'shared' });

  assert.deepEqual([status, body.code], [409, 'purchase_in_use']);
});

test("rejects another account's proof before its buyer has sent it", async () => {
  const purchase = buildPurchase(await server.createUser());

  const { status, body } = await restoreOnNewAccount(purchase);

  assert.deepEqual([status, body.code], [409, 'purchase_in_use']);
});

test("restores a deleted account's purchase on a new account", async () => {
  const purchase = await createPurchaseOfDeletedAccount();

  const { body } = await restoreOnNewAccount(purchase);

  assert.deepEqual([body.isPro, body.proExpiresAt], [true, '2027-02-01T00:00:00.000Z']);
});

test("restores a deleted account's purchase on only one of several concurrent accounts", async () => {
  const purchase = await createPurchaseOfDeletedAccount();

  const responses = await Promise.all([purchase, purchase, purchase].map(restoreOnNewAccount));

  assert.deepEqual(responses.map(response => response.status).sort(), [200, 409, 409]);
});

test('keeps a revocation when a new account restores the proof from before it', async () => {
  const buyer = await server.createUser();
  await subscribeToPro(buyer, { purchaseId: 'refunded', revokedAt: '2027-01-05T00:00:00.000Z' });
  await buyer.delete('/me');

  const { body } = await restoreOnNewAccount(buildPurchase(buyer, { purchaseId: 'refunded' }));

  assert.equal(body.isPro, false);
});
