import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredDraft } from '@data/draft/gameDraftStore';
import { useSession } from '@data/session/contexts';
import { CardList, ConfirmationSheet, IconButton, ListRow, SportTile } from '@ui/shared/components';
import { mdiTrashCanOutline } from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatDraftSummary } from '@ui/shared/roster/draftText';

/** Offers back a draft that was open when the app was closed. */
export function DraftCard({ origin, sport, draft }: StoredDraft): ReactNode {
  const { t } = useTranslation();
  const { gameDrafts } = useSession();
  const navigation = useAppNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function openDraft(): void {
    const { squadId, runId, previousGameId } = origin;
    if (previousGameId) {
      navigation.navigate('Game', { gameId: previousGameId });
      navigation.navigate('NextGame', { gameId: previousGameId });
    } else {
      navigation.navigate('StartGame', { squadId, runId, screen: 'Draft', initial: false });
    }
  }

  return (
    <>
      <CardList>
        <ListRow
          title={t('startGame.continueDraft')}
          titleColor="primary"
          subtitle={formatDraftSummary(sport, draft)}
          leading={!isNarrowLayout && <SportTile sport={sport} />}
          actions={
            <IconButton
              icon={mdiTrashCanOutline}
              color="textSecondary"
              label={t('home.discardDraft')}
              onPress={() => setIsConfirmingDiscard(true)}
            />
          }
          onPress={openDraft}
        />
      </CardList>
      {isConfirmingDiscard && (
        <ConfirmationSheet
          title={t('startGame.discard.title')}
          message={t('startGame.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          onConfirm={() => gameDrafts.deleteDraft(origin)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
