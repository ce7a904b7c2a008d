import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Rect } from 'react-native-svg';
import { Icon, Row, Text, Touchable } from '@ui/shared/components';
import { mdiCheckCircle } from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import { createThemedStyles, radius, spacing, THEMES } from '@ui/shared/theme';
import { useThemeSetting } from '@ui/shared/theme/ThemeSettingProvider';

const THUMBNAIL_WIDTH = 112;
const THUMBNAIL_HEIGHT = 64;

const OPTIONS = [
  { value: 'system', colorSchemes: ['light', 'dark'] },
  { value: 'light', colorSchemes: ['light'] },
  { value: 'dark', colorSchemes: ['dark'] },
] as const;

/** A miniature screen, cut into one vertical slice for each of `colorSchemes`. */
function ThemeThumbnail({ colorSchemes }: { colorSchemes: readonly (keyof typeof THEMES)[] }): ReactNode {
  const styles = useStyles();
  const sliceWidth = THUMBNAIL_WIDTH / colorSchemes.length;
  return colorSchemes.map((colorScheme, index) => {
    const { colors } = THEMES[colorScheme];
    const viewBox = `${index * sliceWidth} 0 ${sliceWidth} ${THUMBNAIL_HEIGHT}`;
    return (
      <View key={colorScheme} style={[styles.slice, { backgroundColor: colors.background }]}>
        <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
          <Rect x={10} y={10} width={92} height={26} rx={6} fill={colors.surface} stroke={colors.border} />
          <Circle cx={23} cy={23} r={6} fill={colors.teamA} />
          <Rect x={35} y={17} width={50} height={5} rx={2.5} fill={colors.text} />
          <Rect x={35} y={25} width={32} height={4} rx={2} fill={colors.textSecondary} />
          <Rect x={10} y={42} width={92} height={12} rx={5} fill={colors.primary} />
        </Svg>
      </View>
    );
  });
}

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { preference, savePreference } = useThemeSetting();
  const selectTheme = useAction(savePreference);
  return (
    <Row role="radiogroup" aria-label={t('settings.theme.title')} gap="sm" align="flex-start">
      {OPTIONS.map(({ value, colorSchemes }) => {
        const label = t(`settings.theme.${value}`);
        const isSelected = value === preference;
        return (
          <Touchable
            key={value}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => selectTheme.run(value)}
            style={styles.option}
          >
            <Row aria-hidden align="stretch" style={[styles.thumbnail, isSelected && styles.selected]}>
              <ThemeThumbnail colorSchemes={colorSchemes} />
            </Row>
            <Row wrap gap="xs" justify="center">
              {isSelected && <Icon path={mdiCheckCircle} size={16} color="primary" hasFixedSize />}
              <Text variant="secondaryStrong" color={isSelected ? 'primary' : 'textSecondary'} numberOfLines={1}>
                {label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { flex: 1, gap: spacing.xs },
  thumbnail: {
    height: THUMBNAIL_HEIGHT,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.primary },
  slice: { flex: 1 },
}));
