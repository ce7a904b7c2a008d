import sql from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';

interface ImageRow {
  id: string;
  ownerId: string;
  width: number;
  height: number;
}

/** Returns false when `image.id` already exists. */
export async function insertImage(database: Queryable, image: ImageRow, now: Date): Promise<boolean> {
  const rowCount = await database.executeStatement(sql`
    INSERT INTO images (id, owner_id, width, height, created_at)
    VALUES (${image.id}, ${image.ownerId}, ${image.width}, ${image.height}, ${now})
    ON CONFLICT DO NOTHING`);
  return rowCount > 0;
}

export function getImage(database: Queryable, imageId: string): Promise<ImageRow> {
  return database.queryRow(sql`SELECT id, owner_id AS "ownerId", width, height FROM images WHERE id = ${imageId}`);
}
