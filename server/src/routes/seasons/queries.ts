import sql, { type Sql } from 'sql-template-tag';
import { buildMemberCondition, type Viewer } from '../../lib/access.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { SEASON_MATCH_CONDITION } from '../games/expressions.ts';
import type { NewSeason, SeasonFields, SeasonSummary } from './schemas.ts';
import { CHAMPION_EXPRESSION, STANDINGS_EXPRESSION, type SeasonStandingRow } from './standingQueries.ts';

export type SeasonSummaryRow = Omit<SeasonSummary, 'progress' | 'champion'> & {
  /** The current date in the squad's time zone. */
  today: string;
  champion: SeasonStandingRow | null;
};

export type SeasonRow = SeasonSummaryRow & { standings: SeasonStandingRow[]; liveGameCount: number };

function buildSummaryColumns(now: Date): Sql {
  return sql`
    seasons.id, seasons.squad_id AS "squadId", squads.name AS "squadName", seasons.name, seasons.sport, seasons.status,
    seasons.starts_on AS "startsOn", seasons.ends_on AS "endsOn", seasons.ended_at AS "endedAt",
    seasons.champion_user_id AS "championUserId", ${CHAMPION_EXPRESSION} AS champion,
    coalesce(seasons.final_game_count, (SELECT count(*) FROM games WHERE games.season_id = seasons.id)) AS "gameCount",
    (${now}::timestamptz AT TIME ZONE squads.time_zone)::date AS today`;
}

function buildVisibleSeasonsJoin(viewerId: string): Sql {
  return sql`seasons JOIN squads ON squads.id = seasons.squad_id AND ${buildMemberCondition(sql`squads.id`, viewerId)}`;
}

function buildSeasonQuery({ viewerId, now }: Viewer): Sql {
  return sql`
    SELECT ${buildSummaryColumns(now)}, ${STANDINGS_EXPRESSION} AS standings,
      (
        SELECT count(*) FROM games
        WHERE games.squad_id = squads.id AND games.status = 'live' AND ${SEASON_MATCH_CONDITION}
      ) AS "liveGameCount"
    FROM ${buildVisibleSeasonsJoin(viewerId)}`;
}

export function findSeason(database: Queryable, seasonId: string, viewer: Viewer): Promise<SeasonRow | undefined> {
  return database.queryOptionalRow(sql`${buildSeasonQuery(viewer)} WHERE seasons.id = ${seasonId}`);
}

export function findActiveSeason(database: Queryable, squadId: string, viewer: Viewer): Promise<SeasonRow | undefined> {
  return database.queryOptionalRow(
    sql`${buildSeasonQuery(viewer)} WHERE seasons.squad_id = ${squadId} AND seasons.status = 'active'`,
  );
}

export function listSeasonRows(
  database: Queryable,
  squadId: string,
  { viewerId, now }: Viewer,
): Promise<SeasonSummaryRow[]> {
  return database.queryRows(sql`
    SELECT ${buildSummaryColumns(now)}
    FROM ${buildVisibleSeasonsJoin(viewerId)}
    WHERE seasons.squad_id = ${squadId}
    ORDER BY seasons.status = 'active' DESC, seasons.starts_on DESC, seasons.ended_at DESC, seasons.id`);
}

export async function findSeasonSquadId(database: Queryable, seasonId: string): Promise<string | undefined> {
  const season = await database.queryOptionalRow<{ squadId: string }>(
    sql`SELECT squad_id AS "squadId" FROM seasons WHERE id = ${seasonId}`,
  );
  return season?.squadId;
}

export async function findActiveSeasonId(database: Queryable, squadId: string): Promise<string | undefined> {
  const season = await database.queryOptionalRow<{ id: string }>(
    sql`SELECT id FROM seasons WHERE squad_id = ${squadId} AND status = 'active'`,
  );
  return season?.id;
}

/** Returns false when `season.id` already exists or the squad has an active season. */
export async function insertSeason(database: Queryable, season: NewSeason, now: Date): Promise<boolean> {
  const { id, squadId, name, sport, startsOn, endsOn } = season;
  const rowCount = await database.executeStatement(sql`
    INSERT INTO seasons (id, squad_id, name, sport, starts_on, ends_on, created_at)
    VALUES (${id}, ${squadId}, ${name}, ${sport}, ${startsOn}, ${endsOn}, ${now})
    ON CONFLICT DO NOTHING`);
  return rowCount > 0;
}

/** Returns undefined when the season has ended. */
export function findEditableFields(database: Queryable, seasonId: string): Promise<SeasonFields | undefined> {
  return database.queryOptionalRow(sql`
    SELECT name, sport, starts_on AS "startsOn", ends_on AS "endsOn"
    FROM seasons WHERE id = ${seasonId} AND status = 'active'`);
}

export async function updateSeasonRow(database: Queryable, seasonId: string, fields: SeasonFields): Promise<void> {
  const { name, sport, startsOn, endsOn } = fields;
  await database.executeStatement(sql`
    UPDATE seasons SET name = ${name}, sport = ${sport}, starts_on = ${startsOn}, ends_on = ${endsOn}
    WHERE id = ${seasonId}`);
}

/** Adds the matching final games that have no season to `seasonId`, and detaches its games that no longer match. */
export async function assignSeasonGames(transaction: Transaction, seasonId: string): Promise<void> {
  const matchingSeasonId = sql`CASE WHEN ${SEASON_MATCH_CONDITION} THEN seasons.id END`;
  const changedGameIds = await transaction.queryIds(sql`
    UPDATE games SET season_id = ${matchingSeasonId}
    FROM seasons
    JOIN squads ON squads.id = seasons.squad_id
    WHERE seasons.id = ${seasonId} AND games.squad_id = squads.id AND games.status = 'final'
      AND (games.season_id IS NULL OR games.season_id = seasons.id)
      AND games.season_id IS DISTINCT FROM ${matchingSeasonId}
    RETURNING games.id`);
  await transaction.executeStatement(sql`
    UPDATE game_results SET season_id = games.season_id
    FROM games
    WHERE games.id = ANY(${changedGameIds}) AND game_results.game_id = games.id`);
}

/** Returns false when the season has already ended. */
export async function markSeasonEnded(database: Queryable, seasonId: string, now: Date): Promise<boolean> {
  const rowCount = await database.executeStatement(sql`
    UPDATE seasons SET status = 'ended', ended_at = ${now},
      final_game_count = (SELECT count(*) FROM games WHERE games.season_id = seasons.id)
    WHERE id = ${seasonId} AND status = 'active'`);
  return rowCount > 0;
}

export async function updateChampion(database: Queryable, seasonId: string, championUserId: string): Promise<void> {
  await database.executeStatement(sql`UPDATE seasons SET champion_user_id = ${championUserId} WHERE id = ${seasonId}`);
}
