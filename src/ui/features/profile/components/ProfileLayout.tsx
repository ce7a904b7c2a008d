import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { refetchProfileQueries } from '@data/people/queries';
import { useIsOnline } from '@data/query/useIsOnline';
import { useSession } from '@data/session/contexts';
import { Banner, Row, Screen, ScreenHeader, ScrollInset, Text } from '@ui/shared/components';
import { mdiCloudOffOutline } from '@ui/shared/generated/icons';
import { useRefreshControl } from '@ui/shared/hooks/useRefreshControl';
import { getBannerColor } from '@ui/shared/people/bannerColor';
import { createThemedStyles, sizes, spacing } from '@ui/shared/theme';
import { CareerTotalsCard } from './CareerTotalsCard';
import { BANNER_OVERLAP, ProfileBanner, type ProfileIdentity } from './ProfileBanner';

/** The scroll offset at which the banner's name has moved under the header. */
const NAME_SCROLL_OFFSET = 48;

interface ProfileHeaderProps {
  title?: string;
  hasBackButton: boolean;
  actions: ReactNode;
}

function ProfileHeader({ title, hasBackButton, actions }: ProfileHeaderProps): ReactNode {
  const styles = useStyles();
  if (hasBackButton) {
    return <ScreenHeader title={title} actions={actions} color="onArtwork" />;
  }
  return (
    <Row style={styles.tabHeader}>
      <Text variant="sectionTitle" color="onArtwork" numberOfLines={1} style={styles.tabTitle}>
        {title}
      </Text>
      {actions}
    </Row>
  );
}

interface ProfileLayoutProps extends Omit<ProfileHeaderProps, 'title'> {
  userId: string;
  /** Undefined while the profile loads. */
  identity: ProfileIdentity | undefined;
}

/** The banner and the record, above `children`. The header keeps the banner's color, so the status bar stays light. */
export function ProfileLayout({
  userId,
  identity,
  children,
  ...headerProps
}: PropsWithChildren<ProfileLayoutProps>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl([{ refetch: () => refetchProfileQueries(session) }], 'onArtwork');
  const [isNameHidden, setIsNameHidden] = useState(false);
  const bannerColor = getBannerColor(identity?.bannerColor);

  return (
    <Screen
      background={<View style={[styles.backdrop, { backgroundColor: bannerColor }]} />}
      header={<ProfileHeader title={isNameHidden ? identity?.displayName : undefined} {...headerProps} />}
      offlineMessage={null}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView
        refreshControl={refreshControl}
        onScroll={event => setIsNameHidden(event.nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
      >
        <ProfileBanner identity={identity} color={bannerColor} />
        <View style={styles.sections}>
          <CareerTotalsCard userId={userId} />
          {!isOnline && <Banner icon={mdiCloudOffOutline} message={t('common.states.offlineBanner')} />}
          {children}
        </View>
        <ScrollInset />
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // It shows under the status bar and the header, and above the banner while iOS overscrolls.
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
  tabHeader: { minHeight: sizes.touchTarget, paddingLeft: spacing.gutter, paddingRight: spacing.xs },
  tabTitle: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: spacing.xl, backgroundColor: colors.background },
  sections: { gap: spacing.md, marginTop: -BANNER_OVERLAP, paddingHorizontal: spacing.gutter },
}));
