import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@ui/shared/components';
import { createThemedStyles, radius, sizes } from '@ui/shared/theme';

const BUBBLES = [
  { width: '55%', isOwn: false },
  { width: '40%', isOwn: true },
  { width: '70%', isOwn: false },
  { width: '45%', isOwn: false },
  { width: '60%', isOwn: true },
] as const;

export function ChatSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} fill justify="flex-end" gap="lg">
      {BUBBLES.map(({ width, isOwn }) => (
        <Row key={width} gap="sm" align="flex-end" justify={isOwn ? 'flex-end' : 'flex-start'}>
          {!isOwn && <View style={styles.avatar} />}
          <View style={[styles.bubble, { width }]} />
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: { width: 32, height: 32, borderRadius: radius.round, backgroundColor: colors.border },
  bubble: { height: sizes.touchTarget, borderRadius: radius.bubble, backgroundColor: colors.border },
}));
