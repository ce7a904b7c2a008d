import sql, { type Sql } from 'sql-template-tag';
import { buildMemberCondition } from '../../lib/access.ts';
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

const SUBJECT_JSON = sql`CASE WHEN subject.id IS NOT NULL THEN json_build_object(
  'team', subject.team, 'outcome', result.outcome, 'points', result.points,
  'statCounts', coalesce(result.stat_counts, '{}')
) END`;

const OTHER_PLAYER_NAME = sql`(
  SELECT coalesce(guest_name, (SELECT display_name FROM users WHERE users.id = other.user_id))
  FROM game_players other
  WHERE other.game_id = games.id AND other.id IS DISTINCT FROM subject.id
    AND (other.user_id IS NOT NULL OR other.guest_name IS NOT NULL)
  ORDER BY other.team <> subject.team, other.draft_index
  LIMIT 1
)`;

export async function listGames(
  database: Queryable,
  viewerId: string,
  query: GameListQuery,
): Promise<Page<GameListItem>> {
  const scope = getSquadScope(query);
  const isAllowed = scope ? buildMemberCondition(scope.squadId, viewerId) : sql`true`;
  const rows = await database.queryRows<GameListItem>(sql`
    SELECT ${buildGameColumns(viewerId)}, ${SUBJECT_JSON} AS subject, ${OTHER_PLAYER_NAME} AS "otherPlayerName"
    FROM games
    LEFT JOIN game_players subject ON subject.game_id = games.id AND subject.user_id = ${query.userId ?? viewerId}
    LEFT JOIN game_results result
      ON (result.user_id, result.started_at, result.game_id) = (subject.user_id, games.started_at, games.id)
    WHERE ${isAllowed} AND games.id = ANY(ARRAY(${buildPageIdsQuery(viewerId, query)}))
    ORDER BY games.started_at DESC, games.id DESC`);

  if (scope && rows.length === 0 && !(await database.hasRow(sql`SELECT WHERE ${isAllowed}`))) {
    throw createNotFoundError(scope.resourceName, scope.id);
  }
  return createPage(rows, query.limit, game => ({ timestamp: game.startedAt, id: game.id }));
}
