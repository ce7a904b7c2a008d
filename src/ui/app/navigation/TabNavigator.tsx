import type { ReactNode } from 'react';
import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadMessageCount } from '@data/chat/queries';
import { HomeScreen } from '@ui/features/home/screens/HomeScreen';
import { LeaguesScreen } from '@ui/features/leagues/screens/LeaguesScreen';
import { ProfileScreen } from '@ui/features/profile/screens/ProfileScreen';
import { useOverdueCountText } from '@ui/features/runs/hooks/useOverdueCountText';
import { ScheduleScreen } from '@ui/features/runs/screens/ScheduleScreen';
import { SquadsScreen } from '@ui/features/squads/screens/SquadsScreen';
import { Icon } from '@ui/shared/components';
import {
  mdiAccountCircle,
  mdiAccountCircleOutline,
  mdiAccountGroup,
  mdiAccountGroupOutline,
  mdiCalendarBlank,
  mdiCalendarBlankOutline,
  mdiHomeVariant,
  mdiHomeVariantOutline,
  mdiTrophy,
  mdiTrophyOutline,
} from '@ui/shared/generated/icons';
import type { TabParams } from '@ui/shared/navigation/types';
import { formatUnreadCount } from '@ui/shared/notifications/unreadCount';
import { sizes, typography, useTheme } from '@ui/shared/theme';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_ICONS: Record<keyof TabParams, { selected: string; unselected: string }> = {
  Home: { selected: mdiHomeVariant, unselected: mdiHomeVariantOutline },
  Schedule: { selected: mdiCalendarBlank, unselected: mdiCalendarBlankOutline },
  Squads: { selected: mdiAccountGroup, unselected: mdiAccountGroupOutline },
  Leagues: { selected: mdiTrophy, unselected: mdiTrophyOutline },
  Profile: { selected: mdiAccountCircle, unselected: mdiAccountCircleOutline },
};

function useOverdueBadgeOptions(): BottomTabNavigationOptions {
  const { t } = useTranslation();
  const countText = useOverdueCountText();
  if (countText === null) {
    return {};
  }
  return { tabBarBadge: countText, tabBarAccessibilityLabel: t('runs.scheduleTabWithOverdueCount', { countText }) };
}

function useUnreadBadgeOptions(): BottomTabNavigationOptions {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  if (unreadCount === 0) {
    return {};
  }
  const countText = formatUnreadCount(unreadCount);
  return { tabBarBadge: countText, tabBarAccessibilityLabel: t('chat.squadsTabWithUnreadCount', { countText }) };
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const overdueBadgeOptions = useOverdueBadgeOptions();
  const unreadBadgeOptions = useUnreadBadgeOptions();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: typography.caption,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: sizes.row + insets.bottom },
        tabBarBadgeStyle: {
          fontFamily: typography.badge.fontFamily,
          fontSize: typography.badge.fontSize,
          color: colors.onPrimary,
          backgroundColor: colors.primary,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            path={TAB_ICONS[route.name][focused ? 'selected' : 'unselected']}
            color={focused ? 'primary' : 'textSecondary'}
            hasFixedSize
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Schedule" getComponent={() => ScheduleScreen} options={overdueBadgeOptions} />
      <Tab.Screen name="Squads" getComponent={() => SquadsScreen} options={unreadBadgeOptions} />
      <Tab.Screen name="Leagues" getComponent={() => LeaguesScreen} />
      <Tab.Screen name="Profile" getComponent={() => ProfileScreen} />
    </Tab.Navigator>
  );
}
