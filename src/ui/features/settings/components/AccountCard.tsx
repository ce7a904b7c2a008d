import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '@data/currentUser/queries';
import { Avatar, Column, HeroCard, Icon, Text, Touchable } from '@ui/shared/components';
import { mdiChevronRight } from '@ui/shared/generated/icons';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { getBannerColor } from '@ui/shared/people/bannerColor';
import { spacing } from '@ui/shared/theme';

/** Shows who is signed in, and opens the profile editor. */
export function AccountCard(): ReactNode {
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const { displayName, email, avatarUrl, bannerColor, sports } = useCurrentUser();
  return (
    <Touchable role="button" label={`${displayName}, ${email}`} onPress={() => navigation.navigate('EditProfile')}>
      <HeroCard sport={sports[0]} style={[styles.card, { backgroundColor: getBannerColor(bannerColor) }]}>
        {!hasLargeText && <Avatar name={displayName} url={avatarUrl} size={56} ringColor="onArtwork" />}
        <Column fill>
          <Text variant="cardTitle" color="onArtwork" numberOfLines={1}>
            {displayName}
          </Text>
          <Text variant="secondary" color="onArtwork" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        </Column>
        <Icon path={mdiChevronRight} size={22} color="onArtwork" />
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md } });
