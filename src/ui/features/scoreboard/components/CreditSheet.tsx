import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { listScoringStatTypes } from '@domain/games/statTypes';
import type { Game, GamePlayer, StatEvent } from '@domain/generated/api';
import { Avatar, CardList, ListRow, Sheet, Text } from '@ui/shared/components';
import { getPlayerName, getShortPlayerName } from '@ui/shared/games/playerNames';
import { StatButtons } from '@ui/shared/games/StatButtons';
import { showErrorToast } from '@ui/shared/toast/toastStore';

interface CreditSheetProps {
  game: Game;
  /** A team event. */
  event: StatEvent;
  onClose: () => void;
}

/** Asks for the player, and then for the stat when several stats are worth the event's points. */
export function CreditSheet({ game, event, onClose }: CreditSheetProps): ReactNode {
  const { t } = useTranslation();
  const { games } = useSession();
  const [scorer, setScorer] = useState<GamePlayer | null>(null);
  const statTypes = listScoringStatTypes(game.sport, event.points);

  function creditPlayer(player: GamePlayer, statKey: string): void {
    onClose();
    games.reassignEvent(game.id, event.id, { playerRef: player.id, statKey }).catch(showErrorToast);
  }

  function selectPlayer(player: GamePlayer): void {
    const [statType, ...otherStatTypes] = statTypes;
    if (statType && otherStatTypes.length === 0) {
      creditPlayer(player, statType.key);
    } else {
      setScorer(player);
    }
  }

  if (scorer) {
    const name = getShortPlayerName(scorer, game.players);
    return (
      <Sheet title={t('scoreboard.credit.statTitle', { name })} onClose={onClose}>
        <StatButtons
          sport={game.sport}
          team={event.team}
          statTypes={statTypes}
          onSelect={statKey => creditPlayer(scorer, statKey)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('scoreboard.credit.action')} onClose={onClose}>
      <Text color="textSecondary">
        {t('scoreboard.credit.message', { team: t(`common.teams.${event.team}`), count: event.points })}
      </Text>
      <CardList>
        {game.players
          .filter(player => player.team === event.team)
          .map(player => (
            <ListRow
              key={player.id}
              title={getShortPlayerName(player, game.players)}
              leading={<Avatar name={getPlayerName(player)} url={player.user?.avatarUrl} size={32} />}
              onPress={() => selectPlayer(player)}
            />
          ))}
      </CardList>
    </Sheet>
  );
}
