import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

const DRAIN_CHECK_INTERVAL_MS = 5;

export function logConnectionError(logger: Logger, error: Error): void {
  logger.warn(`database connection lost: ${error.message}`);
}

export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool(config);
  // An unhandled 'error' event ends the process. The pool listens only on idle clients.
  pool.on('error', error => logConnectionError(logger, error));
  pool.on('connect', client => client.on('error', error => logConnectionError(logger, error)));
  return pool;
}

/** `pool.end` completes the statements that have a client, but never runs those that still wait for one. */
export async function closePool(pool: pg.Pool): Promise<void> {
  while (pool.waitingCount > 0) {
    await setTimeout(DRAIN_CHECK_INTERVAL_MS);
  }
  await pool.end();
}
