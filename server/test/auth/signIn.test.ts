import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../src/lib/clock.ts';
import { generateHandle, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function requestCode(email = `${generateHandle()}@example.com`) {
  await server.anonymous.post('/auth/start', { email });
  await server.runPendingJobs();
  return { email, code: server.mails.at(-1).text.match(/\d{6}/)[0] };
}

function verifyCode(credentials) {
  return server.anonymous.post('/auth/verify', credentials);
}

function sendWrongCodes({ email, code }, attemptCount) {
  const wrongCode = String((Number(code) + 1) % 1_000_000).padStart(6, '0');
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode({ email, code: wrongCode })));
}

test('creates an account without a profile on first sign-in', async () => {
  const { body } = await verifyCode(await requestCode('first@example.com'));

  const { body: user } = await server.createTokenClient(body.token).get('/me');

  assert.deepEqual([user.email, user.handle], ['first@example.com', null]);
});

test('reads an email without regard to case or surrounding spaces', async () => {
  const ana = await server.createUser({ handle: 'ana' });

  const { body } = await verifyCode(await requestCode(' Ana@Example.com '));

  assert.equal((await server.createTokenClient(body.token).get('/me')).body.id, ana.id);
});

test('accepts a code that was pasted with a space', async () => {
  const { email, code } = await requestCode();

  const response = await verifyCode({ email, code: `${code.slice(0, 3)} ${code.slice(3)}` });

  assert.equal(response.status, 200);
});

test('names the field of an invalid email', async () => {
  const response = await server.anonymous.post('/auth/start', { email: 'ana@' });

  assert.deepEqual(response.body.fieldErrors, { email: 'Invalid email address' });
});

test('rejects a code that was already used', async () => {
  const credentials = await requestCode();
  await verifyCode(credentials);

  const response = await verifyCode(credentials);

  assert.equal(response.body.code, 'invalid_sign_in_code');
});

test('rejects a code after 10 minutes', async () => {
  const credentials = await requestCode();
  server.clock.advanceTime(10 * MINUTE_MS);

  const response = await verifyCode(credentials);

  assert.equal(response.body.code, 'invalid_sign_in_code');
});

test('accepts the correct code on the fifth attempt', async () => {
  const credentials = await requestCode();
  await sendWrongCodes(credentials, 4);

  const response = await verifyCode(credentials);

  assert.equal(response.status, 200);
});

test('rejects the correct code after five concurrent wrong attempts', async () => {
  const credentials = await requestCode();
  await sendWrongCodes(credentials, 5);

  const response = await verifyCode(credentials);

  assert.equal(response.body.code, 'invalid_sign_in_code');
});

test('keeps the earlier code valid after a resend', async () => {
  const credentials = await requestCode();
  await requestCode(credentials.email);

  const response = await verifyCode(credentials);

  assert.equal(response.status, 200);
});

test('rejects a token after sign-out', async () => {
  const user = await server.createUser();

  await user.post('/auth/sign-out');

  assert.equal((await user.get('/me')).status, 401);
});

test('rejects a token that was unused for 90 days', async () => {
  const user = await server.createUser();

  server.clock.advanceTime(90 * DAY_MS);

  assert.equal((await user.get('/me')).status, 401);
});

test('counts the 90 days from the last use of a token', async () => {
  const user = await server.createUser();
  server.clock.advanceTime(89 * DAY_MS);
  await user.get('/me');

  server.clock.advanceTime(89 * DAY_MS);

  assert.equal((await user.get('/me')).status, 200);
});
