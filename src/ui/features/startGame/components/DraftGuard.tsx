import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredDraft } from '@data/draft/gameDraftStore';
import { useSession } from '@data/session/contexts';
import { DiscardGuard } from '@ui/shared/components';

interface DraftGuardProps extends StoredDraft {
  /** True once the host has changed the teams that the screen opened with. */
  isChanged: boolean;
  createdGameId: string | null;
  onOpenGame: (gameId: string) => void;
}

/**
 * Keeps a changed draft in storage, and asks before it is discarded. Once there is a `createdGameId`, it stops doing
 * both and then calls `onOpenGame`.
 */
export function DraftGuard(props: DraftGuardProps): ReactNode {
  const { origin, sport, draft, options, isChanged, createdGameId, onOpenGame } = props;
  const { t } = useTranslation();
  const { gameDrafts } = useSession();
  const openGame = useEffectEvent(onOpenGame);
  const isGuarded = isChanged && createdGameId === null;
  const { squadId, runId, previousGameId } = origin;

  useEffect(() => {
    const storedDraft = { origin: { squadId, runId, previousGameId }, sport, draft, options };
    void (isGuarded ? gameDrafts.saveDraft(storedDraft) : gameDrafts.deleteDraft(storedDraft.origin));
  }, [gameDrafts, isGuarded, squadId, runId, previousGameId, sport, draft, options]);

  useEffect(() => {
    if (createdGameId !== null) {
      openGame(createdGameId);
    }
  }, [createdGameId]);

  return (
    <DiscardGuard
      hasUnsavedChanges={isGuarded}
      title={t('startGame.discard.title')}
      message={t('startGame.discard.message')}
      onDiscard={() => void gameDrafts.deleteDraft(origin)}
    />
  );
}
