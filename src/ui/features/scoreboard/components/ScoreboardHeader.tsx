import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Game } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { Column, Row, ScreenHeader, Text } from '@ui/shared/components';
import { GameStatusBadge } from '@ui/shared/games/GameStatusBadge';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';

interface ScoreboardHeaderProps extends Pick<Game, 'sport' | 'startedAt' | 'targetScore' | 'winByTwo'> {
  actions: ReactNode;
}

export const ScoreboardHeader = memo(function ScoreboardHeader({
  sport,
  startedAt,
  targetScore,
  winByTwo,
  actions,
}: ScoreboardHeaderProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const title = targetScore === null ? getSportConfig(sport).label : t('scoreboard.firstTo', { targetScore });
  const subtitle = targetScore !== null && winByTwo ? t('scoreboard.winByTwo') : undefined;

  if (hasLargeText) {
    return <ScreenHeader backButton="minimize" title={title} subtitle={subtitle} actions={actions} />;
  }
  return (
    <ScreenHeader
      backButton="minimize"
      title={
        <Row gap="sm">
          <GameStatusBadge game={{ status: 'live', startedAt }} />
          <Column style={styles.title}>
            <Text role="heading" variant="sectionTitle" numberOfLines={2}>
              {title}
            </Text>
            {subtitle && (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </Column>
        </Row>
      }
      actions={actions}
    />
  );
});

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
