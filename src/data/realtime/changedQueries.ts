import type { QueryKey } from '@tanstack/react-query';
import type { ServerFrame } from '@domain/generated/api';
import { queryKeys } from '../query/queryKeys';

/** The keys of the queries that can show the change that `frame` reports. */
export function listChangedQueryKeys(frame: ServerFrame): QueryKey[] {
  const { channels, games, highlights, messages, notifications, people, roster, runs, seasons, squads, stats } =
    queryKeys;
  switch (frame.type) {
    case 'game.updated':
      return frame.status === 'live'
        ? [games.detail(frame.gameId), games.lists]
        : [
            games.detail(frame.gameId),
            games.lists,
            stats.all,
            seasons.all,
            runs.all,
            people.all,
            highlights.all,
            roster,
          ];
    case 'highlights.updated':
      return [highlights.all];
    case 'run.updated':
      return [runs.detail(frame.runId), runs.lists, stats.runRecap(frame.runId)];
    case 'season.updated':
      return [seasons.all, games.list({ seasonId: frame.seasonId }), stats.all, people.all];
    case 'squad.updated':
      // Membership decides which runs, seasons, games and notifications are visible.
      return [squads.all, channels, roster, runs.all, seasons.all, stats.all, games.lists, notifications.all];
    case 'friends.updated':
      return [
        people.all,
        roster,
        stats.all,
        games.lists,
        highlights.all,
        channels,
        messages.all,
        squads.receivedInvites,
        notifications.all,
      ];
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
