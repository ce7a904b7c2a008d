import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateBoxScore } from '@domain/games/boxScore';
import type { Game, GamePlayer } from '@domain/generated/api';
import { Avatar, Badge, Column, Row, Sheet, SheetTitle, Text, Touchable } from '@ui/shared/components';
import { listStatPhrases } from '@ui/shared/games/gameText';
import { getPlayerName } from '@ui/shared/games/playerNames';
import { StatButtons } from '@ui/shared/games/StatButtons';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import type { ScoreboardControls } from '../hooks/useScoreboard';

interface StatSheetProps {
  game: Game;
  player: GamePlayer;
  controls: ScoreboardControls;
}

/** "7 pts · 3 reb · 2 assists". */
function formatStatLine({ sport, events }: Game, player: GamePlayer): string {
  const [row] = calculateBoxScore({ players: [player], events });
  return listStatPhrases(sport, row?.points ?? 0, row?.statCounts ?? {}).join(' · ');
}

export function StatSheet({ game, player, controls }: StatSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const { user, team } = player;
  const name = getPlayerName(player);
  const avatar = <Avatar name={name} url={user?.avatarUrl} size={48} />;

  function addStat(statKey: string): void {
    controls.closeSheet();
    controls.addEvent({ playerRef: player.id, statKey });
  }

  return (
    <Sheet title={name} isTitleHidden onClose={controls.closeSheet}>
      <Row gap="md">
        {user ? (
          <Touchable
            role="button"
            label={t('scoreboard.openProfile', { name })}
            onPress={() => navigation.push('PlayerProfile', { userId: user.id })}
          >
            {avatar}
          </Touchable>
        ) : (
          avatar
        )}
        <Column fill>
          <SheetTitle variant="sectionTitle" numberOfLines={2}>
            {name}
          </SheetTitle>
          <Text variant="secondary" color="textSecondary">
            {formatStatLine(game, player)}
          </Text>
        </Column>
        {!hasLargeText && <Badge label={t(`common.teams.${team}`).toUpperCase()} color={TEAM_COLORS[team]} />}
      </Row>
      <StatButtons sport={game.sport} team={team} onSelect={addStat} />
    </Sheet>
  );
}
