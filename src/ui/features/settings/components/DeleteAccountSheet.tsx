import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@data/currentUser/queries';
import { useAuth, useSession } from '@data/session/contexts';
import { Banner, ConfirmationSheet } from '@ui/shared/components';
import { mdiCrown } from '@ui/shared/generated/icons';
import { showSuccessToast } from '@ui/shared/toast/toastStore';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { deleteAccount } = useAuth();
  const session = useSession();
  const { isPro } = useCurrentUser();

  async function confirmDeletion(): Promise<void> {
    await deleteAccount(session);
    showSuccessToast(t('settings.deleteAccount.deleted'));
  }

  return (
    <ConfirmationSheet
      title={t('settings.deleteAccount.title')}
      message={t('settings.deleteAccount.message')}
      confirmLabel={t('settings.deleteAccount.confirm')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {isPro && <Banner icon={mdiCrown} message={t('settings.deleteAccount.subscriptionWarning')} />}
    </ConfirmationSheet>
  );
}
