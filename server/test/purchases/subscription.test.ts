import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { subscribeToPro } from '../support/purchases.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const OCTOBER = { purchasedAt: '2026-10-01T00:00:00.000Z', expiresAt: '2026-11-01T00:00:00.000Z' };
const DECEMBER = { purchasedAt: '2026-12-01T00:00:00.000Z', expiresAt: '2027-01-01T00:00:00.000Z' };
const JANUARY = { purchasedAt: '2027-01-01T00:00:00.000Z', expiresAt: '2027-02-01T00:00:00.000Z' };
const FEBRUARY = { purchasedAt: '2027-02-01T00:00:00.000Z', expiresAt: '2027-03-01T00:00:00.000Z' };
const REVOKED_AT = '2027-01-05T00:00:00.000Z';

/** Sends one proof per period, in order, all for one purchase. */
async function createSubscriber(...periods) {
  const user = await server.createUser();
  const purchaseId = randomUUID();
  for (const period of periods) {
    await subscribeToPro(user, { purchaseId, ...period });
  }
  return user;
}

async function getEntitlement(user) {
  const { body } = await user.get('/me');
  return { isPro: body.isPro, proExpiresAt: body.proExpiresAt };
}

async function getProStartedAt(user) {
  const row = await server.dependencies.database.queryRow(sql`SELECT pro_started_at FROM users WHERE id = ${user.id}`);
  return row.pro_started_at;
}

test('answers a verified purchase with the Pro user', async () => {
  const user = await server.createUser();

  const { status, body } = await subscribeToPro(user, JANUARY);

  assert.deepEqual([status, body.isPro, body.proExpiresAt], [200, true, '2027-02-01T00:00:00.000Z']);
});

test('ends Pro at the expiry time', async () => {
  const user = await createSubscriber(JANUARY);

  server.clock.setTime('2027-02-01T00:00:00.000Z');

  assert.deepEqual(await getEntitlement(user), { isPro: false, proExpiresAt: '2027-02-01T00:00:00.000Z' });
});

test('extends the expiry with a renewal', async () => {
  const user = await createSubscriber(JANUARY, FEBRUARY);

  assert.deepEqual(await getEntitlement(user), { isPro: true, proExpiresAt: '2027-03-01T00:00:00.000Z' });
});

test('keeps the expiry when the proof of an earlier period arrives', async () => {
  const user = await createSubscriber(JANUARY, DECEMBER);

  assert.deepEqual(await getEntitlement(user), { isPro: true, proExpiresAt: '2027-02-01T00:00:00.000Z' });
});

test('keeps an extended expiry when the proof from before the extension arrives', async () => {
  const user = await createSubscriber({ ...JANUARY, expiresAt: '2027-02-08T00:00:00.000Z' }, JANUARY);

  assert.deepEqual(await getEntitlement(user), { isPro: true, proExpiresAt: '2027-02-08T00:00:00.000Z' });
});

test('ends Pro at the time of a revocation', async () => {
  const user = await createSubscriber(JANUARY, { ...JANUARY, revokedAt: REVOKED_AT });

  assert.deepEqual(await getEntitlement(user), { isPro: false, proExpiresAt: REVOKED_AT });
});

test('keeps a revocation when the proof from before it is sent again', async () => {
  const user = await createSubscriber(JANUARY, { ...JANUARY, revokedAt: REVOKED_AT }, JANUARY);

  assert.deepEqual(await getEntitlement(user), { isPro: false, proExpiresAt: REVOKED_AT });
});

test('keeps the current period when an earlier period is refunded', async () => {
  const user = await createSubscriber(DECEMBER, JANUARY, { ...DECEMBER, revokedAt: REVOKED_AT });

  assert.deepEqual(await getEntitlement(user), { isPro: true, proExpiresAt: '2027-02-01T00:00:00.000Z' });
});

test('grants Pro for a period bought after a revocation', async () => {
  const laterPeriod = { purchasedAt: '2027-01-07T00:00:00.000Z', expiresAt: '2027-02-07T00:00:00.000Z' };

  const user = await createSubscriber({ ...JANUARY, revokedAt: REVOKED_AT }, laterPeriod);

  assert.deepEqual(await getEntitlement(user), { isPro: true, proExpiresAt: '2027-02-07T00:00:00.000Z' });
});

test('keeps Pro from one store when the purchase in the other store is revoked', async () => {
  const user = await createSubscriber(JANUARY);

  await subscribeToPro(user, { ...JANUARY, store: 'google_play', revokedAt: REVOKED_AT });

  assert.deepEqual(await getEntitlement(user), { isPro: true, proExpiresAt: '2027-02-01T00:00:00.000Z' });
});

test('stores the latest expiry of proofs that arrive concurrently', async () => {
  const user = await server.createUser();

  await Promise.all([FEBRUARY, JANUARY, DECEMBER, OCTOBER].map(period => subscribeToPro(user, period)));

  assert.deepEqual(await getEntitlement(user), { isPro: true, proExpiresAt: '2027-03-01T00:00:00.000Z' });
});

test('keeps the start of the subscription across a renewal', async () => {
  const user = await createSubscriber(DECEMBER, JANUARY);

  assert.equal(await getProStartedAt(user), '2026-12-01T00:00:00.000Z');
});

test('moves the start of the subscription after a lapse', async () => {
  const user = await createSubscriber(OCTOBER, JANUARY);

  assert.equal(await getProStartedAt(user), '2027-01-01T00:00:00.000Z');
});

test('rejects a proof that the verifier does not accept', async () => {
  const user = await server.createUser();

  const { status, body } = await user.post('/purchases', { store: 'app_store', proof: 'not a proof' });

  assert.deepEqual([status, body.code], [400, 'invalid_purchase']);
});

test("rejects a user's 31st proof in a minute", async () => {
  const user = await createSubscriber(...Array(30).fill(JANUARY));

  const { status, body } = await subscribeToPro(user);

  assert.deepEqual([status, body.code], [429, 'rate_limited']);
});
