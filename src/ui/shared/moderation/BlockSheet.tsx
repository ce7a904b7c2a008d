import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { blockUser } from '@data/people/mutations';
import { useSession } from '@data/session/contexts';
import type { UserSummary } from '@domain/generated/api';
import { ConfirmationSheet } from '../components';
import { showSuccessToast } from '../toast/toastStore';

export function BlockSheet({ user, onClose }: { user: UserSummary; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const name = user.displayName;

  async function confirmBlock(): Promise<void> {
    await blockUser(session, user.id);
    showSuccessToast(t('moderation.block.done', { name }));
  }

  return (
    <ConfirmationSheet
      title={t('moderation.block.title', { name })}
      message={t('moderation.block.message')}
      confirmLabel={t('moderation.block.action')}
      onConfirm={confirmBlock}
      onClose={onClose}
    />
  );
}
