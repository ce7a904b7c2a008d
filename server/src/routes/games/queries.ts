import sql, { type Sql } from 'sql-template-tag';
import { buildGameVisibilityCondition, buildMemberCondition } from '../../lib/access.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import type { Sport } from '../../catalog/sports.ts';
import type { GameEnd, GameSettings, GameUpdate, NewGame } from './requestSchemas.ts';
import type { GameStatus } from './schemas.ts';

/** The game that a request names, and the user who sent it. */
export interface GameRequest {
  gameId: string;
  userId: string;
}

export interface GameParents {
  squadId: string | null;
  runId: string | null;
}

export interface GameState extends GameParents {
  id: string;
  sport: Sport;
  status: GameStatus;
  hostId: string | null;
  seasonId: string | null;
  revision: number;
  editableUntil: string | null;
  participantIds: string[];
}

export const NO_PARENTS: GameParents = { squadId: null, runId: null };

export function listGameStates(database: Queryable, gameIds: string[]): Promise<GameState[]> {
  return database.queryRows(sql`
    SELECT id, sport, status, host_id AS "hostId", squad_id AS "squadId", run_id AS "runId", season_id AS "seasonId",
      revision, editable_until AS "editableUntil", to_json(participant_ids) AS "participantIds"
    FROM games
    WHERE id = ANY(${gameIds})`);
}

export function isGameVisible(database: Queryable, { gameId, userId }: GameRequest): Promise<boolean> {
  return database.hasRow(sql`SELECT FROM games WHERE id = ${gameId} AND ${buildGameVisibilityCondition(userId)}`);
}

/**
 * Replaces a run outside the squad with null. A host who is not a member of the squad can keep the squad and the run
 * that the stored game has, and any other becomes null.
 */
export async function resolveParents(
  database: Queryable,
  { gameId, userId }: GameRequest,
  { squadId, runId }: GameSettings,
): Promise<GameParents> {
  const requestedSquadId = squadId === undefined ? sql`(SELECT squad_id FROM runs WHERE id = ${runId})` : squadId;
  const isMember = buildMemberCondition(sql`squads.id`, userId);
  const parents = await database.queryOptionalRow<GameParents>(sql`
    SELECT squads.id AS "squadId", runs.id AS "runId"
    FROM squads
    LEFT JOIN games stored ON stored.id = ${gameId} AND stored.squad_id = squads.id
    LEFT JOIN runs ON runs.id = ${runId} AND runs.squad_id = squads.id AND (${isMember} OR runs.id = stored.run_id)
    WHERE squads.id = ${requestedSquadId} AND (${isMember} OR stored.host_id = ${userId})`);
  return parents ?? NO_PARENTS;
}

function buildRunningSince(runningSince: string | null, now: Date): Sql {
  return runningSince === null ? sql`NULL::timestamptz` : sql`least(${runningSince}::timestamptz, ${now})`;
}

export async function insertGame(
  transaction: Transaction,
  hostId: string,
  game: NewGame & GameParents,
  now: Date,
): Promise<void> {
  const { startedAt, winByTwo = false, timer = { accumulatedSec: 0, runningSince: startedAt } } = game;
  await transaction.executeStatement(sql`
    INSERT INTO games (
      id, sport, host_id, squad_id, run_id, target_score, win_by_two,
      started_at, timer_accumulated_sec, timer_running_since, created_at
    ) VALUES (
      ${game.id}, ${game.sport}, ${hostId}, ${game.squadId}, ${game.runId}, ${game.targetScore}, ${winByTwo},
      least(${startedAt}::timestamptz, ${now}), ${timer.accumulatedSec}, ${buildRunningSince(timer.runningSince, now)},
      ${now}
    )`);
}

/** `startedAt` is clamped to the creation time, so that a future value does not advance with each update. */
export async function updateGameSettings(
  transaction: Transaction,
  gameId: string,
  update: GameUpdate & GameParents,
  now: Date,
): Promise<void> {
  const { revision, squadId, runId, targetScore, winByTwo = false, startedAt, timer } = update;
  const clampedStartedAt = sql`least(${startedAt}, created_at)`;
  await transaction.executeStatement(sql`
    UPDATE games SET
      revision = ${revision}, squad_id = ${squadId}, run_id = ${runId},
      target_score = ${targetScore}, win_by_two = ${winByTwo}, started_at = ${clampedStartedAt},
      ended_at = CASE WHEN status = 'final' THEN greatest(ended_at, ${clampedStartedAt}) END,
      timer_accumulated_sec = CASE WHEN status = 'live' THEN ${timer.accumulatedSec} ELSE elapsed_sec END,
      timer_running_since = CASE WHEN status = 'live' THEN ${buildRunningSince(timer.runningSince, now)} END
    WHERE id = ${gameId}`);
}

export async function markGameFinal(
  transaction: Transaction,
  gameId: string,
  { endedAt, elapsedSec, editableUntil }: GameEnd & { editableUntil: Date },
  now: Date,
): Promise<void> {
  await transaction.executeStatement(sql`
    UPDATE games SET
      status = 'final', ended_at = greatest(started_at, least(${endedAt}::timestamptz, ${now})),
      elapsed_sec = ${elapsedSec}, timer_accumulated_sec = ${elapsedSec}, timer_running_since = NULL,
      editable_until = ${editableUntil}
    WHERE id = ${gameId}`);
}

export async function replaceGameWithTombstone(
  transaction: Transaction,
  { gameId, userId }: GameRequest,
): Promise<void> {
  await transaction.executeStatement(sql`DELETE FROM games WHERE id = ${gameId} AND host_id = ${userId}`);
  await transaction.executeStatement(
    sql`INSERT INTO game_tombstones (host_id, game_id) VALUES (${userId}, ${gameId}) ON CONFLICT DO NOTHING`,
  );
}

export function hasGameTombstone(database: Queryable, { gameId, userId }: GameRequest): Promise<boolean> {
  return database.hasRow(sql`SELECT FROM game_tombstones WHERE host_id = ${userId} AND game_id = ${gameId}`);
}

export async function reopenRunWithoutFinalGame(transaction: Transaction, runId: string): Promise<void> {
  await transaction.executeStatement(sql`
    UPDATE runs SET status = 'scheduled'
    WHERE id = ${runId} AND status = 'played'
      AND NOT EXISTS (SELECT FROM games WHERE games.run_id = runs.id AND games.status = 'final')`);
}
