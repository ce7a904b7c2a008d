import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addParticipantsToGame } from '@data/draft/mutations';
import { usePlayerQueue } from '@data/draft/queries';
import { useGame } from '@data/games/queries';
import { useRoster } from '@data/roster/queries';
import { useSession } from '@data/session/contexts';
import {
  assignParticipants,
  createDraft,
  DRAFT_GROUPS,
  listParticipants,
  removeParticipant,
  type Draft,
  type DraftDestination,
} from '@domain/draft/draft';
import type { Participant } from '@domain/draft/participants';
import { TEAMS } from '@domain/games/score';
import { Badge, Button, Chip, ChipRow, DiscardGuard, Screen, ScreenHeader } from '@ui/shared/components';
import { getPlayerName } from '@ui/shared/games/playerNames';
import { mdiClose } from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { formatTeamSizes } from '@ui/shared/roster/draftText';
import { GROUP_COLORS } from '@ui/shared/roster/groupColors';
import { RosterList } from '@ui/shared/roster/RosterList';
import type { RosterSection } from '@ui/shared/roster/useRosterSections';

function AdditionChips({ additions, onChange }: { additions: Draft; onChange: (additions: Draft) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {DRAFT_GROUPS.flatMap(group =>
        additions[group].map(participant => (
          <Chip
            key={participant.id}
            role="button"
            icon={mdiClose}
            label={getPlayerName(participant)}
            accessibilityLabel={t('startGame.draft.remove', { name: getPlayerName(participant) })}
            trailing={<Badge label={t(`gameEditor.players.groups.${group}`)} color={GROUP_COLORS[group]} />}
            onPress={() => onChange(removeParticipant(additions, participant))}
          />
        )),
      )}
    </ChipRow>
  );
}

function usePlayerQueueSection(): RosterSection {
  const { t } = useTranslation();
  const roster = useRoster();
  const members = usePlayerQueue().flatMap(({ id }) => roster.find(member => member.id === id) ?? []);
  return { title: t('startGame.destinations.playerQueue'), members };
}

/** Adds players to either team, and during a live game also to the player queue. */
export function AddPlayersScreen({ route, navigation }: ScreenProps<'AddPlayers'>): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { gameId } = route.params;
  const game = useGame(gameId).data;
  const playerQueueSection = usePlayerQueueSection();
  const [searchText, setSearchText] = useState<string | null>(null);
  const [additions, setAdditions] = useState(() => createDraft([]));
  const teams = createDraft(game?.players ?? []);
  const draft = { ...additions, A: [...teams.A, ...additions.A], B: [...teams.B, ...additions.B] };
  const additionCount = listParticipants(additions).length;
  const isLive = game?.status === 'live';
  const groups = isLive ? DRAFT_GROUPS : TEAMS;
  const save = useAction(async () => {
    await addParticipantsToGame(session, gameId, additions);
    navigation.goBack();
  });

  function addParticipants(participants: Participant[], destination: DraftDestination): void {
    const newDraft = assignParticipants(draft, participants, destination);
    setAdditions(listParticipants(teams).reduce(removeParticipant, newDraft));
  }

  const footer = (
    <>
      {additionCount > 0 && <AdditionChips additions={additions} onChange={setAdditions} />}
      <Button label={t('common.save')} onPress={save.run} isPending={save.isPending} isDisabled={additionCount === 0} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('gameEditor.players.add')} subtitle={formatTeamSizes(draft)} />}
      footer={footer}
      offlineMessage={null}
    >
      <RosterList
        draft={draft}
        groups={groups}
        guestDestinations={['smallerTeam', ...groups]}
        firstSection={isLive ? playerQueueSection : undefined}
        onAdd={addParticipants}
        searchText={searchText}
        onChangeSearchText={setSearchText}
      />
      <DiscardGuard hasUnsavedChanges={additionCount > 0 && !save.isPending} />
    </Screen>
  );
}
