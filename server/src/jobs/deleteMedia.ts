import sql, { raw } from 'sql-template-tag';
import type { Dependencies } from '../dependencies.ts';
import type { MediaOwner } from '../lib/mediaStore.ts';

/** Enqueued by the `delete_media` triggers. Keeps the files when a retried upload has created the row again. */
export async function deleteMedia({ database, mediaStore }: Dependencies, owner: MediaOwner): Promise<void> {
  const hasOwnerRow = await database.hasRow(sql`SELECT FROM ${raw(owner.tableName)} WHERE id = ${owner.id}`);
  if (!hasOwnerRow) {
    await mediaStore.deleteFiles(owner);
  }
}
