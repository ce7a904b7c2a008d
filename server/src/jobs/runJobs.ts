export const runJobHandlers = {};

/** graphile-worker crontab lines. */
export const runJobSchedules: string[] = [];
