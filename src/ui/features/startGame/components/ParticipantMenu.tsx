import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { assignParticipants, DRAFT_GROUPS, type Draft } from '@domain/draft/draft';
import { moveToFront, type Participant } from '@domain/draft/participants';
import { MenuSheet } from '@ui/shared/components';
import { getPlayerName } from '@ui/shared/games/playerNames';
import {
  mdiAccountMinusOutline,
  mdiAccountOutline,
  mdiArrowCollapseUp,
  mdiClockOutline,
  mdiScoreboardOutline,
  mdiSwapHorizontal,
} from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

interface ParticipantMenuProps {
  participant: Participant;
  draft: Draft;
  onChange: (draft: Draft) => void;
  onRemove: (participant: Participant) => void;
  onClose: () => void;
}

export function ParticipantMenu({ participant, draft, onChange, onRemove, onClose }: ParticipantMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isHost = participant.id === useSession().userId;
  const otherGroups = DRAFT_GROUPS.filter(group => !draft[group].some(({ id }) => id === participant.id));
  const queueIndex = draft.playerQueue.findIndex(({ id }) => id === participant.id);
  return (
    <MenuSheet
      title={getPlayerName(participant)}
      onClose={onClose}
      items={[
        ...otherGroups.map(group => ({
          icon: group === 'playerQueue' ? mdiClockOutline : mdiSwapHorizontal,
          label: t('startGame.draft.moveTo', { group: t(`startGame.destinations.${group}`) }),
          onPress: () => onChange(assignParticipants(draft, [participant], group)),
        })),
        queueIndex > 0 && {
          icon: mdiArrowCollapseUp,
          label: t('startGame.draft.moveToFront'),
          onPress: () => onChange({ ...draft, playerQueue: moveToFront(draft.playerQueue, [participant]) }),
        },
        participant.user !== null &&
          !isHost && {
            icon: mdiAccountOutline,
            label: t('startGame.draft.viewProfile'),
            onPress: () => navigation.push('PlayerProfile', { userId: participant.id }),
          },
        {
          icon: isHost ? mdiScoreboardOutline : mdiAccountMinusOutline,
          label: t(isHost ? 'startGame.draft.keepScore' : 'startGame.draft.removePlayer'),
          isDestructive: !isHost,
          onPress: () => onRemove(participant),
        },
      ]}
    />
  );
}
