import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { ListedGame } from '@data/games/queries';
import { getOpposingTeam, getTeamScore } from '@domain/games/score';
import { Badge, Column, OutcomeBadge, Row, SportTile, Text, Touchable } from '../components';
import { formatRelativeDay, formatTime } from '../format/dates';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { spacing } from '../theme';
import { formatGameTitle, listStatPhrases } from './gameText';
import { formatLiveStatus, GameStatusBadge } from './GameStatusBadge';
import { SyncBadge } from './SyncBadge';
import { TEAM_COLORS } from './teamColors';

interface GameRowProps {
  game: ListedGame;
  /** For a list in which the default, the name of the squad, would be the same on every row. */
  title?: string;
  /** For a list that already names the day. */
  isDayHidden?: boolean;
}

function formatSubtitle(
  { sport, startedAt, subject }: ListedGame,
  isDayHidden: boolean,
  maxPhraseCount: number,
): string {
  const hasStats = subject !== null && Object.keys(subject.statCounts).length > 0;
  const phrases = hasStats ? listStatPhrases(sport, subject.points ?? 0, subject.statCounts) : [];
  const stats = phrases.slice(0, maxPhraseCount).join(', ');
  const time = formatTime(startedAt);
  const parts = isDayHidden ? [time, stats] : [formatRelativeDay(startedAt), stats || time];
  return parts.filter(Boolean).join(' · ');
}

/** The outcome for the list's subject, or the winning team of a game that they did not play. */
function ResultBadge({ game: { winner, subject } }: { game: ListedGame }): ReactNode {
  if (winner === null) {
    return null;
  }
  if (winner === 'tie') {
    return <OutcomeBadge outcome="tie" />;
  }
  return subject?.outcome ? (
    <OutcomeBadge outcome={subject.outcome} />
  ) : (
    <Badge label={winner} color={TEAM_COLORS[winner]} />
  );
}

/** The score of the list's subject comes first. */
export function GameRow({ game, title = formatGameTitle(game), isDayHidden = false }: GameRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const isNarrowLayout = useIsNarrowLayout();
  const { team = 'A', outcome = null } = game.subject ?? {};
  const score = { first: getTeamScore(game, team), second: getTeamScore(game, getOpposingTeam(team)) };
  const subtitle = formatSubtitle(game, isDayHidden, isNarrowLayout ? 1 : 2);
  const labelParts = [
    title,
    subtitle,
    t('home.gameRow.score', score),
    outcome && t(`common.outcomes.${outcome}`),
    game.status === 'live' && formatLiveStatus(game),
    game.syncStatus !== 'synced' && t(`games.sync.${game.syncStatus}`),
  ];
  return (
    <Touchable
      role="button"
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.push('Game', { gameId: game.id })}
      style={[styles.row, isNarrowLayout && styles.narrowRow]}
    >
      {!hasLargeText && <SportTile sport={game.sport} />}
      <Column fill align="flex-start">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
        {(game.status === 'live' || game.syncStatus !== 'synced') && (
          <Row wrap gap="xs" style={styles.badges}>
            {game.status === 'live' && <GameStatusBadge game={game} />}
            <SyncBadge status={game.syncStatus} />
          </Row>
        )}
      </Column>
      <Text variant="stat">{`${score.first}–${score.second}`}</Text>
      <ResultBadge game={game} />
    </Touchable>
  );
}

/** A row among the games of one run. The first game that was played has `gameNumber` 1. */
export function RunGameRow({ game, gameNumber }: { game: ListedGame; gameNumber: number }): ReactNode {
  const { t } = useTranslation();
  return <GameRow game={game} title={t('home.gameRow.numberedTitle', { gameNumber })} isDayHidden />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  narrowRow: { gap: spacing.sm, paddingHorizontal: spacing.md },
  badges: { marginTop: spacing.xs },
});
