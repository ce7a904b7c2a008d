import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalGame } from '@data/games/queries';
import { getTeamScore, TEAMS } from '@domain/games/score';
import type { Game, Team } from '@domain/generated/api';
import { Column, ProgressBar, Row, Text } from '@ui/shared/components';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { scaleTextStyle, spacing, typography } from '@ui/shared/theme';
import { useChangeEffect } from '../hooks/useChangeEffect';

/** The width of a tabular digit of the display font, as a share of its font size. */
const DIGIT_WIDTH_RATIO = 0.52;
const MAX_SCORE_WIDTH_RATIO = 0.4;
const PULSE_SCALE = 1.12;

type ScoreVariant = 'liveScore' | 'landscapeScore';

interface TeamScoreProps {
  team: Team;
  score: number;
  targetScore: number | null;
  variant: ScoreVariant;
  textScale: number;
}

const TeamName = memo(function TeamName({ team, name }: { team: Team; name: string }): ReactNode {
  return (
    <Text variant="label" color={TEAM_COLORS[team]}>
      {name}
    </Text>
  );
});

const TeamScore = memo(function TeamScore({ team, score, targetScore, variant, textScale }: TeamScoreProps): ReactNode {
  const { t } = useTranslation();
  const teamName = useMemo(() => t(`common.teams.${team}`), [t, team]);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useChangeEffect(score, () =>
    scale.set(withSequence(withTiming(PULSE_SCALE, { duration: 80 }), withTiming(1, { duration: 160 }))),
  );

  return (
    <Column fill align="center" accessible role="heading" aria-label={`${teamName}: ${score}`}>
      <TeamName team={team} name={teamName} />
      <Animated.View style={pulseStyle}>
        <Text variant={variant} color={TEAM_COLORS[team]} style={scaleTextStyle(variant, textScale)}>
          {score}
        </Text>
      </Animated.View>
      {targetScore !== null && (
        <View style={styles.progress}>
          <ProgressBar fraction={Math.min(1, score / targetScore)} color={TEAM_COLORS[team]} />
        </View>
      )}
    </Column>
  );
});

interface ScorePanelProps {
  game: Game;
  variant: ScoreVariant;
  maxTextHeight: number;
}

/** Both scores have the same size: the largest at which the longer one fits its half of the screen. */
export function ScorePanel({ game, variant, maxTextHeight }: ScorePanelProps): ReactNode {
  const score = useLocalGame(game.id) ?? game;
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { fontSize, lineHeight } = typography[variant];
  const maxTextWidth = (width - insets.left - insets.right) * MAX_SCORE_WIDTH_RATIO;
  const digitCount = String(Math.max(score.scoreA, score.scoreB)).length;
  const textScale = Math.min(1, maxTextHeight / lineHeight, maxTextWidth / (digitCount * DIGIT_WIDTH_RATIO * fontSize));
  return (
    <Row gap="md" style={styles.panel}>
      {TEAMS.map(team => (
        <TeamScore
          key={team}
          team={team}
          score={getTeamScore(score, team)}
          targetScore={game.targetScore}
          variant={variant}
          textScale={textScale}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.gutter },
  progress: { alignSelf: 'stretch', marginBottom: spacing.sm },
});
