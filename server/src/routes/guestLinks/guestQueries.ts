import sql, { type Sql } from 'sql-template-tag';
import { buildMemberCondition } from '../../lib/access.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { DESCENDING_START_CURSOR, type PageQuery } from '../../lib/pagination.ts';
import type { Guest } from './schemas.ts';

/** Selects the `id` of each game of `guestId` that `hostId` hosted or that belongs to a squad of `hostId`. */
function buildOfferedGamesQuery(hostId: string | Sql, guestId: Sql): Sql {
  return sql`
    SELECT appearance.game_id AS id
    FROM guest_appearances appearance
    WHERE appearance.guest_id = ${guestId}
      AND (appearance.host_id = ${hostId} OR ${buildMemberCondition(sql`appearance.squad_id`, hostId)})`;
}

/** Selects the `id` of each game that the `guest_links` row in scope moves. A game that has its user is skipped. */
export const LINKABLE_GAMES_QUERY = sql`
  ${buildOfferedGamesQuery(sql`guest_links.host_id`, sql`guest_links.guest_id`)}
    AND NOT EXISTS (SELECT FROM game_players WHERE game_id = appearance.game_id AND user_id = guest_links.user_id)`;

/** Selects each named guest of the games that `hostId` hosted, with the name and the start of the latest one. */
function buildHostedGuestsQuery(hostId: string): Sql {
  return sql`
    SELECT DISTINCT ON (guest_id) guest_id AS "guestId", guest_name AS "guestName", started_at AS "lastPlayedAt"
    FROM guest_appearances
    WHERE host_id = ${hostId}
    ORDER BY guest_id, started_at DESC`;
}

export function listHostedGuests(
  database: Queryable,
  hostId: string,
  { limit, cursor = DESCENDING_START_CURSOR }: PageQuery,
): Promise<Guest[]> {
  return database.queryRows(sql`
    SELECT guests.*,
      (SELECT count(*) FROM (${buildOfferedGamesQuery(hostId, sql`"guestId"`)}) offered_games) AS "gameCount",
      (
        SELECT id FROM guest_links WHERE host_id = ${hostId} AND guest_id = "guestId" AND status = 'pending'
      ) AS "pendingLinkId"
    FROM (${buildHostedGuestsQuery(hostId)}) guests
    WHERE ("lastPlayedAt", "guestId") < (${cursor.timestamp}, ${cursor.id})
    ORDER BY "lastPlayedAt" DESC, "guestId" DESC
    LIMIT ${limit + 1}`);
}

export async function findHostedGuestName(
  database: Queryable,
  hostId: string,
  guestId: string,
): Promise<string | undefined> {
  const guest = await database.queryOptionalRow<{ guestName: string }>(
    sql`SELECT "guestName" FROM (${buildHostedGuestsQuery(hostId)}) guests WHERE "guestId" = ${guestId}`,
  );
  return guest?.guestName;
}

export function listLinkableGameIds(database: Queryable, linkId: string): Promise<string[]> {
  return database.queryIds(sql`
    SELECT linkable_games.id
    FROM guest_links, LATERAL (${LINKABLE_GAMES_QUERY}) linkable_games
    WHERE guest_links.id = ${linkId}`);
}

/** Changes those of `lockedGameIds` that are still linkable, and returns their number. */
export function replaceGuestWithUser(
  transaction: Transaction,
  linkId: string,
  lockedGameIds: string[],
): Promise<number> {
  return transaction.executeStatement(sql`
    UPDATE game_players player SET user_id = guest_links.user_id, guest_id = NULL, guest_name = NULL
    FROM guest_links
    WHERE guest_links.id = ${linkId} AND player.guest_id = guest_links.guest_id
      AND player.game_id = ANY(${lockedGameIds})
      AND EXISTS (${LINKABLE_GAMES_QUERY} AND appearance.game_id = player.game_id)`);
}
