import sql, { type Sql } from 'sql-template-tag';
import { buildGameSquadName, buildMemberCondition } from '../../lib/access.ts';
import type { Queryable } from '../../lib/database.ts';
import { createNotFoundError } from '../../lib/errors.ts';
import { createPage, type Page } from '../../lib/pagination.ts';
import { buildGameColumns } from './expressions.ts';
import { buildPageIdsQuery } from './listScans.ts';
import type { GameListQuery } from './requestSchemas.ts';
import type { GameListItem } from './schemas.ts';

/** A filter that limits a list to the games of one squad. Only its members may use it. */
interface SquadScope {
  resourceName: string;
  id: string;
  squadId: string | Sql;
}

function getSquadScope({ squadId, seasonId, runId }: GameListQuery): SquadScope | undefined {
  if (runId) {
    return { resourceName: 'run', id: runId, squadId: sql`(SELECT squad_id FROM runs WHERE id = ${runId})` };
  }
  if (seasonId) {
    return {
      resourceName: 'season',
      id: seasonId,
      squadId: sql`(SELECT squad_id FROM seasons WHERE id = ${seasonId})`,
    };
  }
  return squadId ? { resourceName: 'squad', id: squadId, squadId } : undefined;
}

/** The team of `subjectId`, from the `games` row in scope and the `result` row of `subjectId`. Null unless they play. */
function buildSubjectTeam(subjectId: string): Sql {
  return sql`CASE games.status
    WHEN 'final' THEN result.team
    ELSE (SELECT team FROM game_players WHERE user_id = ${subjectId} AND game_id = games.id)
  END`;
}

function buildSubjectJson(subjectId: string): Sql {
  const team = buildSubjectTeam(subjectId);
  return sql`CASE WHEN ${team} IS NOT NULL THEN json_build_object(
    'team', ${team}, 'outcome', result.outcome, 'points', result.points,
    'statCounts', coalesce(result.stat_counts, '{}')
  ) END`;
}

/** Selects the first teammate of `subjectId`, or else the first other player. It reads no row for a squad's game. */
function buildOtherPlayerQuery(subjectId: string, viewerId: string): Sql {
  return sql`
    SELECT coalesce(guest_name, (SELECT split_part(display_name, ' ', 1) FROM users WHERE id = other.user_id)) AS name,
      other.team <> ${buildSubjectTeam(subjectId)} AS is_opponent
    FROM game_players other
    WHERE ${buildGameSquadName(viewerId)} IS NULL
      AND other.game_id = games.id AND (other.user_id <> ${subjectId} OR other.guest_name IS NOT NULL)
    ORDER BY is_opponent, other.draft_index
    LIMIT 1`;
}

export async function listGames(
  database: Queryable,
  viewerId: string,
  query: GameListQuery,
): Promise<Page<GameListItem>> {
  const scope = getSquadScope(query);
  const isAllowed = scope ? buildMemberCondition(scope.squadId, viewerId) : sql`true`;
  const subjectId = query.userId ?? viewerId;
  const rows = await database.queryRowsAsJson<GameListItem>(sql`
    SELECT ${buildGameColumns(viewerId)}, ${buildSubjectJson(subjectId)} AS subject,
      other_player.name AS "otherPlayerName", other_player.is_opponent IS TRUE AS "isOtherPlayerOpponent"
    FROM games
    LEFT JOIN game_results result
      ON (result.user_id, result.started_at, result.game_id) = (${subjectId}, games.started_at, games.id)
    LEFT JOIN LATERAL (${buildOtherPlayerQuery(subjectId, viewerId)}) other_player ON true
    WHERE ${isAllowed} AND games.id = ANY(ARRAY(${buildPageIdsQuery(viewerId, query)}))
    ORDER BY games.started_at DESC, games.id DESC`);

  if (scope && rows.length === 0 && !(await database.hasRow(sql`SELECT WHERE ${isAllowed}`))) {
    throw createNotFoundError(scope.resourceName, scope.id);
  }
  return createPage(rows, query.limit, game => ({ timestamp: game.startedAt, id: game.id }));
}
