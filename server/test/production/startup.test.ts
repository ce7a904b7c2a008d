import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import pg from 'pg';
import { createDevelopmentConfig } from '../../dev/config.ts';
import { createTemporaryStorage } from '../../dev/databases.ts';
import { startDatabaseProxy } from '../support/databaseProxy.ts';
import { createProductionBuild, PRODUCTION_SETTINGS } from '../support/productionBuild.ts';

const build = await createProductionBuild();

function runScript(fileName, environment) {
  return build.startScript(fileName, environment).waitForExit();
}

async function createEnvironment(testContext) {
  const storage = await createTemporaryStorage(createDevelopmentConfig().DATABASE_URL);
  testContext.after(storage.deleteStorage);
  return { ...PRODUCTION_SETTINGS, ...storage.config, PORT: '0' };
}

async function dropAllTables(databaseUrl) {
  const pool = new pg.Pool({ connectionString: databaseUrl });
  await pool.query('DROP SCHEMA public, graphile_worker CASCADE; CREATE SCHEMA public');
  await pool.end();
}

async function listModuleNames(directory, extension) {
  const filePaths = await readdir(directory, { recursive: true });
  return filePaths
    .filter(filePath => filePath.endsWith(extension))
    .map(filePath => filePath.slice(0, -extension.length))
    .sort();
}

test('builds the modules of src/ and no other', async () => {
  const sourceModuleNames = await listModuleNames(path.join(import.meta.dirname, '../../src'), '.ts');

  assert.deepEqual(await listModuleNames(build.outputDirectory, '.js'), sourceModuleNames);
});

test('exits with the name of each missing setting and no stack trace', async () => {
  const result = await runScript('main.js', {});

  assert.deepEqual(result, {
    exitCode: 1,
    errorOutput: `Invalid configuration. Set these in the environment or in server/.env (see server/.env.example):
  DATABASE_URL: is not set
  PUBLIC_URL: is not set
  SMTP_URL: is not set
  MAIL_FROM: is not set
  MEDIA_DIRECTORY: is not set
  URL_SIGNING_SECRET: is not set
`,
  });
});

test('migrates an empty database with only DATABASE_URL set', async testContext => {
  const { DATABASE_URL } = await createEnvironment(testContext);
  await dropAllTables(DATABASE_URL);

  assert.deepEqual(await runScript('migrate.js', { DATABASE_URL }), { exitCode: 0, errorOutput: '' });
});

test('refuses to start on a database that is not migrated', async testContext => {
  const environment = await createEnvironment(testContext);
  await dropAllTables(environment.DATABASE_URL);

  const { errorOutput } = await runScript('main.js', environment);

  assert.equal(errorOutput, 'The database lacks migration 0001_accounts.sql. Run "npm run migrate".\n');
});

for (const fileName of ['main.js', 'migrate.js']) {
  test(`${fileName} reports an unreachable database in one line`, async testContext => {
    const environment = await createEnvironment(testContext);
    const databaseProxy = await startDatabaseProxy(environment.DATABASE_URL);
    databaseProxy.stopForwarding();

    const { errorOutput } = await runScript(fileName, { ...environment, DATABASE_URL: databaseProxy.databaseUrl });

    assert.match(errorOutput, /^Cannot connect to DATABASE_URL \(connect ECONNREFUSED .*\)\.\n$/);
  });
}

test('reports a media directory that cannot be created in one line', async testContext => {
  const environment = await createEnvironment(testContext);
  const regularFilePath = path.join(build.outputDirectory, 'main.js');

  const { errorOutput } = await runScript('main.js', { ...environment, MEDIA_DIRECTORY: regularFilePath });

  assert.match(errorOutput, /^Cannot write to MEDIA_DIRECTORY \(EEXIST.*\)\.\n$/);
});

test('reports a port that is in use in one line', async testContext => {
  const environment = await createEnvironment(testContext);
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  testContext.after(() => listener.close());

  const { errorOutput } = await runScript('main.js', { ...environment, PORT: listener.address().port });

  assert.match(errorOutput, /^Cannot listen on HOST and PORT \(listen EADDRINUSE.*\)\.\n$/);
});
