import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Sport, UserProfile } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { CourtLines } from '@ui/shared/artwork/CourtLines';
import { Gradient } from '@ui/shared/artwork/Gradient';
import { getSportIcon } from '@ui/shared/artwork/sportIcons';
import { Avatar, Badge, Column, Icon, Row, Text } from '@ui/shared/components';
import { mdiTrophy } from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { createThemedStyles, getTint, radius, spacing, ThemeContext, THEMES, useTheme } from '@ui/shared/theme';

/** How far the record card extends into the banner. */
export const BANNER_OVERLAP = 48;
const AVATAR_SIZE = 80;
const MAX_SHORT_NAME_LENGTH = 14;

export type ProfileIdentity = Omit<UserProfile, 'friendCount' | 'relationship' | 'titles'> &
  Partial<Pick<UserProfile, 'friendCount' | 'titles'>>;

function FavoriteSports({ sports }: { sports: Sport[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('profile.favoriteSports', { sports: sports.map(sport => getSportConfig(sport).label).join(', ') });
  return (
    <Row accessible role="img" aria-label={label} gap="sm" style={styles.detail}>
      {sports.map(sport => (
        <Icon key={sport} path={getSportIcon(sport)} size={18} color="onArtwork" />
      ))}
    </Row>
  );
}

function Identity({ identity }: { identity: ProfileIdentity }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayName, handle, avatarUrl, isPro, friendCount, sports, titles = [] } = identity;
  const isNarrow = useIsNarrowLayout();
  const isLong = Math.max(displayName.length, handle.length) > MAX_SHORT_NAME_LENGTH;
  const isAvatarAboveName = isLong && isNarrow;
  return (
    <View style={isAvatarAboveName ? styles.identityColumn : styles.identityRow}>
      <Avatar name={displayName} url={avatarUrl} size={AVATAR_SIZE} ringColor="onArtwork" />
      <Column fill={!isAvatarAboveName}>
        <Row gap="sm">
          <Text
            role="heading"
            variant={isLong ? 'cardTitle' : 'screenTitle'}
            color="onArtwork"
            numberOfLines={3}
            style={styles.name}
          >
            {displayName}
          </Text>
          {isPro && (
            <ThemeContext value={THEMES.dark}>
              <Badge label={t('profile.proBadge')} color="gold" isSolid />
            </ThemeContext>
          )}
        </Row>
        <Row wrap style={styles.subtitle}>
          <Text color="onArtwork" numberOfLines={1} adjustsFontSizeToFit>
            @{handle}
          </Text>
          {friendCount ? <Text color="onArtwork">· {t('profile.friendCount', { count: friendCount })}</Text> : null}
        </Row>
        <Row wrap style={styles.details}>
          {sports.length > 0 && <FavoriteSports sports={sports} />}
          {titles.length > 0 && (
            <Row gap="xs" style={styles.detail}>
              <Icon path={mdiTrophy} size={18} color="gold" />
              <Text variant="secondaryStrong" color="onArtwork">
                {t('profile.titles.count', { count: titles.length })}
              </Text>
            </Row>
          )}
        </Row>
      </Column>
    </View>
  );
}

function IdentitySkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="lg">
      <View style={[styles.skeleton, styles.skeletonAvatar]} />
      <Column fill gap="md">
        <View style={[styles.skeleton, styles.skeletonName]} />
        <View style={[styles.skeleton, styles.skeletonHandle]} />
      </Column>
    </Row>
  );
}

export function ProfileBanner({ identity, color }: { identity?: ProfileIdentity; color: string }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  // The shade equals the dark theme's background, into which the banner then fades.
  const shadeOpacity = colorScheme === 'dark' ? 1 : 0.4;
  return (
    <View style={[styles.banner, { backgroundColor: color }]}>
      <CourtLines sport={identity?.sports[0] ?? 'basketball'} placement="corner" />
      <Gradient color={color} direction="vertical" startOpacity={1} endOpacity={0} />
      <Gradient color={colors.artworkShade} direction="vertical" startOpacity={0} endOpacity={shadeOpacity} />
      {identity ? <Identity identity={identity} /> : <IdentitySkeleton />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: BANNER_OVERLAP + spacing.lg },
  identityRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  identityColumn: { gap: spacing.sm },
  name: { flexShrink: 1 },
  subtitle: { columnGap: spacing.xs },
  details: { columnGap: spacing.md },
  detail: { marginTop: spacing.xs },
  skeleton: { borderRadius: radius.round, backgroundColor: getTint(colors.onArtwork) },
  skeletonAvatar: { width: AVATAR_SIZE, height: AVATAR_SIZE },
  skeletonName: { width: '65%', height: 24 },
  skeletonHandle: { width: '45%', height: 14 },
}));
