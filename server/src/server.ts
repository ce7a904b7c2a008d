import closeWithGrace from 'close-with-grace';
import type { App } from './app.ts';
import { closeDependencies, type Dependencies } from './dependencies.ts';
import { startWorker } from './jobs/worker.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Serves requests and runs jobs until the process receives a signal. `onClose` runs last during shutdown. */
export async function startServer(app: App, dependencies: Dependencies, onClose?: () => Promise<void>): Promise<void> {
  const { config, logger } = dependencies;
  const worker = await startWorker(dependencies);
  await app.listen({ host: config.HOST, port: config.PORT });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
    if (err) {
      logger.fatal({ err }, 'shutting down after an uncaught error');
    }
    await Promise.all([app.close(), worker.stop()]);
    await closeDependencies(dependencies);
    await onClose?.();
  });
}
