import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { removeSelfFromGame } from '@data/games/mutations';
import { useSession } from '@data/session/contexts';
import { ConfirmationSheet } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { showSuccessToast } from '../toast/toastStore';

/** For a game with `canRemoveSelf`. It leaves the screen on success, because the game may no longer be visible. */
export function RemoveSelfSheet({ gameId, onClose }: { gameId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();

  async function removeSelf(): Promise<void> {
    await removeSelfFromGame(session, gameId);
    showSuccessToast(t('games.removeSelf.done'));
    navigation.goBack();
  }

  return (
    <ConfirmationSheet
      title={t('games.removeSelf.title')}
      message={t('games.removeSelf.message')}
      confirmLabel={t('games.removeSelf.confirm')}
      onConfirm={removeSelf}
      onClose={onClose}
    />
  );
}
