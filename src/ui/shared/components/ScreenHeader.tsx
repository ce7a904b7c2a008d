import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { mdiChevronDown, mdiChevronLeft, mdiClose } from '../generated/icons';
import { sizes, spacing, type ColorName } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A title has one line, between the buttons. */
const MAX_TITLE_FONT_SCALE = 1.4;

const BACK_BUTTONS = {
  back: { icon: mdiChevronLeft, iconSize: 32, labelKey: 'common.back' },
  close: { icon: mdiClose, iconSize: 26, labelKey: 'common.close' },
  minimize: { icon: mdiChevronDown, iconSize: 32, labelKey: 'common.close' },
} as const;

interface ScreenHeaderProps {
  title?: ReactNode;
  subtitle?: string;
  backButton?: keyof typeof BACK_BUTTONS;
  /** At most two icon buttons. */
  actions?: ReactNode;
  color?: ColorName;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, subtitle, backButton = 'back', actions, color }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, iconSize, labelKey } = BACK_BUTTONS[backButton];
  return (
    <Row style={styles.header}>
      <Row style={styles.leftSide}>
        <IconButton
          icon={icon}
          iconSize={iconSize}
          label={t(labelKey)}
          color={color}
          onPress={() => navigation.goBack()}
        />
      </Row>
      <Column style={[styles.title, subtitle !== undefined && styles.twoLineTitle]}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant="sectionTitle"
            color={color}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
        {subtitle ? (
          <Text
            aria-live="polite"
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row justify="flex-end" style={[styles.rightSide, !actions && styles.leftSide]}>
        {actions}
      </Row>
    </Row>
  );
}

/** The header of a tab's first screen. */
export function TabHeader({ title, actions }: Pick<ScreenHeaderProps, 'title' | 'actions'>): ReactNode {
  return (
    <Row gap="xs" style={styles.tabHeader}>
      <Column fill>
        {typeof title === 'string' ? (
          <Text role="heading" variant="screenTitle" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Column>
      {actions}
    </Row>
  );
}

const SIDE_WIDTH = 2 * sizes.touchTarget;

const styles = StyleSheet.create({
  header: { minHeight: sizes.button, paddingHorizontal: spacing.xs },
  // Equal sides center the title. An empty half of a side gives way before a long title is truncated.
  leftSide: { flexBasis: SIDE_WIDTH, flexGrow: 1, flexShrink: 1000, minWidth: sizes.touchTarget },
  rightSide: { flexBasis: SIDE_WIDTH, flexGrow: 1 },
  title: { flexShrink: 1 },
  twoLineTitle: { paddingVertical: spacing.xs },
  tabHeader: { minHeight: sizes.button, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
