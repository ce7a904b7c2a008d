import { useState } from 'react';
import { v4 as createId } from 'uuid';
import { startDraftedGame } from '@data/draft/mutations';
import { useHostedGames, usePlayerQueue, useRecentRuns } from '@data/draft/queries';
import { useSession } from '@data/session/contexts';
import { assignParticipants, createDraft, type Draft, type DraftDestination } from '@domain/draft/draft';
import { excludeParticipants, moveToBack, type Participant } from '@domain/draft/participants';
import { isSamePlayDay } from '@domain/draft/playDay';
import { createRematch } from '@domain/draft/rematch';
import { replaceFromQueue, rotateLosingTeam } from '@domain/draft/rotation';
import { getOpposingTeam } from '@domain/games/score';
import type { Game, Team } from '@domain/generated/api';

interface NextGameState {
  draft: Draft;
  /** True once the host has changed the proposed teams. */
  isAdjusted: boolean;
  addParticipants: (participants: Participant[], destination: DraftDestination) => void;
  removeParticipant: (participant: Participant) => void;
  adjustDraft: (draft: Draft) => void;
  startGame: () => void;
}

/**
 * Proposes the teams that follow `game`. Arrivals and departures change the stored queue at once, and the proposal
 * follows them until the host adjusts it.
 */
export function useNextGame(game: Game, stayingTeam: Team, onCreated: (gameId: string) => void): NextGameState {
  const session = useSession();
  const runs = useRecentRuns();
  const playerQueue = usePlayerQueue();
  const todaysGames = useHostedGames().filter(({ startedAt }) => isSamePlayDay(startedAt, game.startedAt));
  const [gameId] = useState(() => createId());
  const [departures, setDepartures] = useState<Participant[]>([]);
  const storedDraft = session.gameDrafts.findDraft({ previousGameId: game.id });
  const [adjustedDraft, setAdjustedDraft] = useState(storedDraft?.draft ?? null);

  const rotatedDraft = rotateLosingTeam(
    createDraft(game.players, playerQueue),
    getOpposingTeam(stayingTeam),
    todaysGames,
  );
  const draft = adjustedDraft ?? departures.reduce(replaceFromQueue, rotatedDraft);

  function addParticipants(participants: Participant[], destination: DraftDestination): void {
    void session.playerQueue.saveQueue(moveToBack(playerQueue, participants));
    setDepartures(excludeParticipants(departures, participants));
    if (adjustedDraft || destination !== 'playerQueue') {
      setAdjustedDraft(assignParticipants(draft, participants, destination));
    }
  }

  function removeParticipant(participant: Participant): void {
    void session.playerQueue.saveQueue(excludeParticipants(playerQueue, [participant]));
    setDepartures([...departures, participant]);
    setAdjustedDraft(adjustedDraft && replaceFromQueue(adjustedDraft, participant));
  }

  function startGame(): void {
    // Starting replaces the stored queue, from which the teams on screen would otherwise be proposed again.
    setAdjustedDraft(draft);
    startDraftedGame(session, draft, { ...createRematch(game, runs, { now: new Date(), createId }), id: gameId });
    onCreated(gameId);
  }

  return {
    draft,
    isAdjusted: adjustedDraft !== null,
    addParticipants,
    removeParticipant,
    adjustDraft: setAdjustedDraft,
    startGame,
  };
}
