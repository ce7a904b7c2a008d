import { run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { closePool, createPool } from '../lib/connectionPool.ts';
import { abandonedJobSchedule, unlockAbandonedJobs } from './abandonedJobs.ts';
import { cleanupJobSchedules } from './cleanupJobs.ts';
import { jobHandlers, type JobName } from './handlers.ts';
import { purchaseJobSchedule } from './purchaseJobs.ts';
import { runJobSchedules } from './runJobs.ts';
import { createWorkerLogger } from './workerLogger.ts';

type Worker = Pick<Runner, 'stop'>;

const JOB_CONCURRENCY = 8;
const MAIL_JOB_NAMES: string[] = ['sendSignInCode', 'sendRunMail'] satisfies JobName[];

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
  const tasks = Object.entries({ ...jobHandlers, unlockAbandonedJobs }).map(([name, handleJob]): [string, Task] => [
    name,
    // enqueueJob checks each payload against its handler's parameter type.
    payload => handleJob(dependencies, payload as never),
  ]);
  return {
    taskList: Object.fromEntries(tasks),
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
  };
}

/**
 * Gives the runner a pool that `stop` drains. graphile-worker does not await the statement that records a job's
 * result, and a pool of its own would end without running it, so the job would stay locked and run again.
 */
async function startRunner(
  { config, logger }: Dependencies,
  options: RunnerOptions,
  isIncluded: (jobName: string) => boolean,
): Promise<Worker> {
  const tasks = Object.entries(options.taskList ?? {}).filter(([jobName]) => isIncluded(jobName));
  const pgPool = createPool({ connectionString: config.DATABASE_URL }, logger);
  const runner = await run({ ...options, pgPool, taskList: Object.fromEntries(tasks), concurrency: JOB_CONCURRENCY });
  return {
    async stop() {
      await runner.stop();
      await closePool(pgPool);
    },
  };
}

/** Mail has a runner of its own, so that a slow SMTP server does not delay the other jobs. */
export async function startWorker(dependencies: Dependencies): Promise<Worker> {
  const options = createWorkerOptions(dependencies);
  const crontab = [...runJobSchedules, ...cleanupJobSchedules, purchaseJobSchedule, abandonedJobSchedule].join('\n');
  const runners = await Promise.all([
    startRunner(dependencies, { ...options, parsedCronItems: [] }, jobName => MAIL_JOB_NAMES.includes(jobName)),
    startRunner(dependencies, { ...options, crontab }, jobName => !MAIL_JOB_NAMES.includes(jobName)),
  ]);
  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
    },
  };
}
