import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalGame } from '@data/games/queries';
import type { Game } from '@domain/generated/api';
import { IconButton } from '@ui/shared/components';
import { mdiDotsHorizontal } from '@ui/shared/generated/icons';
import { ScoreboardFooter } from '../components/ScoreboardFooter';
import { ScoreboardLayout } from '../components/ScoreboardLayout';
import { ScoreboardSheets } from '../components/ScoreboardSheets';
import { SyncIndicator } from '../components/SyncIndicator';
import { useScoreboard, type ScoreboardControls } from '../hooks/useScoreboard';

const HostScoreboard = memo(function HostScoreboard({
  game,
  controls,
}: {
  game: Game;
  controls: ScoreboardControls;
}): ReactNode {
  const { t } = useTranslation();
  const headerActions = useMemo(
    () => (
      <>
        <SyncIndicator gameId={game.id} />
        <IconButton
          icon={mdiDotsHorizontal}
          label={t('common.moreOptions')}
          onPress={() => controls.openSheet({ name: 'menu' })}
        />
      </>
    ),
    [game.id, controls, t],
  );
  return (
    <ScoreboardLayout
      game={game}
      controls={controls}
      headerActions={headerActions}
      footer={<ScoreboardFooter gameId={game.id} canUndo={game.events.length > 0} controls={controls} />}
    />
  );
});

/** A live game on the phone that scores it. */
export function ScoreboardScreen({ gameId }: { gameId: string }): ReactNode {
  const { sheet, controls } = useScoreboard(gameId);
  // A tap first renders only ScorePanel, which reads the store. The rest follows in a render that yields to input.
  const game = useDeferredValue(useLocalGame(gameId));
  return (
    game && (
      <>
        <HostScoreboard game={game} controls={controls} />
        {sheet && <ScoreboardSheets sheet={sheet} game={game} controls={controls} />}
      </>
    )
  );
}
