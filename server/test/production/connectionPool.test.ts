import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closePool, createPool } from '../../src/lib/connectionPool.ts';
import { startTestServer } from '../support/testServer.ts';

const { dependencies } = await startTestServer();

test('runs a statement that waits for a client before the pool closes', async () => {
  const pool = createPool({ connectionString: dependencies.config.DATABASE_URL, max: 1 }, dependencies.logger);
  const results = Promise.all([pool.query('SELECT 1 AS value'), pool.query('SELECT 2 AS value')]);

  await closePool(pool);

  assert.deepEqual((await results)[1].rows, [{ value: 2 }]);
});
