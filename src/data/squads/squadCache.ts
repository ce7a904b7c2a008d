import type { QueryClient } from '@tanstack/react-query';
import type { Game, Run, Season, Squad } from '@domain/generated/api';
import { invalidateQueries } from '../query/cacheUpdates';
import { queryKeys } from '../query/queryKeys';

/** These responses contain a squad's name, or depend on the user's membership. */
export const SQUAD_DEPENDENT_KEYS = [
  queryKeys.squads.all,
  queryKeys.channels,
  queryKeys.roster,
  queryKeys.runs.all,
  queryKeys.games.all,
  queryKeys.seasons.all,
  queryKeys.stats.all,
  queryKeys.notifications.all,
];

function omitSquad(squads: Squad[], squadId: string): Squad[] {
  return squads.filter(squad => squad.id !== squadId);
}

/** The ids of the squad's cached runs, seasons and games. */
function listCachedResourceIds(queryClient: QueryClient, squadId: string): string[] {
  return [queryKeys.runs.details, queryKeys.seasons.details, queryKeys.games.details]
    .flatMap(queryKey => queryClient.getQueriesData<Run | Season | Game>({ queryKey }))
    .flatMap(([, resource]) => (resource?.squadId === squadId ? resource.id : []));
}

/** Stores a squad that the user has created, joined or changed. */
export function storeSquad(queryClient: QueryClient, squad: Squad): void {
  queryClient.setQueryData(queryKeys.squads.detail(squad.id), squad);
  queryClient.setQueryData<Squad[]>(
    queryKeys.squads.list,
    squads =>
      squads && [...omitSquad(squads, squad.id), squad].sort((first, second) => first.name.localeCompare(second.name)),
  );
  invalidateQueries(queryClient, ...SQUAD_DEPENDENT_KEYS);
}

/** Removes a squad that the user has left or deleted. */
export function evictSquad(queryClient: QueryClient, squadId: string): void {
  queryClient.setQueryData<Squad[]>(queryKeys.squads.list, squads => squads && omitSquad(squads, squadId));
  // A refetch of a query whose key names the squad or one of its resources can answer 404.
  const evictedIds = [squadId, ...listCachedResourceIds(queryClient, squadId)];
  queryClient.removeQueries({ predicate: ({ queryHash }) => evictedIds.some(id => queryHash.includes(id)) });
  invalidateQueries(queryClient, ...SQUAD_DEPENDENT_KEYS);
}
