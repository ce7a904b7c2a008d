import { partialMatchKey, type Query, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import type { ServerFrame } from '@domain/generated/api';
import { GAME_DEPENDENT_KEYS } from '../games/gameCache';
import { RELATIONSHIP_DEPENDENT_KEYS } from '../people/mutations';
import { queryKeys } from '../query/queryKeys';
import { SQUAD_DEPENDENT_KEYS } from '../squads/squadCache';

function listChangedQueryKeys(frame: ServerFrame): QueryKey[] {
  const { channels, games, highlights, messages, notifications, people, runs, seasons, stats } = queryKeys;
  switch (frame.type) {
    case 'game.updated':
      return frame.status === 'live'
        ? [games.detail(frame.gameId), games.lists]
        : [games.detail(frame.gameId), ...GAME_DEPENDENT_KEYS];
    case 'highlights.updated':
      return [highlights.all];
    case 'run.updated':
      return [runs.detail(frame.runId), runs.lists, stats.runRecap(frame.runId)];
    case 'season.updated':
      return [seasons.all, games.list({ seasonId: frame.seasonId }), stats.all, people.all];
    case 'squad.updated':
      return SQUAD_DEPENDENT_KEYS;
    case 'friends.updated':
      return [people.all, ...RELATIONSHIP_DEPENDENT_KEYS];
    case 'message.new':
    case 'message.deleted':
      return [channels];
    case 'channel.updated':
      return [channels, messages.history(frame.channelId)];
    case 'notification.new':
    case 'notifications.updated':
      return [notifications.list, notifications.unreadCount];
    default:
      return [];
  }
}

function canShowLiveGame({ queryKey }: Query): boolean {
  return !partialMatchKey(queryKey, queryKeys.games.list({ status: 'final' }));
}

/** Selects the queries that can show the change that `frame` reports. */
export function listChangedQueries(frame: ServerFrame): QueryFilters[] {
  const predicate = frame.type === 'game.updated' && frame.status === 'live' ? canShowLiveGame : undefined;
  return listChangedQueryKeys(frame).map(queryKey => ({ queryKey, predicate }));
}
