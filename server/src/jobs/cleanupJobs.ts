export const cleanupJobHandlers = {};

/** graphile-worker crontab lines. */
export const cleanupJobSchedules: string[] = [];
