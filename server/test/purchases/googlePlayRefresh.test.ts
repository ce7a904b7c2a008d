import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { parseCrontab } from 'graphile-worker';
import { purchaseJobHandlers, purchaseJobSchedule } from '../../src/jobs/purchaseJobs.ts';
import { createLogger } from '../../src/lib/logger.ts';
import { createPurchaseVerifiers } from '../../src/stores/verifiers.ts';
import { buildSubscription, startGooglePlayMock } from '../support/googlePlay.ts';
import { getProExpiry } from '../support/purchases.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer({ logger: createLogger('silent') });
const { dependencies, clock } = server;
const { apiUrl, serviceAccount, ...googlePlay } = await startGooglePlayMock(clock);
dependencies.purchaseVerifiers = createPurchaseVerifiers(
  { ...dependencies.config, GOOGLE_PLAY_API_URL: apiUrl, GOOGLE_PLAY_SERVICE_ACCOUNT: serviceAccount },
  clock,
);

const RENEWED = buildSubscription({ expiryTime: '2027-06-01T00:00:00Z' });
const REVOKED = buildSubscription({ state: 'EXPIRED', expiryTime: '2027-01-09T00:00:00Z' });

/** Stores a subscription that expires on 2027-02-01. Google then states `laterSubscription` for its token. */
async function createSubscriber(laterSubscription) {
  const user = await server.createUser();
  const token = randomUUID();
  googlePlay.subscriptionsByToken.set(token, buildSubscription());
  await user.post('/purchases', { store: 'google_play', proof: token });
  googlePlay.subscriptionsByToken.set(token, laterSubscription);
  return { user, token };
}

async function runRefreshAt(time) {
  clock.setTime(time);
  await purchaseJobHandlers.enqueueGooglePlayRefreshes(dependencies);
  await server.runPendingJobs();
}

/** The server last saw the subscription on hold at 2027-02-01T01:00Z, and Google has renewed it since. */
async function createRecoveredSubscriber() {
  const { user, token } = await createSubscriber(buildSubscription({ state: 'ON_HOLD' }));
  await runRefreshAt('2027-02-01T01:00:00Z');
  googlePlay.subscriptionsByToken.set(token, RENEWED);
  return user;
}

test('schedules the job that enqueues the refreshes', () => {
  assert.equal(parseCrontab(purchaseJobSchedule)[0].task, 'enqueueGooglePlayRefreshes');
});

test('extends Pro when a period ends with a renewal', async () => {
  const { user } = await createSubscriber(RENEWED);

  await runRefreshAt('2027-02-01T00:05:00Z');

  assert.equal(await getProExpiry(user), '2027-06-01T00:00:00.000Z');
});

test('does not query an active subscription that was not voided', async () => {
  const { user } = await createSubscriber(RENEWED);

  await runRefreshAt('2027-01-20T00:00:00Z');

  assert.equal(await getProExpiry(user), '2027-02-01T00:00:00.000Z');
});

test('ends Pro for a purchase on any page of the voided purchases', async () => {
  const { user, token } = await createSubscriber(REVOKED);
  googlePlay.voidedTokens.push(randomUUID(), token);

  await runRefreshAt('2027-01-09T00:05:00Z');

  assert.equal(await getProExpiry(user), '2027-01-09T00:00:00.000Z');
});

test('grants Pro again a day after a subscription was seen on hold', async () => {
  const user = await createRecoveredSubscriber();

  await runRefreshAt('2027-02-02T01:00:00Z');

  assert.equal(await getProExpiry(user), '2027-06-01T00:00:00.000Z');
});

test('queries a lapsed subscription at most once a day', async () => {
  const user = await createRecoveredSubscriber();

  await runRefreshAt('2027-02-02T00:59:00Z');

  assert.equal(await getProExpiry(user), '2027-02-01T00:00:00.000Z');
});

test('stops querying a subscription 60 days after it ended', async () => {
  const user = await createRecoveredSubscriber();

  await runRefreshAt('2027-04-02T00:05:00Z');

  assert.equal(await getProExpiry(user), '2027-02-01T00:00:00.000Z');
});

test('keeps the stored period of a token that Google no longer knows', async () => {
  const { user, token } = await createSubscriber(undefined);
  googlePlay.voidedTokens.push(token);

  await runRefreshAt('2027-01-09T00:05:00Z');

  assert.equal(await getProExpiry(user), '2027-02-01T00:00:00.000Z');
});

test('fails the job when Google does not list the voided purchases', async () => {
  googlePlay.failNextRequest('listVoided', reply => reply.code(503).send());

  await assert.rejects(runRefreshAt('2027-01-09T00:05:00Z'), { code: 'store_unavailable' });
});
