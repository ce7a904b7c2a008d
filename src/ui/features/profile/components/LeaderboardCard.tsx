import type { ReactNode } from 'react';
import { t } from 'i18next';
import { useSession } from '@data/session/contexts';
import { useLeaderboard } from '@data/stats/queries';
import type { LeaderboardEntry } from '@domain/generated/api';
import { isRanked } from '@domain/leaderboard';
import { AvatarStack, CardList, IconTile, ListRow } from '@ui/shared/components';
import { formatOrdinal } from '@ui/shared/format/stats';
import { mdiPodium } from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

function formatStanding(entries: LeaderboardEntry[], userId: string): string {
  const ownEntry = entries.find(entry => entry.user.id === userId);
  if (!ownEntry) {
    return t('profile.leaderboard.unknown');
  }
  if (entries.length === 1) {
    return t('profile.leaderboard.noFriends');
  }
  if (!isRanked(ownEntry)) {
    return t('profile.leaderboard.unranked', { count: ownEntry.missingGameCount });
  }
  return t('profile.leaderboard.ranked', {
    rank: formatOrdinal(ownEntry.rank),
    rankedCount: entries.filter(isRanked).length,
  });
}

export function LeaderboardCard(): ReactNode {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const { userId } = useSession();
  const { data: entries = [] } = useLeaderboard(null);
  return (
    <CardList>
      <ListRow
        title={t('profile.leaderboard.title')}
        subtitle={formatStanding(entries, userId)}
        leading={<IconTile icon={mdiPodium} color="warning" size={40} />}
        trailing={!isNarrow && <AvatarStack users={entries.filter(isRanked).map(entry => entry.user)} />}
        hasChevron
        onPress={() => navigation.navigate('Leaderboard')}
      />
    </CardList>
  );
}
