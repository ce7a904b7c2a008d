import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@ui/shared/components';

export function ProWordmark({ variant }: { variant: 'wordmark' | 'wordmarkMedium' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text role="heading" aria-label={t('pro.name')} variant={variant}>
      {t('pro.wordmark.app')}
      <Text variant={variant} color="warning">
        {t('pro.wordmark.plan')}
      </Text>
    </Text>
  );
}
