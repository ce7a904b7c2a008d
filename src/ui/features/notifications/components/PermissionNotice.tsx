import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateView } from '@ui/shared/components';
import { mdiBellOffOutline } from '@ui/shared/generated/icons';

export function PermissionNotice({ onRequest }: { onRequest: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      isCompact
      icon={mdiBellOffOutline}
      iconColor="warning"
      title={t('notifications.permission.title')}
      message={t('notifications.permission.message')}
      action={{ label: t('notifications.permission.action'), variant: 'primary', onPress: onRequest }}
    />
  );
}
