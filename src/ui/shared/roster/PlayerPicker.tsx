import { useState, type ReactNode } from 'react';
import { v4 as createId } from 'uuid';
import { assignParticipants, createDraft, createGamePlayers, type DraftDestination } from '@domain/draft/draft';
import { toParticipant, type Participant } from '@domain/draft/participants';
import { TEAMS } from '@domain/games/score';
import type { GamePlayer } from '@domain/generated/api';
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
      guestDestinations={['smallerTeam', ...TEAMS]}
      onAdd={addPlayers}
      searchText={searchText}
      onChangeSearchText={setSearchText}
    />
  );
}
