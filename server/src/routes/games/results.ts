import sql from 'sql-template-tag';
import type { Transaction } from '../../lib/database.ts';
import { buildOpposingTeam, EVENT_TOTAL_COLUMNS, GAME_WINNER, SEASON_MATCH_CONDITION } from './expressions.ts';
import type { GameStatus } from './schemas.ts';

/** The season of the `games` row in scope. An ended season keeps a game of its squad and accepts no new one. */
const SEASON_ID = sql`coalesce(
  (
    SELECT seasons.id FROM seasons
    WHERE seasons.id = games.season_id AND seasons.squad_id = games.squad_id AND seasons.status = 'ended'
  ),
  (
    SELECT seasons.id FROM seasons JOIN squads ON squads.id = seasons.squad_id
    WHERE seasons.squad_id = games.squad_id AND seasons.status = 'active' AND games.status = 'final'
      AND ${SEASON_MATCH_CONDITION}
  )
)`;

/** The ids of the host and the players of the `games` row in scope. */
const PARTICIPANT_IDS = sql`ARRAY(
  SELECT user_id FROM game_players WHERE game_id = games.id AND user_id IS NOT NULL
  UNION SELECT games.host_id WHERE games.host_id IS NOT NULL
)`;

/** The outcome for the `player` row in scope, or null while the `games` row is live. */
const PLAYER_OUTCOME = sql`CASE ${GAME_WINNER}
  WHEN 'tie' THEN 'tie' WHEN player.team THEN 'win' WHEN ${buildOpposingTeam(sql`player.team`)} THEN 'loss'
END`;

function updateDerivedColumns(transaction: Transaction, gameIds: string[]): Promise<{ status: GameStatus }[]> {
  return transaction.queryRows(sql`
    UPDATE games SET
      (score_a, score_b, event_count) = (
        SELECT ${EVENT_TOTAL_COLUMNS} FROM stat_events WHERE game_id = games.id AND NOT is_deleted
      ),
      season_id = ${SEASON_ID},
      participant_ids = ${PARTICIPANT_IDS}
    WHERE id = ANY(${gameIds})
    RETURNING status`);
}

async function replaceGuestAppearances(transaction: Transaction, gameIds: string[]): Promise<void> {
  await transaction.executeStatement(sql`DELETE FROM guest_appearances WHERE game_id = ANY(${gameIds})`);
  await transaction.executeStatement(sql`
    INSERT INTO guest_appearances (game_id, player_id, guest_id, guest_name, host_id, squad_id, sport, started_at, outcome)
    SELECT games.id, player.id, guest_id, guest_name, host_id, squad_id, sport, started_at, ${PLAYER_OUTCOME}
    FROM games JOIN game_players player ON player.game_id = games.id
    WHERE games.id = ANY(${gameIds}) AND guest_name IS NOT NULL`);
}

async function replaceResultRows(transaction: Transaction, gameIds: string[]): Promise<void> {
  await transaction.executeStatement(sql`DELETE FROM game_results WHERE game_id = ANY(${gameIds})`);
  await transaction.executeStatement(sql`
    INSERT INTO game_results (
      game_id, player_id, user_id, guest_id, squad_id, season_id, sport, started_at, team,
      outcome, points, stat_counts, counts_toward_averages, teammate_ids
    )
    SELECT games.id, player.id, player.user_id, player.guest_id, games.squad_id, games.season_id, games.sport,
      games.started_at, player.team,
      ${PLAYER_OUTCOME},
      box_score.points, box_score.stat_counts, 2 * team_events.points <= games.score_a + games.score_b,
      ARRAY(SELECT user_id FROM game_players WHERE game_id = games.id AND team = player.team AND user_id <> player.user_id)
    FROM games
    CROSS JOIN LATERAL (
      SELECT coalesce(sum(points), 0) AS points FROM stat_events
      WHERE game_id = games.id AND player_id IS NULL AND NOT is_deleted
    ) team_events
    JOIN game_players player ON player.game_id = games.id
    CROSS JOIN LATERAL (
      SELECT coalesce(sum(points), 0) AS points, coalesce(jsonb_object_agg(stat_key, stat_count), '{}') AS stat_counts
      FROM (
        SELECT stat_key, count(*) AS stat_count, sum(points) FILTER (WHERE team = player.team) AS points
        FROM stat_events
        WHERE game_id = games.id AND player_id = player.id AND NOT is_deleted
        GROUP BY stat_key
      ) stat_totals
    ) box_score
    WHERE games.id = ANY(${gameIds}) AND games.status = 'final'`);
  await transaction.executeStatement(sql`
    UPDATE game_players SET is_live = false
    FROM games
    WHERE games.id = ANY(${gameIds}) AND games.status = 'final' AND game_id = games.id AND is_live`);
}

async function markRunsPlayed(transaction: Transaction, gameIds: string[]): Promise<void> {
  await transaction.executeStatement(sql`
    UPDATE runs SET status = 'played'
    FROM games
    WHERE games.id = ANY(${gameIds}) AND games.status = 'final'
      AND runs.id = games.run_id AND runs.status = 'scheduled'`);
}

/**
 * Recomputes everything that derives from the games' events, players and settings: the score, the participants and the
 * guests and, for a final game, its season, its result rows and its run's status. The caller holds the locks of the
 * squads, runs and games.
 */
export async function rewriteGameResults(transaction: Transaction, gameIds: string[]): Promise<void> {
  const games = await updateDerivedColumns(transaction, gameIds);
  await replaceGuestAppearances(transaction, gameIds);
  if (games.some(game => game.status === 'final')) {
    await replaceResultRows(transaction, gameIds);
    await markRunsPlayed(transaction, gameIds);
  }
}
