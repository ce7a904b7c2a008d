import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { isTimerAbandoned } from '@domain/games/lifecycle';
import { getTeamScore, getWinner, TEAMS } from '@domain/games/score';
import type { Game, Team } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import { Banner, Card, Column, ConfirmationSheet, IconButton, Row, Text } from '@ui/shared/components';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { mdiMinus, mdiPlus, mdiTimerOutline } from '@ui/shared/generated/icons';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';

interface FinalScoreProps {
  team: Team;
  score: number;
  /** The score on the scoreboard. */
  minScore: number;
  onChange: (score: number) => void;
}

function FinalScore({ team, score, minScore, onChange }: FinalScoreProps): ReactNode {
  const { t } = useTranslation();
  const teamName = t(`common.teams.${team}`);
  const label = t('scoreboard.end.teamScore', { team: teamName });
  return (
    <Column fill align="center">
      <Text variant="label" color={TEAM_COLORS[team]}>
        {teamName}
      </Text>
      <Text variant="summaryScore" color={TEAM_COLORS[team]} aria-live="polite">
        {score}
      </Text>
      <Row gap="sm">
        <IconButton
          icon={mdiMinus}
          label={t('common.decrease', { label })}
          isFilled
          isDisabled={score <= minScore}
          onPress={() => onChange(score - 1)}
        />
        <IconButton
          icon={mdiPlus}
          label={t('common.increase', { label })}
          isFilled
          isDisabled={score - minScore >= LIMITS.game.maxTeamEventPoints}
          onPress={() => onChange(score + 1)}
        />
      </Row>
    </Column>
  );
}

export function EndGameSheet({
  game,
  onClose,
  children,
}: PropsWithChildren<{ game: Game; onClose: () => void }>): ReactNode {
  const { t } = useTranslation();
  const { games, device } = useSession();
  const now = useCurrentTime();
  const [enteredScores, setEnteredScores] = useState<Record<Team, number>>({ A: 0, B: 0 });
  const finalScore = { scoreA: Math.max(game.scoreA, enteredScores.A), scoreB: Math.max(game.scoreB, enteredScores.B) };
  const winner = getWinner(finalScore);

  async function endGame(): Promise<void> {
    await games.endGame(game.id, finalScore);
    device.haptics.playHaptic('success');
  }

  return (
    <ConfirmationSheet
      title={t('scoreboard.end.title')}
      message={t('scoreboard.end.hint')}
      confirmLabel={t('scoreboard.end.confirm')}
      cancelLabel={t('scoreboard.end.cancel')}
      variant="primary"
      onConfirm={endGame}
      onClose={onClose}
    >
      {children}
      {isTimerAbandoned(game, now) && <Banner icon={mdiTimerOutline} message={t('scoreboard.end.abandonedTimer')} />}
      <Card>
        <Row>
          {TEAMS.map(team => (
            <FinalScore
              key={team}
              team={team}
              score={getTeamScore(finalScore, team)}
              minScore={getTeamScore(game, team)}
              onChange={score => setEnteredScores({ ...enteredScores, [team]: score })}
            />
          ))}
        </Row>
        <Text variant="sectionTitle" align="center">
          {winner === 'tie'
            ? t('scoreboard.end.tie')
            : t('scoreboard.end.winner', { team: t(`common.teams.${winner}`) })}
        </Text>
      </Card>
    </ConfirmationSheet>
  );
}
