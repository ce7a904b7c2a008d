import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { calculateBoxScore } from '@domain/games/boxScore';
import { removePlayer, switchTeam } from '@domain/games/players';
import { getOpposingTeam, TEAMS } from '@domain/games/score';
import type { GamePlayer } from '@domain/generated/api';
import {
  Avatar,
  CardList,
  Column,
  ConfirmationSheet,
  ListRow,
  MenuSheet,
  ScrollContent,
  Text,
} from '@ui/shared/components';
import { formatStatSummary } from '@ui/shared/games/gameText';
import { getPlayerName } from '@ui/shared/games/playerNames';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { mdiAccountMinusOutline, mdiSwapHorizontal } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import type { EditorTabProps } from '../editorTabs';

interface OpenSheet {
  name: 'menu' | 'remove' | 'lastPlayer';
  player: GamePlayer;
}

export function PlayersEditor({ game, runEdit }: EditorTabProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { games } = useSession();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const openPlayerPicker = (): void => navigation.navigate('AddPlayers', { gameId: game.id });

  function openPlayerMenu(player: GamePlayer): void {
    const hasTeammate = removePlayer(game.players, player).some(({ team }) => team === player.team);
    setSheet({ name: hasTeammate ? 'menu' : 'lastPlayer', player });
  }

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
                  onPress={() => openPlayerMenu(player)}
                />
              ))}
          </CardList>
        </Column>
      ))}
      {sheet?.name === 'menu' && (
        <MenuSheet
          title={getPlayerName(sheet.player)}
          items={[
            {
              icon: mdiSwapHorizontal,
              label: t('gameEditor.players.move', { team: t(`common.teams.${getOpposingTeam(sheet.player.team)}`) }),
              description: t('gameEditor.players.moveDescription'),
              onPress: () => runEdit(() => games.updatePlayers(game.id, players => switchTeam(players, sheet.player))),
            },
            {
              icon: mdiAccountMinusOutline,
              label: t('gameEditor.players.remove'),
              isDestructive: true,
              onPress: () => setSheet({ ...sheet, name: 'remove' }),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'remove' && (
        <ConfirmationSheet
          title={t('gameEditor.players.removeTitle', { name: getPlayerName(sheet.player) })}
          message={t('gameEditor.players.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={() => games.updatePlayers(game.id, players => removePlayer(players, sheet.player))}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'lastPlayer' && (
        <ConfirmationSheet
          title={getPlayerName(sheet.player)}
          message={t('gameEditor.players.lastPlayer', {
            name: getPlayerName(sheet.player),
            team: t(`common.teams.${sheet.player.team}`),
          })}
          confirmLabel={t('gameEditor.players.add')}
          variant="primary"
          onConfirm={openPlayerPicker}
          onClose={closeSheet}
        />
      )}
    </ScrollContent>
  );
}
