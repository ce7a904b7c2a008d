import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateBoxScore } from '@domain/games/boxScore';
import type { Game } from '@domain/generated/api';
import { Avatar, Badge, CardList, ListRow } from '@ui/shared/components';
import { formatDate } from '@ui/shared/format/dates';
import { formatStatSummary } from '@ui/shared/games/gameText';
import { getPlayerName } from '@ui/shared/games/playerNames';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { ShareImageSheet } from '@ui/shared/sharing/ShareImageSheet';
import { FinalScoreCard } from './FinalScoreCard';
import { GameFlowCard } from './GameFlowCard';

const TOP_SCORER_COUNT = 3;

export function ShareGameSheet({ game, onClose }: { game: Game; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const topScorers = calculateBoxScore(game)
    .filter(row => row.points > 0)
    .sort((first, second) => second.points - first.points)
    .slice(0, TOP_SCORER_COUNT);
  return (
    <ShareImageSheet title={t('summary.share')} onClose={onClose}>
      <FinalScoreCard game={game} dateText={formatDate(game.startedAt)} />
      <GameFlowCard events={game.events} />
      {topScorers.length > 0 && (
        <CardList>
          {topScorers.map(({ player, points, statCounts }) => (
            <ListRow
              key={player.id}
              title={getPlayerName(player)}
              subtitle={formatStatSummary(game.sport, points, statCounts)}
              leading={<Avatar name={getPlayerName(player)} url={player.user?.avatarUrl} size={36} />}
              trailing={<Badge label={player.team} color={TEAM_COLORS[player.team]} />}
            />
          ))}
        </CardList>
      )}
    </ShareImageSheet>
  );
}
