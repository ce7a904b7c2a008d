import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Text } from '@ui/shared/components';
import { mdiCrown } from '@ui/shared/generated/icons';

export function PaywallHeading({ message, hasArtwork }: { message: string; hasArtwork: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column align="center" justify="center" gap="xs" style={styles.heading}>
      {hasArtwork && <Icon path={mdiCrown} size={56} color="gold" />}
      <Text role="heading" aria-label={t('pro.name')} variant="wordmarkMedium">
        {t('pro.wordmark.app')}
        <Text variant="wordmarkMedium" color="warning">
          {t('pro.wordmark.plan')}
        </Text>
      </Text>
      <Text align="center">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { flexGrow: 1 } });
