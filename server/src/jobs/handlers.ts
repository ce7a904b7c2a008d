import { cleanupJobHandlers } from './cleanupJobs.ts';
import { deleteMedia } from './deleteMedia.ts';
import { purchaseJobHandlers } from './purchaseJobs.ts';
import { pushJobHandlers } from './pushJobs.ts';
import { runJobHandlers } from './runJobs.ts';
import { sendSignInCode } from './sendSignInCode.ts';

/** Each handler takes the Dependencies and its payload. */
export const jobHandlers = {
  sendSignInCode,
  deleteMedia,
  ...pushJobHandlers,
  ...runJobHandlers,
  ...purchaseJobHandlers,
  ...cleanupJobHandlers,
};

export type JobName = keyof typeof jobHandlers;
export type JobPayload<Name extends JobName> = Parameters<(typeof jobHandlers)[Name]>[1];
