import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Standing } from '@domain/generated/api';
import { Avatar } from '@ui/shared/components';
import { createThemedStyles, radius, spacing } from '@ui/shared/theme';
import { getStandingName } from '../seasonText';

export function ChampionAvatar({ champion, size }: { champion: Standing; size?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      <Avatar name={getStandingName(champion)} url={champion.user?.avatarUrl} size={size} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: { padding: spacing.xxs, borderWidth: 2, borderRadius: radius.round, borderColor: colors.gold },
}));
