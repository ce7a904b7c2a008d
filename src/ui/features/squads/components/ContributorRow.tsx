import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { SquadContributor } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import { Avatar, Column, ProgressBar, Row, Text, Touchable } from '@ui/shared/components';
import { formatDecimal } from '@ui/shared/format/stats';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { spacing } from '@ui/shared/theme';

interface ContributorRowProps {
  contributor: SquadContributor;
  /** The value that fills the bar. It is 0 until a ranked member has scored. */
  maxPointsPerGame: number;
}

export function ContributorRow({ contributor, maxPointsPerGame }: ContributorRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user, winCount, pointsPerGame, averagedGameCount, isRanked } = contributor;
  const value = formatDecimal(pointsPerGame);
  const winText = t('squads.stats.winCount', { count: winCount });
  const unrankedText = t('squads.stats.missingGameCount', {
    count: LIMITS.squad.minTopScorerGameCount - averagedGameCount,
  });
  const labelParts = [user.displayName, winText, t('squads.stats.pointsPerGame', { value }), !isRanked && unrankedText];

  return (
    <Touchable
      role="button"
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.push('PlayerProfile', { userId: user.id })}
    >
      <Row gap="md" style={styles.row}>
        <Avatar name={user.displayName} url={user.avatarUrl} size={36} />
        <Column fill gap="xxs">
          <Row gap="sm">
            <Row fill wrap align="baseline" style={styles.title}>
              <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
                {user.displayName}
              </Text>
              <Text variant="secondary" color="textSecondary">
                {winText}
              </Text>
            </Row>
            <Text variant="stat" color={isRanked ? 'text' : 'textSecondary'}>
              {value}
            </Text>
          </Row>
          {isRanked ? (
            <ProgressBar fraction={maxPointsPerGame > 0 ? (pointsPerGame ?? 0) / maxPointsPerGame : 0} />
          ) : (
            <Text variant="caption" color="textSecondary">
              {unrankedText}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm + spacing.xxs },
  title: { columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
