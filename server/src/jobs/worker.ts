import { run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { abandonedJobSchedule, unlockAbandonedJobs } from './abandonedJobs.ts';
import { cleanupJobSchedules } from './cleanupJobs.ts';
import { jobHandlers, type JobName } from './handlers.ts';
import { purchaseJobSchedule } from './purchaseJobs.ts';
import { runJobSchedules } from './runJobs.ts';
import { createWorkerLogger } from './workerLogger.ts';

const JOB_CONCURRENCY = 8;
const MAIL_JOB_NAMES: string[] = ['sendSignInCode', 'sendRunMail'] satisfies JobName[];

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
  const tasks = Object.entries({ ...jobHandlers, unlockAbandonedJobs }).map(([name, handleJob]): [string, Task] => [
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

function startRunner(options: RunnerOptions, isIncluded: (jobName: string) => boolean): Promise<Runner> {
  const tasks = Object.entries(options.taskList ?? {}).filter(([jobName]) => isIncluded(jobName));
  return run({ ...options, taskList: Object.fromEntries(tasks), concurrency: JOB_CONCURRENCY });
}

/** Mail has a runner of its own, so that a slow SMTP server does not delay the other jobs. */
export async function startWorker(dependencies: Dependencies): Promise<Pick<Runner, 'stop'>> {
  const options = createWorkerOptions(dependencies);
  const crontab = [...runJobSchedules, ...cleanupJobSchedules, purchaseJobSchedule, abandonedJobSchedule].join('\n');
  const runners = await Promise.all([
    startRunner({ ...options, parsedCronItems: [] }, jobName => MAIL_JOB_NAMES.includes(jobName)),
    startRunner({ ...options, crontab }, jobName => !MAIL_JOB_NAMES.includes(jobName)),
  ]);
  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
    },
  };
}
