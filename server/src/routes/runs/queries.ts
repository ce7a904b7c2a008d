import sql, { type Sql } from 'sql-template-tag';
import type { Sport } from '../../catalog/sports.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import type { NewRun, RunFields, RunStatus } from './schemas.ts';

const MAX_GAME_REVISION = 2 ** 31 - 1;

export interface RunReference {
  id: string;
  squadId: string;
}

export interface RunState extends RunReference {
  hostId: string | null;
  seriesId: string | null;
  weekIndex: number;
  status: RunStatus;
  startsAt: string;
  locationText: string;
  lat: number | null;
  lng: number | null;
  capacity: number | null;
  headcount: number;
}

/** A run as one member of its squad sees it. */
export interface MemberRun extends RunState {
  sport: Sport;
  note: string | null;
  revision: number;
  squadName: string;
  timeZone: string;
  canManage: boolean;
}

export const IS_IN_HEADCOUNT = sql`(rsvps.answer = 'going' AND NOT rsvps.is_waitlisted)`;

/** The headcount of the `runs` row in scope. */
export const HEADCOUNT = sql`(runs.guest_count + (
  SELECT count(*) FROM rsvps WHERE rsvps.run_id = runs.id AND ${IS_IN_HEADCOUNT}
))`;

/** True when the `squad_members` row in scope may manage the `runs` row in scope. */
export const CAN_MANAGE = sql`(squad_members.role = 'admin' OR squad_members.user_id IS NOT DISTINCT FROM runs.host_id)`;

export const STATE_COLUMNS = sql`
  runs.id, runs.squad_id AS "squadId", runs.host_id AS "hostId", runs.series_id AS "seriesId",
  runs.week_index AS "weekIndex", runs.status, runs.starts_at AS "startsAt", runs.location_text AS "locationText",
  runs.lat, runs.lng, runs.capacity, ${HEADCOUNT} AS headcount`;

/** The columns that a series copies to each of its runs. */
export const TEMPLATE_COLUMNS = sql`sport, location_text, lat, lng, note, capacity, guest_count`;

/** Assigns TEMPLATE_COLUMNS. An undefined field keeps its stored value. */
export function buildTemplateAssignments(fields: RunFields): Sql {
  const { sport, locationText, lat, lng, note, capacity, guestCount } = fields;
  return sql`
    sport = coalesce(${sport}, sport),
    location_text = coalesce(${locationText}, location_text),
    lat = CASE WHEN ${lat === undefined} THEN lat ELSE ${lat} END,
    lng = CASE WHEN ${lng === undefined} THEN lng ELSE ${lng} END,
    note = CASE WHEN ${note === undefined} THEN note ELSE ${note} END,
    capacity = CASE WHEN ${capacity === undefined} THEN capacity ELSE ${capacity} END,
    guest_count = coalesce(${guestCount}, guest_count)`;
}

export function findRunState(database: Queryable, runId: string): Promise<RunState | undefined> {
  return database.queryOptionalRow(sql`SELECT ${STATE_COLUMNS} FROM runs WHERE id = ${runId}`);
}

/** Returns undefined unless `userId` is a member of the run's squad. */
export function findMemberRun(database: Queryable, runId: string, userId: string): Promise<MemberRun | undefined> {
  return database.queryOptionalRow(sql`
    SELECT ${STATE_COLUMNS}, runs.sport, runs.note, runs.revision,
      squads.name AS "squadName", squads.time_zone AS "timeZone", ${CAN_MANAGE} AS "canManage"
    FROM runs JOIN squad_members USING (squad_id) JOIN squads ON squads.id = runs.squad_id
    WHERE runs.id = ${runId} AND squad_members.user_id = ${userId}`);
}

export function listFutureRunsOfHost(database: Queryable, hostId: string, now: Date): Promise<RunState[]> {
  return database.queryRows(sql`
    SELECT ${STATE_COLUMNS} FROM runs
    WHERE host_id = ${hostId} AND status = 'scheduled' AND starts_at > ${now}
    ORDER BY squad_id`);
}

/** Returns false when `run.id` already exists. */
export async function insertRun(transaction: Transaction, run: NewRun, hostId: string, now: Date): Promise<boolean> {
  const { id, squadId, startsAt, sport, locationText, lat, lng, note, capacity, guestCount = 0 } = run;
  const rowCount = await transaction.executeStatement(sql`
    INSERT INTO runs (id, squad_id, host_id, starts_at, created_at, ${TEMPLATE_COLUMNS})
    VALUES (${id}, ${squadId}, ${hostId}, ${startsAt}, ${now},
      ${sport}, ${locationText}, ${lat}, ${lng}, ${note}, ${capacity}, ${guestCount})
    ON CONFLICT (id) DO NOTHING`);
  return rowCount > 0;
}

export function updateRunFields(transaction: Transaction, runId: string, fields: RunFields): Promise<RunState> {
  return transaction.queryRow(sql`
    UPDATE runs
    SET starts_at = coalesce(${fields.startsAt}, starts_at), revision = revision + 1, ${buildTemplateAssignments(fields)}
    WHERE id = ${runId}
    RETURNING ${STATE_COLUMNS}`);
}

/** Returns false, and changes nothing, unless the run has status `scheduled`. */
export async function updateRunStatus(transaction: Transaction, runId: string, status: RunStatus): Promise<boolean> {
  const rowCount = await transaction.executeStatement(
    sql`UPDATE runs SET status = ${status}, revision = revision + 1 WHERE id = ${runId} AND status = 'scheduled'`,
  );
  return rowCount > 0;
}

/** Raises the game's revision, so that an unsent edit on its host's phone is rebased and does not undo the move. */
export async function moveGameToRun(transaction: Transaction, gameId: string, run: RunReference): Promise<void> {
  await transaction.executeStatement(sql`
    UPDATE games
    SET squad_id = ${run.squadId}, run_id = ${run.id}, revision = least(revision::bigint + 1, ${MAX_GAME_REVISION})
    WHERE id = ${gameId} AND run_id IS DISTINCT FROM ${run.id}`);
}
