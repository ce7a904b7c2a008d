import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { TEAMS } from '@domain/games/score';
import type { Sport } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { Row, Text, Touchable } from '@ui/shared/components';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { getTint, radius, spacing, useTheme } from '@ui/shared/theme';
import type { ScoreboardControls } from '../hooks/useScoreboard';

interface TeamPointButtonsProps {
  sport: Sport;
  controls: ScoreboardControls;
}

export const TeamPointButtons = memo(function TeamPointButtons({ sport, controls }: TeamPointButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Row gap="md" style={styles.teams}>
      {TEAMS.map(team => (
        <Row key={team} fill gap={isNarrowLayout ? 'xxs' : 'xs'}>
          {getSportConfig(sport).teamPointValues.map(points => (
            <Touchable
              key={points}
              role="button"
              label={t('scoreboard.addTeamPoints', { points, team: t(`common.teams.${team}`) })}
              onPress={() => controls.addEvent({ team, points })}
              style={[styles.button, { backgroundColor: getTint(colors[TEAM_COLORS[team]]) }]}
            >
              <Text variant="stat" color={TEAM_COLORS[team]}>
                {t('games.addedPoints', { points })}
              </Text>
            </Touchable>
          ))}
        </Row>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  teams: { paddingHorizontal: spacing.gutter },
  button: { flex: 1, alignItems: 'center', borderRadius: radius.chip },
});
