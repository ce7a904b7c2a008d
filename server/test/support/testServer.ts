import { randomBytes } from 'node:crypto';
import { after, beforeEach } from 'node:test';
import { runOnce } from 'graphile-worker';
import { createAccount } from '../../dev/accounts.ts';
import { createDevelopmentConfig } from '../../dev/config.ts';
import { createTemporaryStorage } from '../../dev/databases.ts';
import { createDevelopmentDependencies } from '../../dev/dependencies.ts';
import { createManualClock } from '../../dev/fakes/manualClock.ts';
import { buildApp } from '../../src/app.ts';
import { closeDependencies } from '../../src/dependencies.ts';
import { createWorkerOptions } from '../../src/jobs/worker.ts';
import { closePool, createPool } from '../../src/lib/connectionPool.ts';

export const START_TIME = '2027-01-08T18:00:00.000Z';

function createClient(injectRequest) {
  const createMethod = method => async (url, body?) => {
    const response = await injectRequest(method, url, body);
    const isJson = response.body !== '' && response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  };
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export function generateHandle() {
  return `user_${randomBytes(5).toString('hex')}`;
}

/**
 * Builds the real app on a database of its own, for all tests of one file. The clock is START_TIME before each test.
 * `overrides` replaces dependencies.
 */
export async function startTestServer(overrides = {}) {
  const baseConfig = createDevelopmentConfig();
  const storage = await createTemporaryStorage(baseConfig.DATABASE_URL);
  const config = {
    ...baseConfig,
    ...storage.config,
    PUBLIC_URL: 'https://api.runback.test',
    LOG_LEVEL: 'error' as const,
  };
  const clock = createManualClock(START_TIME);
  const mails = [];
  const dependencies = {
    ...createDevelopmentDependencies(config, clock),
    mailer: { sendMail: async mail => void mails.push(mail) },
    ...overrides,
  };
  const app = await buildApp(dependencies);

  beforeEach(() => clock.setTime(START_TIME));
  after(async () => {
    await app.close();
    await closeDependencies(dependencies);
    await storage.deleteStorage();
  });

  async function createUserWithoutProfile(email = `${generateHandle()}@example.com`) {
    const { id, token, injectRequest } = await createAccount(app, dependencies, email);
    return { id, email, token, ...createClient(injectRequest) };
  }

  async function createUser({ handle = generateHandle(), displayName = 'Test Player' } = {}) {
    const user = await createUserWithoutProfile(`${handle}@example.com`);
    await user.patch('/me', { handle, displayName });
    return { ...user, handle, displayName };
  }

  function createClientWithHeaders(headers) {
    return createClient((method, url, body) => app.inject({ method, url, body, headers }));
  }

  async function runPendingJobs() {
    const pgPool = createPool({ connectionString: config.DATABASE_URL }, dependencies.logger);
    await runOnce({ ...createWorkerOptions(dependencies), pgPool });
    await closePool(pgPool);
  }

  return {
    app,
    dependencies,
    clock,
    mails,
    anonymous: createClientWithHeaders({}),
    createTokenClient: token => createClientWithHeaders({ authorization: `Bearer ${token}` }),
    createUser,
    createUserWithoutProfile,
    runPendingJobs,
  };
}
