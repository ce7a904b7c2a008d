import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { createThemedStyles, radius, spacing } from '../theme';
import { CardList } from './Card';
import { Column, Row } from './Stack';

interface SkeletonProps {
  /** The height of each card that comes before the rows. */
  cardHeights?: number[];
  rowCount?: number;
}

export function Skeleton({ cardHeights = [], rowCount = 0 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, animatedStyle]}
    >
      {cardHeights.map((height, index) => (
        <View key={index} style={[styles.card, { height }]} />
      ))}
      {rowCount > 0 && (
        <CardList>
          {Array.from({ length: rowCount }, (_, index) => (
            <Row key={index} gap="md" style={styles.row}>
              <View style={styles.avatar} />
              <Column fill gap="sm">
                <View style={styles.title} />
                <View style={styles.subtitle} />
              </Column>
            </Row>
          ))}
        </CardList>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { gap: spacing.md },
  card: { borderRadius: radius.card, backgroundColor: colors.border },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  avatar: { width: 40, height: 40, borderRadius: radius.chip, backgroundColor: colors.border },
  title: { width: '60%', height: 12, borderRadius: radius.bar, backgroundColor: colors.border },
  subtitle: { width: '35%', height: 10, borderRadius: radius.bar, backgroundColor: colors.border },
}));
