import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { mdiChevronRight } from '../generated/icons';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { sizes, spacing, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Replaces the title and subtitle for screen readers. Set it when `trailing` carries information. */
  accessibilityLabel?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Drawn inside the pressable area. */
  trailing?: ReactNode;
  /** Controls, drawn beside the pressable area so that screen readers reach them. */
  actions?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  accessibilityLabel,
  titleColor,
  leading,
  trailing,
  actions,
  hasChevron,
  onPress,
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const maxLineCount = hasLargeText ? 4 : 2;
  const contentStyle = [styles.content, hasLargeText && styles.largeTextContent];
  const content = (
    <>
      {leading}
      <Column fill>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {hasChevron && <Icon path={mdiChevronRight} size={22} color="textSecondary" />}
    </>
  );
  const label = accessibilityLabel ?? [title, subtitle].filter(Boolean).join(', ');
  return (
    <Row wrap={hasLargeText} justify="flex-end" style={styles.row}>
      {onPress ? (
        <Touchable role="button" label={label} onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {actions ? (
        <Row gap="sm" style={[styles.actions, hasLargeText && styles.largeTextActions]}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm, paddingHorizontal: spacing.lg },
  actions: { paddingVertical: spacing.xs },
  largeTextActions: { paddingVertical: spacing.sm },
  // Actions that are wider than the remainder wrap onto their own line.
  largeTextContent: { minWidth: '75%' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm + spacing.xxs,
  },
});
