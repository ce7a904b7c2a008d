import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setChannelMuted } from '@data/chat/mutations';
import { useSquadChannel } from '@data/chat/queries';
import { useSession } from '@data/session/contexts';
import type { Squad } from '@domain/generated/api';
import { IconButton, MenuSheet, type MenuItem } from '@ui/shared/components';
import {
  mdiBellOffOutline,
  mdiBellOutline,
  mdiDotsHorizontal,
  mdiLogout,
  mdiPencilOutline,
  mdiPlayOutline,
  mdiTrashCanOutline,
} from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { showSuccessToast } from '@ui/shared/toast/toastStore';
import { DeleteSquadSheet } from './DeleteSquadSheet';
import { LeaveSquadSheet } from './LeaveSquadSheet';

function useMuteItem({ id: squadId, chatChannelId: channelId }: Squad): MenuItem {
  const { t } = useTranslation();
  const session = useSession();
  const channel = useSquadChannel(squadId);
  const setMuted = useAction(async (isMuted: boolean) => {
    await setChannelMuted(session, { channelId, isMuted });
    showSuccessToast(t(isMuted ? 'squads.menu.muted' : 'squads.menu.unmuted'));
  });

  if (channel?.isMuted) {
    return { icon: mdiBellOutline, label: t('squads.menu.unmute'), onPress: () => setMuted.run(false) };
  }
  return {
    icon: mdiBellOffOutline,
    label: t('squads.menu.mute'),
    description: t('squads.menu.muteDescription'),
    onPress: () => setMuted.run(true),
  };
}

export function SquadMenu({ squad }: { squad: Squad }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'leave' | 'delete' | null>(null);
  const muteItem = useMuteItem(squad);
  const isAdmin = squad.role === 'admin';

  function closeSheet(): void {
    setOpenSheet(null);
  }

  const items = [
    {
      icon: mdiPlayOutline,
      label: t('squads.menu.startGame'),
      onPress: () => navigation.navigate('StartGame', { squadId: squad.id }),
    },
    isAdmin && {
      icon: mdiPencilOutline,
      label: t('squads.editor.editTitle'),
      onPress: () => navigation.navigate('SquadEditor', { squadId: squad.id }),
    },
    muteItem,
    { icon: mdiLogout, label: t('squads.leave.action'), isDestructive: true, onPress: () => setOpenSheet('leave') },
    isAdmin && {
      icon: mdiTrashCanOutline,
      label: t('squads.delete.action'),
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton icon={mdiDotsHorizontal} label={t('squads.menu.label')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && <MenuSheet title={squad.name} items={items} onClose={closeSheet} />}
      {openSheet === 'leave' && <LeaveSquadSheet squad={squad} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <DeleteSquadSheet
          squad={squad}
          title={t('squads.delete.title', { name: squad.name })}
          message={t('squads.delete.message')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
