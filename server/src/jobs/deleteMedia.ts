import sql, { raw } from 'sql-template-tag';
import type { Dependencies } from '../dependencies.ts';
import type { MediaOwner } from '../lib/mediaStore.ts';

/** Enqueued by the `delete_media` triggers. Keeps the files when a retried upload has created the row again. */
export async function deleteMedia({ database, mediaStore }: Dependencies, owner: MediaOwner): Promise<void> {
  const row = await database.queryOptionalRow(sql`SELECT id FROM ${raw(owner.tableName)} WHERE id = ${owner.id}`);
  if (!row) {
    await mediaStore.deleteFiles(owner);
  }
}
