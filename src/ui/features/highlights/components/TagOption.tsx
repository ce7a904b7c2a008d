import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { UserSummary } from '@domain/generated/api';
import { Avatar, Icon, Text, Touchable } from '@ui/shared/components';
import { mdiCheck, mdiPlus } from '@ui/shared/generated/icons';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { createThemedStyles, radius, spacing } from '@ui/shared/theme';

interface TagOptionProps {
  user: UserSummary;
  shortName: string;
  isTagged: boolean;
  onPress: () => void;
}

export function TagOption({ user, shortName, isTagged, onPress }: TagOptionProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      role="checkbox"
      label={user.displayName}
      aria-checked={isTagged}
      onPress={onPress}
      style={[styles.option, isNarrow && styles.narrowOption, hasLargeText && styles.largeTextOption]}
    >
      <View>
        <Avatar name={user.displayName} url={user.avatarUrl} size={48} ringColor={isTagged ? 'primary' : undefined} />
        <View style={[styles.mark, isTagged && styles.taggedMark]}>
          <Icon path={isTagged ? mdiCheck : mdiPlus} size={14} color={isTagged ? 'onPrimary' : 'text'} hasFixedSize />
        </View>
      </View>
      <Text variant="caption" color={isTagged ? 'primary' : 'text'} numberOfLines={1} style={styles.name}>
        {shortName}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Rounded down, so that a rounding error cannot wrap the last column.
  option: { width: '19.99%', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  narrowOption: { width: '24.99%' },
  largeTextOption: { width: '33.33%' },
  mark: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xxs,
    borderRadius: radius.round,
    borderWidth: spacing.xxs,
    borderColor: colors.surface,
    backgroundColor: colors.border,
  },
  taggedMark: { backgroundColor: colors.primary },
  name: { maxWidth: '100%' },
}));
