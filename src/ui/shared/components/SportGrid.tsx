import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Sport } from '@domain/generated/api';
import { SPORTS } from '@domain/generated/catalog';
import { getSportConfig } from '@domain/sports';
import { Gradient } from '../artwork/Gradient';
import { getSportIcon } from '../artwork/sportIcons';
import { mdiCheckCircle } from '../generated/icons';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { createThemedStyles, getSportColor, radius, sizes, spacing, useTheme } from '../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SportOptionProps {
  sport: Sport;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Draws the icon alone, so that every sport fits on one line. */
  isCompact?: boolean;
  onPress: (sport: Sport) => void;
}

function SportOption({ sport, role, isSelected, isCompact, onPress }: SportOptionProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const flexBasis = useHasLargeText() ? '45%' : '30%';
  const { label } = getSportConfig(sport);
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={() => onPress(sport)}
      style={[
        styles.option,
        isCompact ? styles.compact : { flexBasis },
        isSelected ? { backgroundColor: getSportColor(sport) } : styles.unselected,
      ]}
    >
      {isSelected && <Gradient color={colors.artworkShade} direction="diagonal" startOpacity={0} endOpacity={0.45} />}
      <Icon path={getSportIcon(sport)} color={isSelected ? 'onArtwork' : 'textSecondary'} />
      {!isCompact && (
        <Text variant="secondaryStrong" color={isSelected ? 'onArtwork' : 'text'} numberOfLines={1}>
          {label}
        </Text>
      )}
      {isSelected && !isCompact && (
        <View style={styles.checkMark}>
          <Icon path={mdiCheckCircle} size={16} color="onArtwork" />
        </View>
      )}
    </Touchable>
  );
}

interface SportGridProps extends Pick<SportOptionProps, 'role' | 'isCompact' | 'onPress'> {
  label: string;
  selectedSports: Sport[];
}

/** A form field with a tile for each sport. A selected tile takes its sport's color. */
export function SportGrid({ label, selectedSports, role, isCompact, onPress }: SportGridProps): ReactNode {
  return (
    <Field label={label}>
      <Row wrap gap={isCompact ? 'xs' : 'sm'} role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        {SPORTS.map(sport => (
          <SportOption
            key={sport}
            sport={sport}
            role={role}
            isSelected={selectedSports.includes(sport)}
            isCompact={isCompact}
            onPress={onPress}
          />
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: 64,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  compact: { flexBasis: sizes.touchTarget, minHeight: sizes.button },
  unselected: { borderWidth: sizes.border, borderColor: colors.border, backgroundColor: colors.surface },
  checkMark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
