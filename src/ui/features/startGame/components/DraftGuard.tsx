import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '@ui/shared/components';

interface DraftGuardProps {
  hasUnsavedChanges: boolean;
  createdGameId: string | null;
  onOpenGame: (gameId: string) => void;
}

/** Asks before a draft is lost. Once there is a `createdGameId`, it stops asking and then calls `onOpenGame`. */
export function DraftGuard({ hasUnsavedChanges, createdGameId, onOpenGame }: DraftGuardProps): ReactNode {
  const { t } = useTranslation();
  const openGame = useEffectEvent(onOpenGame);

  useEffect(() => {
    if (createdGameId !== null) {
      openGame(createdGameId);
    }
  }, [createdGameId]);

  return (
    <DiscardGuard
      hasUnsavedChanges={hasUnsavedChanges && createdGameId === null}
      title={t('startGame.discard.title')}
      message={t('startGame.discard.message')}
    />
  );
}
