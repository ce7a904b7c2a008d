import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { SquadAvatar } from '@ui/shared/squads/SquadAvatar';
import { createThemedStyles, radius, spacing } from '@ui/shared/theme';

/** The frame separates the avatar from a hero card of the same color. */
export function FramedSquadAvatar(props: ComponentProps<typeof SquadAvatar>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <SquadAvatar {...props} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { padding: spacing.xxs, borderRadius: radius.control, backgroundColor: colors.onArtwork },
}));
