import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import sql from 'sql-template-tag';
import { LIMITS } from '../catalog/limits.ts';
import type { Dependencies } from '../dependencies.ts';
import { addMilliseconds, DAY_MS, HOUR_MS, type Clock } from '../lib/clock.ts';
import { UNREFERENCED_IMAGE_CONDITION } from '../lib/images.ts';

/** A code expires sooner, but the hourly limits count it for this long. */
const SIGN_IN_CODE_RETENTION_MS = HOUR_MS;

/** Longer than an upload URL lives. A phone that returns later creates its highlight again. */
const INCOMPLETE_UPLOAD_RETENTION_MS = 2 * DAY_MS;

const TEMPORARY_FILE_RETENTION_MS = DAY_MS;

/** The message that references an uploaded image may stay queued on a phone that is offline or signed out. */
const UNREFERENCED_IMAGE_RETENTION_MS = 90 * DAY_MS;

const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;

function getCutoffTime(clock: Clock, retentionMs: number): Date {
  return addMilliseconds(clock.getCurrentTime(), -retentionMs);
}

async function deleteExpiredSignInCodes({ database, clock }: Dependencies): Promise<void> {
  const cutoffTime = getCutoffTime(clock, SIGN_IN_CODE_RETENTION_MS);
  await database.executeStatement(sql`DELETE FROM sign_in_codes WHERE created_at <= ${cutoffTime}`);
}

async function deleteIdleTokens({ database, clock }: Dependencies): Promise<void> {
  const cutoffTime = getCutoffTime(clock, LIMITS.signIn.tokenIdleLifetimeDays * DAY_MS);
  await database.executeStatement(sql`DELETE FROM auth_tokens WHERE last_used_at <= ${cutoffTime}`);
}

async function deleteAbandonedUploads({ database, clock }: Dependencies): Promise<void> {
  const cutoffTime = getCutoffTime(clock, INCOMPLETE_UPLOAD_RETENTION_MS);
  await database.executeStatement(
    sql`DELETE FROM highlights WHERE upload_state <> 'uploaded' AND upload_requested_at <= ${cutoffTime}`,
  );
}

async function deleteUnreferencedImages({ database, clock }: Dependencies): Promise<void> {
  const cutoffTime = getCutoffTime(clock, UNREFERENCED_IMAGE_RETENTION_MS);
  await database.executeStatement(
    sql`DELETE FROM images WHERE created_at <= ${cutoffTime} AND ${UNREFERENCED_IMAGE_CONDITION}`,
  );
}

async function deleteOldNotifications({ database, clock }: Dependencies): Promise<void> {
  const cutoffTime = getCutoffTime(clock, NOTIFICATION_RETENTION_MS);
  await database.executeStatement(sql`DELETE FROM notifications WHERE created_at <= ${cutoffTime}`);
}

/** A process that is killed during an upload leaves its temporary file behind. */
async function deleteStaleTemporaryFiles({ mediaStore, clock }: Dependencies): Promise<void> {
  const cutoffTime = getCutoffTime(clock, TEMPORARY_FILE_RETENTION_MS);
  await mkdir(mediaStore.temporaryDirectory, { recursive: true });
  for (const fileName of await readdir(mediaStore.temporaryDirectory)) {
    const filePath = path.join(mediaStore.temporaryDirectory, fileName);
    // An upload that ends during this loop removes its own file.
    const stats = await stat(filePath).catch(() => undefined);
    if (stats && stats.mtime <= cutoffTime) {
      await rm(filePath, { force: true });
    }
  }
}

export const cleanupJobHandlers = {
  deleteExpiredSignInCodes,
  deleteIdleTokens,
  deleteAbandonedUploads,
  deleteUnreferencedImages,
  deleteOldNotifications,
  deleteStaleTemporaryFiles,
};

/** graphile-worker crontab lines. */
export const cleanupJobSchedules = [
  '10 * * * * deleteExpiredSignInCodes',
  '20 * * * * deleteAbandonedUploads',
  '30 * * * * deleteStaleTemporaryFiles',
  '40 8 * * * deleteIdleTokens',
  '50 8 * * * deleteUnreferencedImages',
  '0 9 * * * deleteOldNotifications',
];
