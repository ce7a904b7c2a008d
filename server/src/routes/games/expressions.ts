import sql, { type Sql } from 'sql-template-tag';
import { buildGameSquadName } from '../../lib/access.ts';
import { buildIsoTimestamp } from '../../lib/timestamps.ts';

/** The winner of the `games` row in scope: 'A', 'B', 'tie', or null while it is live. */
export const GAME_WINNER = sql`CASE
  WHEN games.status = 'live' THEN NULL
  WHEN games.score_a > games.score_b THEN 'A'
  WHEN games.score_a < games.score_b THEN 'B'
  ELSE 'tie'
END`;

/** Selects the fields that a game and a list item share, from the `games` row in scope. */
export function buildGameColumns(viewerId: string): Sql {
  return sql`
    games.id, games.sport, games.status, games.host_id AS "hostId", games.squad_id AS "squadId",
    ${buildGameSquadName(viewerId)} AS "squadName",
    games.run_id AS "runId", games.season_id AS "seasonId", games.score_a AS "scoreA", games.score_b AS "scoreB",
    ${GAME_WINNER} AS winner,
    games.target_score AS "targetScore", games.win_by_two AS "winByTwo",
    ${buildIsoTimestamp(sql`games.started_at`)} AS "startedAt"`;
}

/** Aggregates events into the `games` columns of the same names. */
export const EVENT_TOTAL_COLUMNS = sql`
  coalesce(sum(points) FILTER (WHERE team = 'A'), 0) AS score_a,
  coalesce(sum(points) FILTER (WHERE team = 'B'), 0) AS score_b,
  count(*) AS event_count`;

/** True when the `games` row has the sport of the `seasons` row and, in the zone of the `squads` row, one of its dates. */
export const SEASON_MATCH_CONDITION = sql`(seasons.sport IS NULL OR seasons.sport = games.sport)
  AND (games.started_at AT TIME ZONE squads.time_zone)::date BETWEEN seasons.starts_on AND seasons.ends_on`;

export function buildOpposingTeam(team: Sql): Sql {
  return sql`CASE ${team} WHEN 'A' THEN 'B' WHEN 'B' THEN 'A' END`;
}
