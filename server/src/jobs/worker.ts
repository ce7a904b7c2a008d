import { run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { cleanupJobSchedules } from './cleanupJobs.ts';
import { jobHandlers } from './handlers.ts';
import { runJobSchedules } from './runJobs.ts';
import { createWorkerLogger } from './workerLogger.ts';

const JOB_CONCURRENCY = 8;

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
  const tasks = Object.entries(jobHandlers).map(([name, handleJob]): [string, Task] => [
    name,
    // enqueueJob checks each payload against its handler's parameter type.
    payload => handleJob(dependencies, payload as never),
  ]);
  return {
    connectionString: dependencies.config.DATABASE_URL,
    taskList: Object.fromEntries(tasks),
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
  };
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  return run({
    ...createWorkerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    crontab: [...runJobSchedules, ...cleanupJobSchedules].join('\n'),
  });
}
