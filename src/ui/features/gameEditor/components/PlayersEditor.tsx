import { useState, type ReactNode } from 'react';
import { t } from 'i18next';
import * as v from 'valibot';
import { renameGuest } from '@data/games/mutations';
import { useSession } from '@data/session/contexts';
import { normalizeGuestName } from '@domain/draft/guestNames';
import { calculateBoxScore } from '@domain/games/boxScore';
import { removePlayer } from '@domain/games/players';
import { TEAMS } from '@domain/games/score';
import { LIMITS } from '@domain/generated/catalog';
import { Avatar, CardList, Column, ConfirmationSheet, ListRow, ScrollContent, Text } from '@ui/shared/components';
import { createTextSchema } from '@ui/shared/forms/schemas';
import { formatStatSummary } from '@ui/shared/games/gameText';
import { getPlayerName } from '@ui/shared/games/playerNames';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import type { EditorTabProps } from '../editorTabs';
import { FieldSheet } from './FieldSheet';
import { PlayerMenu } from './PlayerMenu';

const guestNameSchema = v.pipe(
  v.string(),
  v.transform(normalizeGuestName),
  v.nonEmpty(() => t('gameEditor.rename.missing')),
  createTextSchema(LIMITS.name.maxLength),
);

interface OpenSheet {
  name: 'menu' | 'rename' | 'remove';
  playerId: string;
}

export function PlayersEditor({ game, runEdit }: EditorTabProps): ReactNode {
  const session = useSession();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const selectedPlayer = game.players.find(({ id }) => id === sheet?.playerId);

  return (
    <ScrollContent gap="lg">
      {TEAMS.map(team => (
        <Column key={team} gap="sm">
          <Text role="heading" variant="label" color={TEAM_COLORS[team]}>
            {t(`common.teams.${team}`)}
          </Text>
          <CardList>
            {calculateBoxScore(game)
              .filter(({ player }) => player.team === team)
              .map(({ player, points, statCounts }) => (
                <ListRow
                  key={player.id}
                  title={getPlayerName(player)}
                  subtitle={formatStatSummary(game.sport, points, statCounts)}
                  leading={<Avatar name={getPlayerName(player)} url={player.user?.avatarUrl} size={36} />}
                  hasChevron
                  onPress={() => setSheet({ name: 'menu', playerId: player.id })}
                />
              ))}
          </CardList>
        </Column>
      ))}
      {selectedPlayer && sheet?.name === 'menu' && (
        <PlayerMenu
          game={game}
          runEdit={runEdit}
          player={selectedPlayer}
          onRename={() => setSheet({ ...sheet, name: 'rename' })}
          onRemove={() => setSheet({ ...sheet, name: 'remove' })}
          onClose={closeSheet}
        />
      )}
      {selectedPlayer && sheet?.name === 'rename' && (
        <FieldSheet
          title={t('gameEditor.rename.title')}
          label={t('gameEditor.rename.label')}
          hint={t('gameEditor.rename.hint')}
          initialText={getPlayerName(selectedPlayer)}
          schema={guestNameSchema}
          autoCapitalize="words"
          onSave={guestName => renameGuest(session, { gameId: game.id, guest: selectedPlayer, guestName })}
          onClose={closeSheet}
        />
      )}
      {selectedPlayer && sheet?.name === 'remove' && (
        <ConfirmationSheet
          title={t('gameEditor.players.removeTitle', { name: getPlayerName(selectedPlayer) })}
          message={t(
            selectedPlayer.user ? 'gameEditor.players.removeUserMessage' : 'gameEditor.players.removeGuestMessage',
          )}
          confirmLabel={t('common.remove')}
          onConfirm={() =>
            session.games.updatePlayer(game.id, selectedPlayer, players => removePlayer(players, selectedPlayer))
          }
          onClose={closeSheet}
        />
      )}
    </ScrollContent>
  );
}
