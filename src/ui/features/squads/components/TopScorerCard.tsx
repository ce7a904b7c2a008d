import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Sport, SquadContributor } from '@domain/generated/api';
import { Avatar, Column, HeroCard, Row, Text, Touchable } from '@ui/shared/components';
import { formatDecimal } from '@ui/shared/format/stats';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { spacing } from '@ui/shared/theme';

export function TopScorerCard({
  topScorer,
  sport,
}: {
  topScorer: SquadContributor;
  sport: Sport | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const { user } = topScorer;
  const value = formatDecimal(topScorer.pointsPerGame);
  return (
    <Touchable
      role="button"
      label={`${t('squads.stats.topScorer')}: ${user.displayName}, ${t('squads.stats.pointsPerGame', { value })}`}
      onPress={() => navigation.push('PlayerProfile', { userId: user.id })}
    >
      <HeroCard sport={sport}>
        <Row gap="md">
          {!isNarrow && <Avatar name={user.displayName} url={user.avatarUrl} size={60} ringColor="onArtwork" />}
          <Column fill>
            <Text variant="label" color="onArtwork">
              {t('squads.stats.topScorer')}
            </Text>
            <Text variant="cardTitle" color="onArtwork" numberOfLines={2}>
              {user.displayName}
            </Text>
          </Column>
          <Column align="center">
            <Text variant={isNarrow ? 'statLarge' : 'timer'} color="onArtwork" style={styles.value}>
              {value}
            </Text>
            <Text variant="label" color="onArtwork">
              {t('squads.stats.pointsPerGameShort')}
            </Text>
          </Column>
        </Row>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { marginVertical: -spacing.xs } });
