import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from './Text';

export function Wordmark({ variant = 'wordmark' }: { variant?: 'wordmark' | 'wordmarkLarge' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text role="heading" aria-label={t('common.wordmark.label')} variant={variant}>
      {t('common.wordmark.first')}
      <Text variant={variant} color="primary">
        {t('common.wordmark.second')}
      </Text>
    </Text>
  );
}
