import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useLeaderboard } from '@data/stats/queries';
import type { LeaderboardEntry, Sport } from '@domain/generated/api';
import { LIMITS, SPORTS } from '@domain/generated/catalog';
import { isRanked } from '@domain/leaderboard';
import { Button, QueryList, Screen, ScreenHeader, Skeleton, SportChips, StateView, Text } from '@ui/shared/components';
import { mdiPodium } from '@ui/shared/generated/icons';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { spacing } from '@ui/shared/theme';
import { RankedRow, UnrankedRow } from '../components/LeaderboardRow';
import { Podium, PODIUM_SIZE } from '../components/Podium';

export function LeaderboardScreen({ navigation }: ScreenProps<'Leaderboard'>): ReactNode {
  const { t } = useTranslation();
  const [sport, setSport] = useState<Sport | null>(null);
  const leaderboardQuery = useLeaderboard(sport);
  const entries = leaderboardQuery.data ?? [];
  const rankedEntries = entries.filter(isRanked);
  const rankedCount = rankedEntries.length;
  const hasNoFriends = entries.length === 1;

  function renderEntry(entry: LeaderboardEntry, index: number): ReactElement {
    return isRanked(entry) ? (
      <RankedRow entry={entry} index={index} rowCount={rankedCount} />
    ) : (
      <UnrankedRow entry={entry} index={index - rankedCount} rowCount={entries.length - rankedCount} />
    );
  }

  function renderHeader(): ReactNode {
    if (hasNoFriends) {
      return (
        <StateView
          icon={mdiPodium}
          iconColor="warning"
          title={t('friends.leaderboard.noFriendsTitle')}
          message={t('friends.leaderboard.noFriendsMessage')}
        />
      );
    }
    return rankedCount >= PODIUM_SIZE && <Podium entries={rankedEntries} sport={sport} />;
  }

  const findFriendsButton = <Button label={t('friends.findFriends')} onPress={() => navigation.navigate('Friends')} />;
  return (
    <Screen header={<ScreenHeader title={t('friends.leaderboard.title')} />} footer={hasNoFriends && findFriendsButton}>
      <View style={styles.chips}>
        <SportChips sports={SPORTS} selectedSport={sport} onSelect={setSport} onSelectAll={() => setSport(null)} />
      </View>
      <QueryList
        key={sport}
        query={leaderboardQuery}
        layout="plain"
        getKey={entry => entry.user.id}
        getItemType={entry => (isRanked(entry) ? 'ranked' : 'unranked')}
        renderItem={renderEntry}
        header={renderHeader()}
        footer={
          <Text variant="secondary" color="textSecondary" align="center">
            {t('friends.leaderboard.rule', LIMITS.friends)}
          </Text>
        }
        skeleton={<Skeleton cardHeights={[204]} rowCount={6} />}
        // The list always holds the signed-in user.
        emptyState={null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs } });
