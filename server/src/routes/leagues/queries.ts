import sql from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';

export function getLeagueInterest(database: Queryable, userId: string): Promise<{ isInterested: boolean }> {
  return database.queryRow(
    sql`SELECT EXISTS (SELECT FROM league_interests WHERE user_id = ${userId}) AS "isInterested"`,
  );
}

export async function insertLeagueInterest(database: Queryable, userId: string, now: Date): Promise<void> {
  await database.executeStatement(
    sql`INSERT INTO league_interests (user_id, created_at) VALUES (${userId}, ${now}) ON CONFLICT DO NOTHING`,
  );
}

export async function deleteLeagueInterest(database: Queryable, userId: string): Promise<void> {
  await database.executeStatement(sql`DELETE FROM league_interests WHERE user_id = ${userId}`);
}
