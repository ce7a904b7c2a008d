import { useState, type ReactNode } from 'react';
import { v4 as createId } from 'uuid';
import { assignParticipants, createDraft, createGamePlayers, type DraftDestination } from '@domain/draft/draft';
import { toParticipant, type Participant } from '@domain/draft/participants';
import { TEAMS } from '@domain/games/score';
import type { GamePlayer } from '@domain/generated/api';
import { ChipRow } from '../components';
import { AddGuestChip } from './AddGuestChip';
import { RosterList } from './RosterList';

interface PlayerPickerProps {
  /** The players who are already in the game. */
  players: GamePlayer[];
  onAdd: (newPlayers: GamePlayer[]) => void;
}

/** Adds roster members, users found by handle and new guests to a game. It is the whole body of a screen. */
export function PlayerPicker({ players, onAdd }: PlayerPickerProps): ReactNode {
  const [searchText, setSearchText] = useState<string | null>(null);
  const draft = createDraft(players);

  function addPlayers(participants: Participant[], destination: DraftDestination): void {
    const allPlayers = createGamePlayers(assignParticipants(draft, participants, destination), createId);
    onAdd(allPlayers.filter(player => participants.some(({ id }) => id === toParticipant(player).id)));
  }

  return (
    <RosterList
      draft={draft}
      groups={TEAMS}
      onAdd={addPlayers}
      header={
        <ChipRow>
          <AddGuestChip draft={draft} destinations={['smallerTeam', ...TEAMS]} onAdd={addPlayers} />
        </ChipRow>
      }
      searchText={searchText}
      onChangeSearchText={setSearchText}
    />
  );
}
