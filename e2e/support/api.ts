import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';
import { SERVER_URL } from './environment';

async function sendRequest(token, method, path, body?) {
  const response = await fetch(SERVER_URL + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

export function generateHandle() {
  return `user_${randomBytes(4).toString('hex')}`;
}

async function listMail(email) {
  const { items } = await sendRequest(null, 'GET', `/dev/mail?to=${encodeURIComponent(email)}`);
  return items;
}

async function listSignInCodes(email) {
  return (await listMail(email)).flatMap(mail => mail.subject.match(/^\d{6}/) ?? []);
}

/** Calls `requestCode` and returns the code that the server then mails to `email`. */
export async function receiveSignInCode(email, requestCode) {
  const earlierCodeCount = (await listSignInCodes(email)).length;
  await requestCode();
  await expect
    .poll(async () => (await listSignInCodes(email)).length, { intervals: [50] })
    .toBeGreaterThan(earlierCodeCount);
  return (await listSignInCodes(email))[0];
}

/** Signs in through the API. Each method of the result returns the JSON body, and throws unless the status is 2xx. */
export async function signIn(email) {
  let credentials;
  // Parallel workers sign in as the same demo user, and one can spend the other's code.
  await expect(async () => {
    const code = await receiveSignInCode(email, () => sendRequest(null, 'POST', '/auth/start', { email }));
    credentials = await sendRequest(null, 'POST', '/auth/verify', { email, code });
  }).toPass({ timeout: 60_000 });

  const createMethod = method => (path, body?) => sendRequest(credentials.token, method, path, body);
  return {
    id: credentials.userId,
    token: credentials.token,
    email,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export async function createUser(displayName = 'Ana Bell', handle = generateHandle()) {
  const user = await signIn(`${handle}@example.com`);
  await user.patch('/me', { handle, displayName });
  return { ...user, handle, displayName };
}
