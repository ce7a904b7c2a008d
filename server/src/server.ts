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

/** Runs `closeResources` and ends the process after a signal or an uncaught error. */
function registerShutdownHandler(logger: Logger, closeResources: () => Promise<void>): void {
  const shutdown = closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger, skip: ['SIGINT', 'SIGTERM', 'unhandledRejection'] },
    async ({ err }) => {
      logger[err ? 'fatal' : 'info']({ err }, 'server stopping');
      await closeResources();
      logger.info('server stopped');
    },
  );
  // Under npm, a signal to the process group arrives twice, and close-with-grace would exit at the second.
  const firstSignal = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  void firstSignal.then(() => shutdown.close());
  process.on('unhandledRejection', reason => handleUnhandledRejection(reason, logger));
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

  registerShutdownHandler(logger, async () => {
    await Promise.all([closeApp(app), worker.stop()]);
    await closeDependencies(dependencies);
    await onClose?.();
  });
  logger.info({ address }, 'server started');
}
