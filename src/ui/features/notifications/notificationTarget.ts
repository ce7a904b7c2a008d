import type { Notification } from '@domain/generated/api';
import type { ScreenProps } from '@ui/shared/navigation/types';

/** The screen that a notification opens: `url` from the system's notifications, `openScreen` from the app's list. */
interface NotificationTarget {
  url: string;
  openScreen: (navigation: Pick<ScreenProps<'Notifications'>['navigation'], 'push' | 'popTo'>) => void;
}

export function getRunTarget(runId: string): NotificationTarget {
  return { url: `runback://runs/${runId}`, openScreen: navigation => navigation.push('RunDetail', { runId }) };
}

export function getNotificationTarget({ kind, squad, run, game, season }: Notification): NotificationTarget {
  if (run) {
    return getRunTarget(run.id);
  }
  if (kind === 'tagged' && game) {
    return {
      url: `runback://games/${game.id}/highlights`,
      openScreen: navigation => navigation.push('HighlightList', { source: { type: 'game', gameId: game.id } }),
    };
  }
  if (game) {
    return {
      url: `runback://games/${game.id}`,
      openScreen: navigation => navigation.push('Game', { gameId: game.id }),
    };
  }
  if (season) {
    return {
      url: `runback://seasons/${season.id}`,
      openScreen: navigation => navigation.push('SeasonDetail', { seasonId: season.id }),
    };
  }
  if (kind === 'chat' && squad) {
    return {
      url: `runback://squads/${squad.id}/chat`,
      openScreen: navigation => navigation.push('SquadDetail', { squadId: squad.id, tab: 'chat' }),
    };
  }
  if (kind === 'friend_request') {
    return { url: 'runback://friends', openScreen: navigation => navigation.push('Friends') };
  }
  if (kind === 'guest_link') {
    return { url: 'runback://guests', openScreen: navigation => navigation.push('Guests', { tab: 'incoming' }) };
  }
  return { url: 'runback://squads', openScreen: navigation => navigation.popTo('Tabs', { screen: 'Squads' }) };
}
