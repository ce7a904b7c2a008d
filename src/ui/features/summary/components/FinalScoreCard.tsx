import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { getOpposingTeam, getTeamScore, TEAMS } from '@domain/games/score';
import type { Game, Team } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { CourtLines } from '@ui/shared/artwork/CourtLines';
import { Badge, Card, Column, Row, Text } from '@ui/shared/components';
import { formatDuration } from '@ui/shared/format/dates';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { mdiTrophy } from '@ui/shared/generated/icons';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { scaleTextStyle } from '@ui/shared/theme';

const THREE_DIGIT_STYLE = scaleTextStyle('summaryScore', 0.75);

function TeamScore({ game, team }: { game: Game; team: Team }): ReactNode {
  const hasLost = game.winner === getOpposingTeam(team);
  return (
    <Column fill align="center">
      <Text
        variant="summaryScore"
        color={hasLost ? 'textSecondary' : TEAM_COLORS[team]}
        style={Math.max(game.scoreA, game.scoreB) > 99 && THREE_DIGIT_STYLE}
      >
        {getTeamScore(game, team)}
      </Text>
    </Column>
  );
}

function TeamLabel({ game, team }: { game: Game; team: Team }): ReactNode {
  const { t } = useTranslation();
  const teamName = t(`common.teams.${team}`);
  if (game.winner === team) {
    return (
      <Badge
        icon={mdiTrophy}
        label={t('summary.winner', { team: teamName }).toUpperCase()}
        color={TEAM_COLORS[team]}
        isSolid
      />
    );
  }
  return (
    <Text variant="label" color={TEAM_COLORS[team]}>
      {teamName}
    </Text>
  );
}

export function FinalScoreCard({ game, dateText }: { game: Game; dateText: string }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { sport, squadName, scoreA, scoreB, elapsedSec } = game;
  return (
    <Card>
      <CourtLines sport={sport} placement="center" color="textSecondary" />
      <Column>
        <Text variant="secondary" color="textSecondary" align="center">
          {[getSportConfig(sport).label, squadName, dateText].filter(Boolean).join(' · ')}
        </Text>
        <Row accessible role="heading" aria-label={t('summary.finalScore', { scoreA, scoreB })}>
          <TeamScore game={game} team="A" />
          <Column align="center" gap="xxs">
            <Text variant="label" color="textSecondary">
              {t('summary.final')}
            </Text>
            {elapsedSec > 0 && (
              <Text variant="secondary" color="textSecondary">
                {formatDuration(elapsedSec)}
              </Text>
            )}
          </Column>
          <TeamScore game={game} team="B" />
        </Row>
        <Row justify="space-between">
          {TEAMS.map(team => (
            <Column key={team} align="center" style={!hasLargeText && styles.teamLabel}>
              <TeamLabel game={game} team={team} />
            </Column>
          ))}
        </Row>
        {game.winner === 'tie' && (
          <Row justify="center">
            <Badge label={t('summary.tie').toUpperCase()} isSolid />
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ teamLabel: { minWidth: '44%' } });
