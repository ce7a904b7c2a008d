import sql, { type Sql } from 'sql-template-tag';
import { LIMITS } from '../../catalog/limits.ts';
import { buildMemberCondition } from '../../lib/access.ts';
import { addMilliseconds, DAY_MS } from '../../lib/clock.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { buildTemplateAssignments, STATE_COLUMNS, TEMPLATE_COLUMNS, type RunState } from './queries.ts';
import type { RunFields } from './schemas.ts';

interface DueSeries {
  id: string;
  squadId: string;
  hostId: string;
}

interface SeriesCapacity {
  capacity: number | null;
  guestCount: number;
}

interface LaterRun extends RunState {
  /** The start that the series assigns to the run's week. */
  seriesStartsAt: string;
}

/** True when the host of the `runs` row in scope is no longer a member of its squad. */
const HAS_FORMER_HOST = sql`NOT ${buildMemberCondition(sql`runs.squad_id`, sql`runs.host_id`)}`;

/** The `first_local_start` that gives the `runs` row in scope its current start. */
const FIRST_LOCAL_START = sql`(runs.starts_at AT TIME ZONE squads.time_zone) - runs.week_index * interval '1 week'`;

/** The start of the `week_index` in scope. Adding weeks to a local time keeps the hour across daylight saving. */
const WEEK_START = sql`((run_series.first_local_start + week_index * interval '1 week') AT TIME ZONE squads.time_zone)`;

/** The start of the week after the `runs` row in scope. Null for a run without a series. */
export const NEXT_WEEK_START = sql`(
  SELECT ${WEEK_START}
  FROM run_series JOIN squads ON squads.id = run_series.squad_id
  CROSS JOIN (SELECT runs.week_index + 1 AS week_index) next_week
  WHERE run_series.id = runs.series_id
)`;

/**
 * A row for each week of each series that follows the series' latest run and starts within the opening period.
 * A week that started while the server was down is not due: nobody could have answered it.
 */
function buildDueWeeks(now: Date): Sql {
  const periodEnd = addMilliseconds(now, LIMITS.run.openAheadDays * DAY_MS);
  return sql`(
    SELECT run_series.*, week_index, ${WEEK_START} AS starts_at
    FROM run_series
    JOIN squads ON squads.id = run_series.squad_id
    CROSS JOIN generate_series(
      (SELECT max(runs.week_index) + 1 FROM runs WHERE runs.series_id = run_series.id),
      ((${periodEnd}::timestamptz AT TIME ZONE squads.time_zone)::date - run_series.first_local_start::date) / 7
    ) AS week_index
    WHERE ${WEEK_START} > ${now} AND ${WEEK_START} <= ${periodEnd}
  ) due_weeks`;
}

export function listDueSeries(database: Queryable, now: Date): Promise<DueSeries[]> {
  return database.queryRows(
    sql`SELECT DISTINCT id, squad_id AS "squadId", host_id AS "hostId" FROM ${buildDueWeeks(now)}`,
  );
}

export function insertDueRuns(transaction: Transaction, seriesId: string, now: Date): Promise<RunState[]> {
  return transaction.queryRows(sql`
    INSERT INTO runs (series_id, squad_id, host_id, week_index, starts_at, created_at, ${TEMPLATE_COLUMNS})
    SELECT id, squad_id, host_id, week_index, starts_at, ${now}, ${TEMPLATE_COLUMNS}
    FROM ${buildDueWeeks(now)}
    WHERE id = ${seriesId}
    RETURNING ${STATE_COLUMNS}`);
}

/** Makes `userId` the host of the run unless its host is still a member of its squad. */
export async function replaceFormerHost(transaction: Transaction, runId: string, userId: string): Promise<void> {
  await transaction.executeStatement(
    sql`UPDATE runs SET host_id = ${userId} WHERE id = ${runId} AND ${HAS_FORMER_HOST}`,
  );
}

/** Makes the run the first of a new series. */
export async function insertSeries(transaction: Transaction, runId: string): Promise<void> {
  await transaction.executeStatement(sql`
    WITH series AS (
      INSERT INTO run_series (squad_id, host_id, first_local_start, ${TEMPLATE_COLUMNS})
      SELECT runs.squad_id, runs.host_id, ${FIRST_LOCAL_START}, ${TEMPLATE_COLUMNS}
      FROM runs JOIN squads ON squads.id = runs.squad_id
      WHERE runs.id = ${runId}
      RETURNING id
    )
    UPDATE runs SET series_id = series.id FROM series WHERE runs.id = ${runId}`);
}

/** Adds the later weeks that a stopped series had already opened to the new series of `runId`, so that none opens twice. */
export async function attachOpenedRuns(transaction: Transaction, runId: string): Promise<void> {
  const weekOffset = sql`extract(
    epoch FROM (runs.starts_at AT TIME ZONE squads.time_zone) - run_series.first_local_start
  ) / extract(epoch FROM interval '1 week')`;
  await transaction.executeStatement(sql`
    UPDATE runs
    SET series_id = opened_runs.series_id, host_id = opened_runs.host_id, week_index = opened_runs.week_index
    FROM (
      SELECT DISTINCT ON (${weekOffset}) runs.id, run_series.id AS series_id, run_series.host_id,
        ${weekOffset} AS week_index
      FROM runs first_run
      JOIN run_series ON run_series.id = first_run.series_id
      JOIN squads ON squads.id = first_run.squad_id
      JOIN runs ON (runs.squad_id, runs.sport) = (first_run.squad_id, first_run.sport)
        AND (runs.host_id = first_run.host_id OR ${HAS_FORMER_HOST})
      WHERE first_run.id = ${runId} AND runs.series_id IS NULL AND runs.status = 'scheduled'
        AND ${weekOffset} > first_run.week_index AND ${weekOffset} % 1 = 0
    ) opened_runs
    WHERE runs.id = opened_runs.id`);
}

/** Applies `fields` to the series of `run`. A new start is read from the row of `run`, so update that row first. */
export function updateSeries(
  transaction: Transaction,
  run: RunState,
  fields: RunFields,
): Promise<SeriesCapacity | undefined> {
  return transaction.queryOptionalRow(sql`
    UPDATE run_series SET ${buildTemplateAssignments(fields)},
      first_local_start = CASE WHEN ${fields.startsAt === undefined} THEN first_local_start ELSE (
        SELECT ${FIRST_LOCAL_START} FROM runs JOIN squads ON squads.id = runs.squad_id WHERE runs.id = ${run.id}
      ) END
    WHERE id = ${run.seriesId}
    RETURNING capacity, guest_count AS "guestCount"`);
}

export async function deleteSeries(transaction: Transaction, run: RunState): Promise<void> {
  await transaction.executeStatement(sql`DELETE FROM run_series WHERE id = ${run.seriesId}`);
}

/** The scheduled runs that follow `run` in its series. */
export function listLaterRuns(database: Queryable, run: RunState): Promise<LaterRun[]> {
  return database.queryRows(sql`
    SELECT ${STATE_COLUMNS}, ${WEEK_START} AS "seriesStartsAt"
    FROM runs JOIN run_series ON run_series.id = runs.series_id JOIN squads ON squads.id = runs.squad_id
    WHERE runs.series_id = ${run.seriesId} AND runs.week_index > ${run.weekIndex} AND runs.status = 'scheduled'`);
}
