import sql from 'sql-template-tag';
import { buildBlockCondition, buildFriendCondition, buildMemberCondition } from '../../lib/access.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { DESCENDING_START_CURSOR } from '../../lib/pagination.ts';
import { buildUserSummaryJson, type UserSummaryRow } from '../../lib/userSummary.ts';
import { LINKABLE_GAMES_QUERY } from './guestQueries.ts';
import type { GuestLink, GuestLinkQuery, NewGuestLink } from './schemas.ts';

export type GuestLinkRow = Omit<GuestLink, 'host' | 'user'> & { host: UserSummaryRow; user: UserSummaryRow };

const GUEST_LINKS_QUERY = sql`
  SELECT guest_links.id, guest_links.status, guest_links.guest_id AS "guestId", guest_links.guest_name AS "guestName",
    ${buildUserSummaryJson('host')} AS host, ${buildUserSummaryJson('users')} AS "user",
    coalesce(linked_game_count, (SELECT count(*) FROM (${LINKABLE_GAMES_QUERY}) linkable_games)) AS "gameCount",
    guest_links.created_at AS "createdAt"
  FROM guest_links
  JOIN users host ON host.id = guest_links.host_id
  JOIN users ON users.id = guest_links.user_id`;

export function findGuestLink(database: Queryable, linkId: string): Promise<GuestLinkRow | undefined> {
  return database.queryOptionalRow(sql`${GUEST_LINKS_QUERY} WHERE guest_links.id = ${linkId}`);
}

/** Leaves out incoming offers from hosts whom the viewer has blocked. */
export function listPendingGuestLinks(
  database: Queryable,
  viewerId: string,
  { direction, limit, cursor = DESCENDING_START_CURSOR }: GuestLinkQuery,
): Promise<GuestLinkRow[]> {
  const conditionByDirection = {
    incoming: sql`guest_links.user_id = ${viewerId} AND NOT ${buildBlockCondition(viewerId, sql`host.id`)}`,
    outgoing: sql`guest_links.host_id = ${viewerId}`,
  };
  return database.queryRows(sql`
    ${GUEST_LINKS_QUERY}
    WHERE ${conditionByDirection[direction]} AND guest_links.status = 'pending'
      AND (guest_links.created_at, guest_links.id) < (${cursor.timestamp}, ${cursor.id})
    ORDER BY guest_links.created_at DESC, guest_links.id DESC
    LIMIT ${limit + 1}`);
}

export function isFriendOrSquadMember(database: Queryable, hostId: string, userId: string): Promise<boolean> {
  return database.hasRow(sql`
    SELECT WHERE ${buildFriendCondition(hostId, userId)} OR EXISTS (
      SELECT FROM squad_members
      WHERE user_id = ${hostId} AND ${buildMemberCondition(sql`squad_members.squad_id`, userId)}
    )`);
}

/** Cancels the host's other pending offer of the same guest. Returns false when the id of `link` is stored. */
export async function replacePendingGuestLink(
  transaction: Transaction,
  link: NewGuestLink & { hostId: string; guestName: string },
  now: Date,
): Promise<boolean> {
  const { id, hostId, userId, guestId, guestName } = link;
  await transaction.executeStatement(sql`
    UPDATE guest_links SET status = 'cancelled'
    WHERE host_id = ${hostId} AND guest_id = ${guestId} AND status = 'pending'`);
  const insertedCount = await transaction.executeStatement(sql`
    INSERT INTO guest_links (id, host_id, user_id, guest_id, guest_name, created_at)
    VALUES (${id}, ${hostId}, ${userId}, ${guestId}, ${guestName}, ${now})
    ON CONFLICT (id) DO NOTHING`);
  return insertedCount > 0;
}

export async function markGuestLinkAccepted(
  transaction: Transaction,
  linkId: string,
  gameCount: number,
): Promise<void> {
  await transaction.executeStatement(
    sql`UPDATE guest_links SET status = 'accepted', linked_game_count = ${gameCount} WHERE id = ${linkId}`,
  );
}

export async function markGuestLinkCancelled(transaction: Transaction, linkId: string): Promise<void> {
  await transaction.executeStatement(sql`UPDATE guest_links SET status = 'cancelled' WHERE id = ${linkId}`);
}
