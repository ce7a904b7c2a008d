import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RunSummary } from '@domain/generated/api';
import { Button, type ButtonProps } from '@ui/shared/components';
import { mdiPlay } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function StartGameButton({ run, variant }: { run: RunSummary; variant?: ButtonProps['variant'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('runs.detail.startGame')}
      icon={mdiPlay}
      variant={variant}
      onPress={() => navigation.navigate('StartGame', { squadId: run.squadId, runId: run.id })}
    />
  );
}
