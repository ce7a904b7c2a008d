import { EventEmitter, once } from 'node:events';
import { after } from 'node:test';
import { createDevelopmentConfig } from '../../dev/config.ts';
import { createTemporaryStorage } from '../../dev/databases.ts';
import { startSmtpInbox } from '../../dev/smtpInbox.ts';
import { startDatabaseProxy } from './databaseProxy.ts';
import { createProductionBuild, PRODUCTION_SETTINGS } from './productionBuild.ts';
import { generateHandle } from './testServer.ts';

const MAIL_TIMEOUT_MS = 60_000;

function createHttpClient(address, headers = {}) {
  const createMethod = method => async (path, body?) => {
    const isJsonRequest = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${address}${path}`, {
      method,
      headers: isJsonRequest ? { ...headers, 'content-type': 'application/json' } : headers,
      body: isJsonRequest ? JSON.stringify(body) : body,
    });
    return {
      status: response.status,
      requestId: response.headers.get('x-request-id'),
      body: await response.json().catch(() => undefined),
    };
  };
  return { get: createMethod('GET'), post: createMethod('POST'), patch: createMethod('PATCH') };
}

/** Runs the built server as a child process, with a database and an SMTP server of its own, for all tests of one file. */
export async function startProductionServer(environment = {}) {
  const build = await createProductionBuild();
  const storage = await createTemporaryStorage(createDevelopmentConfig().DATABASE_URL);
  const databaseProxy = await startDatabaseProxy(storage.config.DATABASE_URL);
  /** Emits each mail under its recipient's address, before the SMTP server accepts it. */
  const mailEvents = new EventEmitter();
  const inbox = await startSmtpInbox(mail => mailEvents.emit(mail.to, mail));
  const serverProcess = build.startScript('main.js', {
    ...PRODUCTION_SETTINGS,
    PORT: '0',
    DATABASE_URL: databaseProxy.databaseUrl,
    MEDIA_DIRECTORY: storage.config.MEDIA_DIRECTORY,
    SMTP_URL: inbox.smtpUrl,
    ...environment,
  });

  after(async () => {
    serverProcess.sendSignal('SIGKILL');
    databaseProxy.stopForwarding();
    await inbox.close();
    await storage.deleteStorage();
  });

  const { address } = await serverProcess.waitForLogEntry(entry => entry.msg === 'server started');
  const anonymous = createHttpClient(address);

  async function signIn(handle = generateHandle()) {
    const email = `${handle}@example.com`;
    const mailReceived = once(mailEvents, email, { signal: AbortSignal.timeout(MAIL_TIMEOUT_MS) });
    await anonymous.post('/auth/start', { email });
    const [mail] = await mailReceived;
    const [code] = mail.text.match(/\d{6}/);
    const { token } = (await anonymous.post('/auth/verify', { email, code })).body;
    const client = createHttpClient(address, { authorization: `Bearer ${token}` });
    const { id } = (await client.patch('/me', { handle, displayName: 'Test Player' })).body;
    return { ...client, id, email, code, token };
  }

  return { ...serverProcess, address, anonymous, databaseProxy, mailEvents, signIn };
}
