import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@ui/shared/components';
import { mdiPlus } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function NewRunButton({ squadId }: { squadId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('runs.newRun')}
      icon={mdiPlus}
      isCompact
      onPress={() => navigation.navigate('RunEditor', { squadId })}
    />
  );
}
