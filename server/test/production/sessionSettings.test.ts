import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql, { raw } from 'sql-template-tag';
import { createDatabase } from '../../src/lib/database.ts';
import { startTestServer } from '../support/testServer.ts';

const { dependencies } = await startTestServer();
const databaseName = raw(new URL(dependencies.config.DATABASE_URL).pathname.slice(1));
await dependencies.database.executeStatement(sql`ALTER DATABASE ${databaseName} SET TimeZone = 'Europe/Berlin'`);
await dependencies.database.executeStatement(sql`ALTER DATABASE ${databaseName} SET DateStyle = 'German'`);

const TIMESTAMP_STATEMENT = sql`SELECT '2027-01-08T18:00:00Z'::timestamptz AS value`;
const URL_PARAMETERS = { options: '-c statement_timeout=42s' };

async function queryValue(statement, urlParameters = {}) {
  const url = new URL(dependencies.config.DATABASE_URL);
  new URLSearchParams(urlParameters).forEach((value, name) => url.searchParams.set(name, value));
  const database = createDatabase(url.href, dependencies.logger);
  try {
    return (await database.queryRow<{ value: string }>(statement)).value;
  } finally {
    await database.close();
  }
}

test('reads a timestamp from a database with another TimeZone and DateStyle', async () => {
  assert.equal(await queryValue(TIMESTAMP_STATEMENT), '2027-01-08T18:00:00.000Z');
});

test('reads a date from a database with another DateStyle', async () => {
  assert.equal(await queryValue(sql`SELECT '2027-01-08'::date AS value`), '2027-01-08');
});

test('reads a timestamp when the URL has options', async () => {
  assert.equal(await queryValue(TIMESTAMP_STATEMENT, URL_PARAMETERS), '2027-01-08T18:00:00.000Z');
});

test('keeps the planner settings when the URL has options', async () => {
  assert.equal(await queryValue(sql`SELECT current_setting('jit') AS value`, URL_PARAMETERS), 'off');
});

test('applies the options of the URL', async () => {
  assert.equal(await queryValue(sql`SELECT current_setting('statement_timeout') AS value`, URL_PARAMETERS), '42s');
});
