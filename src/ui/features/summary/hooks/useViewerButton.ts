import { useTranslation } from 'react-i18next';
import { useGames } from '@data/games/queries';
import { isSamePlayDay } from '@domain/draft/playDay';
import { isUnfinished } from '@domain/games/listItems';
import type { Game, GameListItem } from '@domain/generated/api';
import type { ButtonProps } from '@ui/shared/components';
import { mdiPlay } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

function isNextGame(liveGame: GameListItem, game: Game): boolean {
  return (
    liveGame.hostId === game.hostId &&
    Date.parse(liveGame.startedAt) > Date.parse(game.startedAt) &&
    isSamePlayDay(liveGame.startedAt, game.startedAt) &&
    !isUnfinished(liveGame, new Date())
  );
}

/** The action of a user who is not the host of the final `game`: the host's next game, or else the run. */
export function useViewerButton(game: Game): ButtonProps | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nextGame = useGames({ status: 'live' }).data?.find(liveGame => isNextGame(liveGame, game));
  const { runId, squadName } = game;
  if (nextGame) {
    return {
      label: t('summary.watchNextGame'),
      icon: mdiPlay,
      onPress: () => navigation.replace('Game', { gameId: nextGame.id }),
    };
  }
  // Only the members of a squad get its name, and only they can open its runs.
  if (runId === null || squadName === null) {
    return null;
  }
  return { label: t('summary.openRun'), variant: 'secondary', onPress: () => navigation.push('RunDetail', { runId }) };
}
