import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { formatUnreadCount } from '../notifications/unreadCount';
import { createThemedStyles, radius, sizes, spacing } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Tab<Key extends string> {
  key: Key;
  label: string;
  /** Shown in a badge after the label, unless it is 0. */
  count?: number;
  /** Highlights the badge: `count` is of items that the user has yet to read or answer. */
  isCountUnread?: boolean;
}

interface TabsProps<Key extends string> {
  tabs: Tab<Key>[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
  /** Extends the bar through the screen gutter of its parent. */
  isInsideGutter?: boolean;
}

function CountBadge({ count, isUnread }: { count: number; isUnread?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isUnread && styles.unreadBadge]}>
      <Text variant="badge" color={isUnread ? 'onAccent' : 'text'} align="center">
        {isUnread ? formatUnreadCount(count) : count}
      </Text>
    </View>
  );
}

export function Tabs<Key extends string>({ tabs, selectedKey, onSelect, isInsideGutter }: TabsProps<Key>): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isNarrowLayout = useIsNarrowLayout();
  const scrollViewRef = useRef<ScrollView>(null);

  function revealIfSelected(key: Key, event: LayoutChangeEvent): void {
    if (key === selectedKey) {
      scrollViewRef.current?.scrollTo({ x: event.nativeEvent.layout.x - spacing.xxl, animated: false });
    }
  }

  return (
    <View style={[styles.bar, isInsideGutter && styles.insideGutter]}>
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.tabs, isNarrowLayout && styles.narrowTabs, hasLargeText && styles.largeTextTabs]}
      >
        {tabs.map(({ key, label, count = 0, isCountUnread }) => (
          <Touchable
            key={key}
            role="tab"
            label={count > 0 ? `${label} ${count}` : label}
            aria-selected={key === selectedKey}
            onPress={() => onSelect(key)}
            onLayout={event => revealIfSelected(key, event)}
            style={[styles.tab, hasLargeText && styles.largeTextTab]}
          >
            <Row gap="xs" justify="center">
              <Text variant="bodyStrong" color={key === selectedKey ? 'primary' : 'textSecondary'}>
                {label}
              </Text>
              {count > 0 && <CountBadge count={count} isUnread={isCountUnread} />}
            </Row>
            {key === selectedKey && <View style={styles.underline} />}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderBottomWidth: sizes.border, borderColor: colors.border },
  insideGutter: { marginHorizontal: -spacing.gutter },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.md },
  narrowTabs: { paddingHorizontal: spacing.xs },
  largeTextTabs: { width: '100%', flexWrap: 'wrap' },
  tab: { flexGrow: 1, paddingHorizontal: spacing.xs + spacing.xxs },
  largeTextTab: { paddingHorizontal: spacing.sm + spacing.xxs, paddingVertical: spacing.xs },
  badge: {
    minWidth: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.border,
  },
  unreadBadge: { backgroundColor: colors.primary },
  underline: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: 0,
    height: 3,
    borderRadius: radius.bar,
    backgroundColor: colors.primary,
  },
}));
