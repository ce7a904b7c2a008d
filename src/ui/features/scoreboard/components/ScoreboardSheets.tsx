import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { resetTimer } from '@domain/games/timer';
import type { Game } from '@domain/generated/api';
import { ConfirmationSheet, MenuSheet } from '@ui/shared/components';
import { mdiAccountPlusOutline, mdiPencilOutline, mdiTrashCanOutline } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import type { ScoreboardControls, ScoreboardSheet } from '../hooks/useScoreboard';
import { CreditSheet } from './CreditSheet';
import { DiscardGameSheet } from './DiscardGameSheet';
import { EndGameSheet } from './EndGameSheet';
import { StatSheet } from './StatSheet';

interface ScoreboardSheetsProps {
  sheet: ScoreboardSheet;
  game: Game;
  controls: ScoreboardControls;
}

export function ScoreboardSheets({ sheet, game, controls }: ScoreboardSheetsProps): ReactNode {
  const { t } = useTranslation();
  const { games } = useSession();
  const navigation = useAppNavigation();
  const { openSheet, closeSheet } = controls;

  switch (sheet.name) {
    case 'stats':
      return <StatSheet game={game} player={sheet.player} controls={controls} />;
    case 'credit':
      return <CreditSheet game={game} event={sheet.event} onClose={closeSheet} />;
    case 'endGame':
      return <EndGameSheet game={game} onClose={closeSheet} />;
    case 'discardGame':
      return <DiscardGameSheet game={game} onClose={closeSheet} />;
    case 'resetTimer':
      return (
        <ConfirmationSheet
          title={t('scoreboard.timer.resetTitle')}
          message={t('scoreboard.timer.resetMessage')}
          confirmLabel={t('scoreboard.timer.resetConfirm')}
          onConfirm={() => games.updateTimer(game.id, resetTimer)}
          onClose={closeSheet}
        />
      );
    case 'menu':
      return (
        <MenuSheet
          title={t('scoreboard.menu.title')}
          items={[
            {
              icon: mdiAccountPlusOutline,
              label: t('gameEditor.players.add'),
              description: t('gameEditor.players.addDescription'),
              onPress: () => navigation.navigate('AddPlayers', { gameId: game.id }),
            },
            {
              icon: mdiPencilOutline,
              label: t('scoreboard.menu.edit'),
              description: t('scoreboard.menu.editDescription'),
              onPress: () => navigation.navigate('GameEditor', { gameId: game.id }),
            },
            {
              icon: mdiTrashCanOutline,
              label: t('scoreboard.menu.discard'),
              isDestructive: true,
              onPress: () => openSheet({ name: 'discardGame' }),
            },
          ]}
          onClose={closeSheet}
        />
      );
  }
}
