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

export function listChannelPositions(
  database: Queryable,
  userId: string,
): Promise<{ id: string; lastSequenceNumber: number }[]> {
  return database.queryRows(sql`
    SELECT channels.id, channels.last_sequence_number AS "lastSequenceNumber"
    FROM squad_members JOIN channels ON channels.squad_id = squad_members.squad_id
    WHERE squad_members.user_id = ${userId}`);
}

export async function findExistingTokenIds(database: Queryable, authTokenIds: string[]): Promise<Set<string>> {
  return new Set(await database.queryIds(sql`SELECT id FROM auth_tokens WHERE id = ANY(${authTokenIds})`));
}
