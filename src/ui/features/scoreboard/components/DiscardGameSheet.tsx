import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteGame } from '@data/draft/mutations';
import { useSession } from '@data/session/contexts';
import type { Game } from '@domain/generated/api';
import { ConfirmationSheet } from '@ui/shared/components';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function DiscardGameSheet({
  game,
  onClose,
  children,
}: PropsWithChildren<{ game: Game; onClose: () => void }>): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();

  async function discardGame(): Promise<void> {
    await deleteGame(session, game);
    navigation.goBack();
  }

  return (
    <ConfirmationSheet
      title={t('scoreboard.discard.title')}
      message={t('scoreboard.discard.message', { scoreA: game.scoreA, scoreB: game.scoreB })}
      confirmLabel={t('scoreboard.discard.confirm')}
      cancelLabel={t('scoreboard.end.cancel')}
      onConfirm={discardGame}
      onClose={onClose}
    >
      {children}
    </ConfirmationSheet>
  );
}
