import type { QueryClient } from '@tanstack/react-query';
import { pickChangedFields } from '@domain/changes';
import type { Season, SeasonSummary } from '@domain/generated/api';
import { readBody } from '../api/client';
import { invalidateQueries } from '../query/cacheUpdates';
import { queryKeys } from '../query/queryKeys';
import type { SessionContext } from '../session/sessionContext';

type SeasonFields = Pick<Season, 'name' | 'sport' | 'startsOn' | 'endsOn'>;
type NewSeason = SeasonFields & Pick<Season, 'id' | 'squadId'>;

function storeActiveSeason(queryClient: QueryClient, season: Season): void {
  queryClient.setQueryData(queryKeys.seasons.active(season.squadId), season);
  invalidateQueries(queryClient, queryKeys.seasons.all, queryKeys.games.all);
}

/** An omitted field keeps its value on the server. */
export async function updateSeason(
  { api, queryClient }: SessionContext,
  id: string,
  body: Partial<SeasonFields>,
): Promise<void> {
  storeActiveSeason(queryClient, await readBody(api.PATCH('/seasons/{id}', { params: { path: { id } }, body })));
}

export async function startSeason(session: SessionContext, { id, squadId, ...fields }: NewSeason): Promise<void> {
  const season = await readBody(session.api.POST('/seasons', { body: { id, squadId, ...fields } }));
  storeActiveSeason(session.queryClient, season);
  // After a lost response, the server answers with the first attempt's season, and the form may have changed since.
  const changes = pickChangedFields(season, fields);
  if (Object.keys(changes).length > 0) {
    await updateSeason(session, id, changes);
  }
}

export async function endSeason(
  { api, queryClient }: SessionContext,
  { id, championUserId }: Pick<Season, 'id' | 'championUserId'>,
): Promise<void> {
  const season = await readBody(api.POST('/seasons/{id}/end', { params: { path: { id } }, body: { championUserId } }));
  queryClient.setQueryData(queryKeys.seasons.detail(id), season);
  queryClient.setQueryData(queryKeys.seasons.active(season.squadId), null);
  queryClient.setQueryData<SeasonSummary[]>(
    queryKeys.seasons.list(season.squadId),
    seasons => seasons && [season, ...seasons.filter(other => other.id !== id)],
  );
  // The champion's profile lists their titles.
  invalidateQueries(queryClient, queryKeys.seasons.all, queryKeys.people.all, queryKeys.stats.all);
}
