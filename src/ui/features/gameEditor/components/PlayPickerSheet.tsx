import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventInput } from '@domain/games/events';
import { TEAMS } from '@domain/games/score';
import type { Game, GamePlayer } from '@domain/generated/api';
import { Column, IconButton, Row, Sheet, SheetTitle, Text } from '@ui/shared/components';
import { getShortPlayerName } from '@ui/shared/games/playerNames';
import { StatButtons } from '@ui/shared/games/StatButtons';
import { mdiChevronLeft } from '@ui/shared/generated/icons';
import { PlayPickerTeam } from './PlayPickerTeam';

interface PlayPickerSheetProps {
  game: Game;
  /** Says where in the game the play goes. */
  subtitle: string;
  onSelect: (input: EventInput) => void;
  onClose: () => void;
}

/** Asks for a player and then their stat, or for a team's points. */
export function PlayPickerSheet({ game, subtitle, onSelect, onClose }: PlayPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [player, setPlayer] = useState<GamePlayer | null>(null);
  const title = player
    ? t('gameEditor.plays.statTitle', { name: getShortPlayerName(player, game.players) })
    : t('gameEditor.plays.playerTitle');

  function selectPlay(input: EventInput): void {
    onClose();
    onSelect(input);
  }

  return (
    <Sheet title={title} isTitleHidden onClose={onClose}>
      <Row gap="md">
        {player && (
          <IconButton
            icon={mdiChevronLeft}
            iconSize={28}
            isFilled
            label={t('gameEditor.plays.backToPlayers')}
            onPress={() => setPlayer(null)}
          />
        )}
        <Column fill>
          <SheetTitle numberOfLines={2}>{title}</SheetTitle>
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
      </Row>
      {player ? (
        <StatButtons
          sport={game.sport}
          team={player.team}
          onSelect={statKey => selectPlay({ playerRef: player.id, statKey })}
        />
      ) : (
        <Row gap="md" align="flex-start">
          {TEAMS.map(team => (
            <PlayPickerTeam
              key={team}
              game={game}
              team={team}
              onSelectPlayer={setPlayer}
              onSelectPoints={points => selectPlay({ team, points })}
            />
          ))}
        </Row>
      )}
    </Sheet>
  );
}
