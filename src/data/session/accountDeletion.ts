import { differenceInDays } from 'date-fns/differenceInDays';
import { LIMITS } from '@domain/generated/catalog';
import type { Session } from './session';

const DELETION_REQUEST_KEY = 'accountDeletionRequestedAt';

/** Never rejects, so that a full storage does not prevent the deletion. */
export async function saveDeletionRequest({ storage, reportError }: Session): Promise<void> {
  await storage.setItem(DELETION_REQUEST_KEY, new Date().toISOString()).catch(reportError);
}

/** False once the token could have expired since the request, because the account may then still exist. */
export async function hasRecentDeletionRequest({ storage }: Session): Promise<boolean> {
  const requestedAt = await storage.getItem(DELETION_REQUEST_KEY);
  return requestedAt !== null && differenceInDays(new Date(), requestedAt) < LIMITS.signIn.tokenIdleLifetimeDays;
}

/** Deletes the unsent items of a stopped session, with their files, and every stored key of its user. */
export async function deleteUserData({ games, chat, clips, storage }: Session): Promise<void> {
  await Promise.all([games, chat, clips].map(queue => queue.discardUnsentItems()));
  const keys = await storage.getAllKeys();
  await Promise.all(keys.map(key => storage.removeItem(key)));
}
