/**
 * Runs a server on the port in its one argument, and causes outages for the app's sync tests, which call `commands`
 * over IPC. By default a database outage cuts a proxy. With DATABASE_STOP_COMMAND and DATABASE_START_COMMAND it runs
 * those shell commands instead, which must control the PostgreSQL server of DATABASE_URL.
 */
import { exec, fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import pg from 'pg';
import { createDevelopmentConfig } from '../../../dev/config.ts';
import { createTemporaryStorage } from '../../../dev/databases.ts';
import { createDependencies } from '../../../src/dependencies.ts';
import { systemClock } from '../../../src/lib/clock.ts';
import { upsertUser } from '../../../src/routes/auth/queries.ts';
import { issueToken } from '../../../src/routes/auth/tokens.ts';
import { startDatabaseProxy } from '../../support/databaseProxy.ts';
import { listMediaFiles } from '../../support/mediaFiles.ts';

const LOCK_POLL_INTERVAL_MS = 10;
const { DATABASE_STOP_COMMAND, DATABASE_START_COMMAND, SMALL_MEDIA_DIRECTORY } = process.env;
const runShellCommand = promisify(exec);

const port = Number(process.argv[2]);
const baseConfig = { ...createDevelopmentConfig(), LOG_LEVEL: 'fatal' };
const storage = await createTemporaryStorage(baseConfig.DATABASE_URL);
const databaseProxy = await startDatabaseProxy(storage.config.DATABASE_URL);
const config = {
  ...baseConfig,
  HOST: '127.0.0.1',
  PORT: port,
  PUBLIC_URL: `http://127.0.0.1:${port}`,
  DATABASE_URL: databaseProxy.databaseUrl,
  MEDIA_DIRECTORY: SMALL_MEDIA_DIRECTORY ?? storage.config.MEDIA_DIRECTORY,
};
const dependencies = createDependencies(config, systemClock);
let instance;
let instanceExit;
let lockClient;

const commands = {
  async startServer() {
    instance = fork(new URL('instance.ts', import.meta.url), [JSON.stringify(config)]);
    instanceExit = once(instance, 'exit');
    await once(instance, 'message');
  },
  async killServer() {
    instance.kill('SIGKILL');
    await instanceExit;
  },
  stopDatabase: () => (DATABASE_STOP_COMMAND ? runShellCommand(DATABASE_STOP_COMMAND) : databaseProxy.stopForwarding()),
  startDatabase: () =>
    DATABASE_START_COMMAND ? runShellCommand(DATABASE_START_COMMAND) : databaseProxy.resumeForwarding(),

  /** Suspends every transaction at its write to `tableName`, so that an outage can begin in the middle of it. */
  async blockWrites(tableName) {
    lockClient = new pg.Client(storage.config.DATABASE_URL);
    // DATABASE_STOP_COMMAND also ends this connection.
    lockClient.on('error', () => undefined);
    await lockClient.connect();
    await lockClient.query(`BEGIN; LOCK TABLE ${pg.escapeIdentifier(tableName)} IN SHARE MODE`);
  },
  async waitForBlockedWrite() {
    const statement = 'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';
    while ((await lockClient.query(statement)).rowCount === 0) {
      await setTimeout(LOCK_POLL_INTERVAL_MS);
    }
  },
  unblockWrites: () => lockClient.end(),

  async createCredentials(email) {
    const { id: userId } = await upsertUser(dependencies.database, email, new Date());
    return { userId, token: await issueToken(dependencies.database, userId, new Date()) };
  },
  listMediaFiles: () => listMediaFiles({ dependencies }),
};

process.on('message', async ({ name, argument }) => process.send({ result: await commands[name](argument) }));
process.once('disconnect', async () => {
  await commands.killServer();
  await storage.deleteStorage();
  process.exit();
});
await commands.startServer();
process.send('started');
