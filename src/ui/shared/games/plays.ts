import { t } from 'i18next';
import type { GamePlayer, StatEvent } from '@domain/generated/api';
import { games } from '../i18n/en/games';
import { getShortPlayerName } from './playerNames';

function hasSentence(statKey: string): statKey is keyof typeof games.plays {
  return statKey in games.plays;
}

/** "Maya hit a three", or "Team A scored 2" for a team event. */
export function formatPlay(event: StatEvent, players: GamePlayer[]): string {
  const player = players.find(({ id }) => id === event.playerRef);
  if (!player) {
    return t('games.teamPlay', { team: t(`common.teams.${event.team}`), count: event.points });
  }
  const name = getShortPlayerName(player, players);
  return hasSentence(event.statKey) ? t(`games.plays.${event.statKey}`, { name }) : t('games.otherPlay', { name });
}
