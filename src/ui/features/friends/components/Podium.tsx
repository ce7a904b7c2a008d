import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Sport } from '@domain/generated/api';
import type { RankedEntry } from '@domain/leaderboard';
import { Avatar, HeroCard, Icon, Text, Touchable } from '@ui/shared/components';
import { formatOrdinal, formatPercentage } from '@ui/shared/format/stats';
import { mdiCrown } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { applyOpacity, createThemedStyles, radius, spacing } from '@ui/shared/theme';

export const PODIUM_SIZE = 3;
const STEP_HEIGHT_INCREMENT = 12;

function PodiumStep({ entry: { user, rank, winPercentage } }: { entry: RankedEntry }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const percentage = formatPercentage(winPercentage);
  const accentColor = rank === 1 ? 'gold' : 'onArtwork';
  return (
    <Touchable
      role="button"
      label={t('friends.leaderboard.podiumLabel', { rank, name: user.displayName, percentage })}
      onPress={() => navigation.push('PlayerProfile', { userId: user.id })}
      style={styles.player}
    >
      {rank === 1 && (
        <View style={styles.crown}>
          <Icon path={mdiCrown} color="gold" />
        </View>
      )}
      <Avatar name={user.displayName} url={user.avatarUrl} size={rank === 1 ? 60 : 48} ringColor={accentColor} />
      <Text variant="secondaryStrong" color="onArtwork" align="center" numberOfLines={2} style={styles.name}>
        {user.displayName}
      </Text>
      <View style={[styles.step, { paddingBottom: spacing.sm + (PODIUM_SIZE - rank) * STEP_HEIGHT_INCREMENT }]}>
        <Text variant="label" color={accentColor}>
          {formatOrdinal(rank)}
        </Text>
        <Text variant="stat" color="onArtwork" numberOfLines={1} adjustsFontSizeToFit>
          {percentage}
        </Text>
      </View>
    </Touchable>
  );
}

/** The first three of `entries`, with the leader in the middle. */
export function Podium({ entries, sport }: { entries: RankedEntry[]; sport: Sport | null }): ReactNode {
  const styles = useStyles();
  const [first, second, third] = entries;
  return (
    <HeroCard sport={sport} courtPlacement="none" style={styles.card}>
      {[second, first, third].map(entry => entry && <PodiumStep key={entry.user.id} entry={entry} />)}
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingBottom: 0 },
  player: { flex: 1, alignItems: 'center', gap: spacing.xs },
  crown: { marginTop: -spacing.sm, marginBottom: -spacing.sm + spacing.xxs },
  name: { alignSelf: 'stretch' },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.chip,
    borderTopRightRadius: radius.chip,
    backgroundColor: applyOpacity(colors.artworkShade, 0.4),
  },
}));
