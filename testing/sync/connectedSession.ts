import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { startSession } from '@data/session/session';
import { createSocketClass } from '../../server/test/faults/outages/socketClass';
import { createFakeHeadlessServices } from '../device/fakeHeadlessServices';

const POLL_INTERVAL_MS = 20;
const CONDITION_TIMEOUT_MS = 100_000;

const sessions = [];

afterEach(() => sessions.splice(0).forEach(session => session.stop()));

export async function uploadFiles({ url, headers, parts, signal }) {
  const body = new FormData();
  for (const { fieldName, uri } of parts) {
    body.append(fieldName, new Blob([await readFile(uri)]), fieldName);
  }
  const response = await fetch(url, { method: 'POST', headers, body, signal });
  return { status: response.status, body: await response.text() };
}

/** A URI is a file path. Storing or deleting a file leaves the file at that path unchanged. */
function createFiles() {
  const urisByFileName = new Map();
  return {
    storeFile: async (uri, fileName) => void urisByFileName.set(fileName, uri),
    findFileUri: async fileName => urisByFileName.get(fileName) ?? null,
    deleteFile: async fileName => void urisByFileName.delete(fileName),
    uploadFiles: jest.fn(uploadFiles),
  };
}

/** The app's whole data layer for a new user, with real requests, uploads and socket. */
export async function startConnectedSession(server) {
  const handle = `user_${randomBytes(5).toString('hex')}`;
  const device = {
    ...createFakeHeadlessServices(),
    config: { apiUrl: server.apiUrl },
    network: { sendRequest: (request, signal) => fetch(request, { signal }), createSocketClass },
    files: createFiles(),
  };
  const notificationFormatter = { formatNotification: jest.fn(), formatReminder: jest.fn() };
  const credentials = await server.runCommand('createCredentials', `${handle}@example.com`);
  const session = await startSession({ device, reportError: jest.fn(), notificationFormatter }, credentials, jest.fn());
  sessions.push(session);
  await session.api.PATCH('/me', { body: { handle, displayName: handle } });
  await session.synchronize();
  await session.realtime.waitUntilReady();
  return session;
}

export async function waitUntil(isSatisfied) {
  const signal = AbortSignal.timeout(CONDITION_TIMEOUT_MS);
  while (!isSatisfied()) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}
