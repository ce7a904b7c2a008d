import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { buildGameVisibilityCondition, buildSquadIdsQuery } from '../../lib/access.ts';
import { DESCENDING_START_CURSOR } from '../../lib/pagination.ts';
import type { GameListQuery } from './requestSchemas.ts';

/** Only the filters that are present reach the statement, so that each combination has its own plan. */
function buildFilters(table: Sql, { squadId, seasonId, runId, sport }: GameListQuery): Sql {
  return sql`
    ${squadId ? sql`AND ${table}.squad_id = ${squadId}` : empty}
    ${seasonId ? sql`AND ${table}.season_id = ${seasonId}` : empty}
    ${sport ? sql`AND ${table}.sport = ${sport}` : empty}
    ${runId ? sql`AND games.run_id = ${runId}` : empty}`;
}

/** `source` is a FROM list with a WHERE clause. `table` has the index that gives the order. */
function buildPageScan(source: Sql, table: Sql, gameId: Sql, query: GameListQuery): Sql {
  const { limit, cursor = DESCENDING_START_CURSOR } = query;
  return sql`(
    SELECT ${gameId} AS id, ${table}.started_at
    FROM ${source} ${buildFilters(table, query)}
      AND (${table}.started_at, ${gameId}) < (${cursor.timestamp}, ${cursor.id})
    ORDER BY ${table}.started_at DESC, ${gameId} DESC
    LIMIT ${limit + 1}
  )`;
}

/** The status is a literal, because a generic plan cannot match a parameter to a partial index. */
function buildGamesScan(condition: Sql, query: GameListQuery): Sql {
  const statusFilter = query.status ? raw(`AND games.status = '${query.status}'`) : empty;
  return buildPageScan(sql`games WHERE ${condition} ${statusFilter}`, sql`games`, sql`games.id`, query);
}

function buildPlayerScans(playerUserId: string, viewerId: string, query: GameListQuery): Sql[] {
  const isVisible = playerUserId === viewerId ? sql`true` : buildGameVisibilityCondition(viewerId);
  const liveScan = buildGamesScan(
    sql`games.id = ANY(ARRAY(SELECT game_id FROM game_players WHERE user_id = ${playerUserId} AND is_live))
      AND ${isVisible}`,
    query,
  );
  const finalScan = buildPageScan(
    sql`game_results LEFT JOIN games ON games.id = game_results.game_id
      WHERE game_results.user_id = ${playerUserId} AND ${isVisible}`,
    sql`game_results`,
    sql`game_results.game_id`,
    query,
  );
  const scanByStatus = { live: liveScan, final: finalScan };
  return query.status ? [scanByStatus[query.status]] : [liveScan, finalScan];
}

function buildScans(viewerId: string, query: GameListQuery): Sql[] {
  if (query.userId) {
    return buildPlayerScans(query.userId, viewerId, query);
  }
  if (query.squadId ?? query.seasonId ?? query.runId) {
    return [buildGamesScan(buildGameVisibilityCondition(viewerId), query)];
  }
  const ownScans = [
    buildGamesScan(sql`games.host_id = ${viewerId}`, query),
    ...buildPlayerScans(viewerId, viewerId, query),
  ];
  const isSquadGame = sql`games.squad_id = ANY(ARRAY(${buildSquadIdsQuery(viewerId)}))`;
  return query.status === 'live' ? [...ownScans, buildGamesScan(isSquadGame, query)] : ownScans;
}

/** Selects the `id` of each game of a page, by merging index scans that each stop after one page. */
export function buildPageIdsQuery(viewerId: string, query: GameListQuery): Sql {
  return sql`
    SELECT id FROM (${join(buildScans(viewerId, query), ' UNION ')}) scans
    ORDER BY started_at DESC, id DESC
    LIMIT ${query.limit + 1}`;
}
