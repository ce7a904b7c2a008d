import sql, { empty, type Sql } from 'sql-template-tag';
import type { Viewer } from '../../lib/access.ts';
import type { Queryable } from '../../lib/database.ts';
import { ASCENDING_START_CURSOR, DESCENDING_START_CURSOR } from '../../lib/pagination.ts';
import { buildIsoTimestamp } from '../../lib/timestamps.ts';
import { buildUserSummaryJson, type UserSummaryRow } from '../../lib/userSummary.ts';
import { CAN_MANAGE, HEADCOUNT, IS_IN_HEADCOUNT } from './queries.ts';
import type { RsvpAnswer, Run, RunFilter, RunListQuery, RunSummary } from './schemas.ts';
import { NEXT_WEEK_START } from './seriesQueries.ts';
import { getUpcomingCutoff } from './timing.ts';

export interface RunSummaryRow extends Omit<RunSummary, 'firstGoingUsers'> {
  firstGoingUsers: UserSummaryRow[];
}

interface RunRow extends RunSummaryRow, Omit<Run, keyof RunSummary | 'host' | 'rsvps' | 'membersWithoutRsvp'> {
  host: UserSummaryRow | null;
  rsvps: { user: UserSummaryRow; answer: RsvpAnswer; waitlistPosition: number | null }[];
  membersWithoutRsvp: UserSummaryRow[];
}

const ASCENDING_ORDER = { direction: sql`ASC`, cursorOperator: sql`>`, startCursor: ASCENDING_START_CURSOR };
const DESCENDING_ORDER = { direction: sql`DESC`, cursorOperator: sql`<`, startCursor: DESCENDING_START_CURSOR };

/** The waitlist of the `runs` row in scope. */
const WAITLIST = sql`(
  SELECT user_id, row_number() OVER (ORDER BY sequence_number) AS position
  FROM rsvps
  WHERE rsvps.run_id = runs.id AND rsvps.is_waitlisted
) waitlist`;

function buildSummaryColumns({ viewerId, now }: Viewer): Sql {
  return sql`
    runs.id, runs.squad_id AS "squadId", runs.sport, ${buildIsoTimestamp(sql`runs.starts_at`)} AS "startsAt",
    runs.location_text AS "locationText", runs.status, runs.capacity, ${HEADCOUNT} AS headcount,
    runs.series_id IS NOT NULL AS "repeatsWeekly", ${buildOverdueCondition(now)} AS "isOverdue",
    (SELECT name FROM squads WHERE squads.id = runs.squad_id) AS "squadName",
    (SELECT answer FROM rsvps WHERE run_id = runs.id AND user_id = ${viewerId}) AS "viewerAnswer",
    (SELECT position FROM ${WAITLIST} WHERE user_id = ${viewerId}) AS "viewerWaitlistPosition",
    to_json(ARRAY(
      SELECT ${buildUserSummaryJson('users')}
      FROM rsvps JOIN users ON users.id = rsvps.user_id
      WHERE rsvps.run_id = runs.id AND ${IS_IN_HEADCOUNT}
      ORDER BY rsvps.sequence_number
      LIMIT 3
    )) AS "firstGoingUsers"`;
}

function buildOverdueCondition(now: Date): Sql {
  return sql`(runs.status = 'scheduled' AND runs.starts_at < ${getUpcomingCutoff(now)})`;
}

function buildFilterCondition(filter: RunFilter, { viewerId, now }: Viewer): Sql {
  const cutoff = getUpcomingCutoff(now);
  switch (filter) {
    case 'upcoming':
      return sql`runs.starts_at >= ${cutoff}`;
    case 'mine':
      return sql`runs.starts_at >= ${cutoff} AND (
        runs.host_id = ${viewerId}
        OR (SELECT answer FROM rsvps WHERE run_id = runs.id AND user_id = ${viewerId}) IN ('going', 'maybe')
      )`;
    case 'overdue':
      return sql`runs.host_id = ${viewerId} AND ${buildOverdueCondition(now)}`;
    case 'past':
      return sql`runs.starts_at < ${cutoff}`;
  }
}

/** Reads at most one page from the index of each of the viewer's squads, and merges those pages. */
export function listRunRows(database: Queryable, viewer: Viewer, query: RunListQuery): Promise<RunSummaryRow[]> {
  const { filter, squadId, limit } = query;
  const { direction, cursorOperator, startCursor } =
    filter === 'past' || filter === 'overdue' ? DESCENDING_ORDER : ASCENDING_ORDER;
  const cursor = query.cursor ?? startCursor;
  const pageClause = sql`ORDER BY runs.starts_at ${direction}, runs.id ${direction} LIMIT ${limit + 1}`;
  return database.queryRowsAsJson(sql`
    SELECT ${buildSummaryColumns(viewer)}
    FROM squad_members
    CROSS JOIN LATERAL (
      SELECT * FROM runs
      WHERE runs.squad_id = squad_members.squad_id AND ${buildFilterCondition(filter, viewer)}
        AND (runs.starts_at, runs.id) ${cursorOperator} (${cursor.timestamp}, ${cursor.id})
      ${pageClause}
    ) runs
    WHERE squad_members.user_id = ${viewer.viewerId} ${squadId ? sql`AND squad_members.squad_id = ${squadId}` : empty}
    ${pageClause}`);
}

/** Returns undefined unless the viewer is a member of the run's squad. */
export function findRunRow(database: Queryable, viewer: Viewer, runId: string): Promise<RunRow | undefined> {
  return database.queryOptionalRow(sql`
    SELECT ${buildSummaryColumns(viewer)},
      runs.lat, runs.lng, runs.note, runs.guest_count AS "guestCount", ${CAN_MANAGE} AS "canManage",
      ${NEXT_WEEK_START} AS "nextWeekStartsAt",
      (SELECT ${buildUserSummaryJson('users')} FROM users WHERE users.id = runs.host_id) AS host,
      (SELECT id FROM games WHERE run_id = runs.id ORDER BY started_at, id LIMIT 1) AS "gameId",
      (SELECT count(*) FROM games WHERE run_id = runs.id) AS "gameCount",
      to_json(ARRAY(
        SELECT json_build_object(
          'user', ${buildUserSummaryJson('users')}, 'answer', answer, 'waitlistPosition', waitlist.position
        )
        FROM rsvps LEFT JOIN ${WAITLIST} USING (user_id) JOIN users ON users.id = rsvps.user_id
        WHERE rsvps.run_id = runs.id
        ORDER BY sequence_number
      )) AS rsvps,
      to_json(ARRAY(
        SELECT ${buildUserSummaryJson('users')}
        FROM squad_members member JOIN users ON users.id = member.user_id
        WHERE member.squad_id = runs.squad_id
          AND NOT EXISTS (SELECT FROM rsvps WHERE rsvps.run_id = runs.id AND rsvps.user_id = member.user_id)
        ORDER BY lower(users.display_name), users.id
      )) AS "membersWithoutRsvp"
    FROM runs JOIN squad_members USING (squad_id)
    WHERE runs.id = ${runId} AND squad_members.user_id = ${viewer.viewerId}`);
}
