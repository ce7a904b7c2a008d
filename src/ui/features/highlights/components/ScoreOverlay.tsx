import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Game, Team } from '@domain/generated/api';
import { Column, Row, Text } from '@ui/shared/components';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { createThemedStyles, radius, sizes, spacing } from '@ui/shared/theme';

function TeamScore({ team, score }: { team: Team; score: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column align="center">
      <Text variant="label" color={TEAM_COLORS[team]} maxFontSizeMultiplier={1.4}>
        {t(`common.teams.${team}`)}
      </Text>
      <Text variant="statLarge" color={TEAM_COLORS[team]}>
        {score}
      </Text>
    </Column>
  );
}

export function ScoreOverlay({ game: { scoreA, scoreB } }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="heading"
      aria-label={t('highlights.capture.score', { scoreA, scoreB })}
      gap="lg"
      style={styles.overlay}
    >
      <TeamScore team="A" score={scoreA} />
      <Column style={styles.divider} />
      <TeamScore team="B" score={scoreB} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  divider: { width: sizes.border, height: spacing.xxl, backgroundColor: colors.border },
}));
