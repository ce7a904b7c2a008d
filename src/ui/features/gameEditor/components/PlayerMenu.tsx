import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { removePlayer, switchTeam } from '@domain/games/players';
import { getOpposingTeam } from '@domain/games/score';
import type { GamePlayer } from '@domain/generated/api';
import { MenuSheet, Text } from '@ui/shared/components';
import { getPlayerName } from '@ui/shared/games/playerNames';
import {
  mdiAccountMinusOutline,
  mdiAccountPlusOutline,
  mdiPencilOutline,
  mdiSwapHorizontal,
} from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import type { EditorTabProps } from '../editorTabs';

interface PlayerMenuProps extends EditorTabProps {
  player: GamePlayer;
  onRename: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function PlayerMenu({ game, runEdit, player, onRename, onRemove, onClose }: PlayerMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { games } = useSession();
  const name = getPlayerName(player);
  const hasTeammate = removePlayer(game.players, player).some(({ team }) => team === player.team);
  return (
    <MenuSheet
      title={name}
      items={[
        !hasTeammate && {
          icon: mdiAccountPlusOutline,
          label: t('gameEditor.players.add'),
          onPress: () => navigation.navigate('AddPlayers', { gameId: game.id }),
        },
        hasTeammate && {
          icon: mdiSwapHorizontal,
          label: t('gameEditor.players.move', { team: t(`common.teams.${getOpposingTeam(player.team)}`) }),
          description: t('gameEditor.players.moveDescription'),
          onPress: () => runEdit(() => games.updatePlayer(game.id, player, players => switchTeam(players, player))),
        },
        player.guestName !== null && {
          icon: mdiPencilOutline,
          label: t('gameEditor.rename.title'),
          description: t('gameEditor.rename.description'),
          onPress: onRename,
        },
        hasTeammate && {
          icon: mdiAccountMinusOutline,
          label: t('gameEditor.players.remove'),
          isDestructive: true,
          onPress: onRemove,
        },
      ]}
      onClose={onClose}
    >
      {!hasTeammate && (
        <Text color="textSecondary">
          {t('gameEditor.players.lastPlayer', { name, team: t(`common.teams.${player.team}`) })}
        </Text>
      )}
    </MenuSheet>
  );
}
