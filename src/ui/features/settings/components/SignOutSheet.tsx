import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth, useSession } from '@data/session/contexts';
import { Banner, ConfirmationSheet } from '@ui/shared/components';
import { mdiCloudAlertOutline } from '@ui/shared/generated/icons';

const QUEUE_NAMES = ['games', 'chat', 'clips'] as const;

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const session = useSession();
  const unsentQueues = QUEUE_NAMES.map(name => ({ name, count: session[name].countUnsentItems() })).filter(
    ({ count }) => count > 0,
  );
  const hasUnsentItems = unsentQueues.length > 0;
  return (
    <ConfirmationSheet
      title={t(hasUnsentItems ? 'settings.signOut.unsentTitle' : 'settings.signOut.title')}
      message={t(hasUnsentItems ? 'settings.signOut.unsentMessage' : 'settings.signOut.message')}
      confirmLabel={t(hasUnsentItems ? 'settings.signOut.unsentConfirm' : 'settings.signOut.action')}
      variant={hasUnsentItems ? 'danger' : 'primary'}
      onConfirm={signOut}
      onClose={onClose}
    >
      {unsentQueues.map(({ name, count }) => (
        <Banner key={name} icon={mdiCloudAlertOutline} message={t(`settings.signOut.${name}`, { count })} />
      ))}
    </ConfirmationSheet>
  );
}
