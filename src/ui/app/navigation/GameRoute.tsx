import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGame, useIsScoredLocally } from '@data/games/queries';
import { ScoreboardScreen } from '@ui/features/scoreboard/screens/ScoreboardScreen';
import { WatchGameScreen } from '@ui/features/scoreboard/screens/WatchGameScreen';
import { GameSummaryScreen } from '@ui/features/summary/screens/GameSummaryScreen';
import { getVisibleData, QueryFallback, Screen, ScreenHeader, ScrollContent, Skeleton } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation/types';

function GameViewer({ gameId }: { gameId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGame(gameId);
  const game = getVisibleData(query);

  if (!game) {
    return (
      <Screen header={<ScreenHeader title={t('scoreboard.game')} />} offlineMessage={null}>
        <ScrollContent>
          <QueryFallback
            query={query}
            goneTitle={t('scoreboard.gone')}
            skeleton={<Skeleton cardHeights={[150, 116]} rowCount={5} />}
          />
        </ScrollContent>
      </Screen>
    );
  }
  if (game.status === 'final') {
    return <GameSummaryScreen game={game} />;
  }
  return <WatchGameScreen game={game} />;
}

/** One route serves every state of a game, so that an open screen follows the game when it ends. */
export function GameRoute({ route }: ScreenProps<'Game'>): ReactNode {
  const { gameId } = route.params;
  const isScoredLocally = useIsScoredLocally(gameId);
  return isScoredLocally ? (
    <ScoreboardScreen key={gameId} gameId={gameId} />
  ) : (
    <GameViewer key={gameId} gameId={gameId} />
  );
}
