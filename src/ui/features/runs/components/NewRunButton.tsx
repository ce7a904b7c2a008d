import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@ui/shared/components';
import { mdiPlus } from '@ui/shared/generated/icons';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function NewRunButton({ squadId }: { squadId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const buttonProps = {
    label: t('runs.newRun'),
    icon: mdiPlus,
    onPress: () => navigation.navigate('RunEditor', { squadId }),
  };
  return hasLargeText ? (
    <IconButton {...buttonProps} color="primary" iconSize={30} isFilled />
  ) : (
    <Button {...buttonProps} isCompact />
  );
}
