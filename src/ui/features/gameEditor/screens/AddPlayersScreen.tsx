import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGame } from '@data/games/queries';
import { useSession } from '@data/session/contexts';
import { createDraft } from '@domain/draft/draft';
import type { GamePlayer } from '@domain/generated/api';
import { Badge, Button, Chip, ChipRow, DiscardGuard, Screen, ScreenHeader } from '@ui/shared/components';
import { getPlayerName } from '@ui/shared/games/playerNames';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { mdiClose } from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { formatTeamSizes } from '@ui/shared/roster/draftText';
import { PlayerPicker } from '@ui/shared/roster/PlayerPicker';

export function AddPlayersScreen({ route, navigation }: ScreenProps<'AddPlayers'>): ReactNode {
  const { t } = useTranslation();
  const { games } = useSession();
  const { gameId } = route.params;
  const [newPlayers, setNewPlayers] = useState<GamePlayer[]>([]);
  const players = [...(useGame(gameId).data?.players ?? []), ...newPlayers];
  const save = useAction(async () => {
    await games.updatePlayers(gameId, currentPlayers => [...currentPlayers, ...newPlayers]);
    navigation.goBack();
  });

  const footer = (
    <>
      {newPlayers.length > 0 && (
        <ChipRow>
          {newPlayers.map(player => (
            <Chip
              key={player.id}
              role="button"
              icon={mdiClose}
              label={getPlayerName(player)}
              accessibilityLabel={t('startGame.draft.remove', { name: getPlayerName(player) })}
              trailing={<Badge label={player.team} color={TEAM_COLORS[player.team]} />}
              onPress={() => setNewPlayers(newPlayers.filter(({ id }) => id !== player.id))}
            />
          ))}
        </ChipRow>
      )}
      <Button
        label={t('gameEditor.players.confirm')}
        onPress={save.run}
        isPending={save.isPending}
        isDisabled={newPlayers.length === 0}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('gameEditor.players.add')} subtitle={formatTeamSizes(createDraft(players))} />}
      footer={footer}
      offlineMessage={null}
    >
      <PlayerPicker players={players} onAdd={addedPlayers => setNewPlayers([...newPlayers, ...addedPlayers])} />
      <DiscardGuard hasUnsavedChanges={newPlayers.length > 0 && !save.isPending} />
    </Screen>
  );
}
