import sql from 'sql-template-tag';
import type { Queryable } from '../lib/database.ts';

export async function getMemberIdsBySquadId(database: Queryable, squadIds: string[]): Promise<Map<string, string[]>> {
  if (squadIds.length === 0) {
    return new Map();
  }
  const rows = await database.queryRows<{ squadId: string; userIds: string[] }>(sql`
    SELECT squad_id AS "squadId", json_agg(user_id) AS "userIds"
    FROM squad_members
    WHERE squad_id = ANY(${squadIds})
    GROUP BY squad_id`);
  return new Map(rows.map(row => [row.squadId, row.userIds]));
}

export async function findExistingTokenIds(database: Queryable, authTokenIds: string[]): Promise<Set<string>> {
  const rows = await database.queryRows<{ id: string }>(
    sql`SELECT id FROM auth_tokens WHERE id = ANY(${authTokenIds})`,
  );
  return new Set(rows.map(row => row.id));
}
