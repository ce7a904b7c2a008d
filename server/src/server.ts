import closeWithGrace from 'close-with-grace';
import type { Logger } from 'pino';
import type { App } from './app.ts';
import { closeDependencies, type Dependencies } from './dependencies.ts';
import { startWorker } from './jobs/worker.ts';
import { isConnectionError } from './lib/connectionErrors.ts';
import { createConfigurationError } from './startup.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

/**
 * graphile-worker does not await the statement that records a job's result, so that statement rejects unhandled
 * while PostgreSQL is down. The job runs again when its lock expires. Every other rejection stays fatal.
 */
function handleUnhandledRejection(reason: unknown, logger: Logger): void {
  if (!isConnectionError(reason)) {
    throw reason;
  }
  logger.error({ err: reason }, 'a background statement failed because the database is unreachable');
}

/** Node closes the connections that are idle at the start, but keeps alive one whose request completes later. */
async function closeApp(app: App): Promise<void> {
  const interval = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
  await app.close();
  clearInterval(interval);
}

/** Serves requests and runs jobs until the process receives a signal. `onClose` runs last during shutdown. */
export async function startServer(app: App, dependencies: Dependencies, onClose?: () => Promise<void>): Promise<void> {
  const { config, logger } = dependencies;
  await app.ready();
  const address = await app.listen({ host: config.HOST, port: config.PORT }).catch((error: unknown) => {
    throw createConfigurationError('Cannot listen on HOST and PORT', error);
  });
  const worker = await startWorker(dependencies);

  process.on('unhandledRejection', reason => handleUnhandledRejection(reason, logger));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger, skip: ['unhandledRejection'] }, async ({ err, signal }) => {
    logger[err ? 'fatal' : 'info']({ err, signal }, 'server stopping');
    await Promise.all([closeApp(app), worker.stop()]);
    await closeDependencies(dependencies);
    await onClose?.();
    logger.info('server stopped');
  });
  logger.info({ address }, 'server started');
}
