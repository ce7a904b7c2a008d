import type { ReactNode } from 'react';
import { Column, Icon, Text, Touchable } from '@ui/shared/components';
import { mdiChevronDown, mdiChevronUp } from '@ui/shared/generated/icons';
import { createThemedStyles, radius, sizes, spacing } from '@ui/shared/theme';

interface FilterButtonProps {
  name: string;
  value: string;
  isActive: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

/** Shows the value of a filter, and opens or closes the list of its options. */
export function FilterButton({ name, value, isActive, isExpanded, onPress }: FilterButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      label={`${name}, ${value}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.button, isExpanded && styles.expanded]}
    >
      <Column fill>
        <Text variant="label" color="textSecondary">
          {name}
        </Text>
        <Text variant="secondaryStrong" color={isActive ? 'primary' : 'text'} numberOfLines={1}>
          {value}
        </Text>
      </Column>
      <Icon path={isExpanded ? mdiChevronUp : mdiChevronDown} size={20} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  expanded: { borderColor: colors.primary },
}));
