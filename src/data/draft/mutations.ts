import { v4 as createId } from 'uuid';
import { createGamePlayers, type Draft } from '@domain/draft/draft';
import { moveToBack, moveToFront, toParticipant } from '@domain/draft/participants';
import type { FinishedGameSetup, GameSetup } from '@domain/games/lifecycle';
import type { Game } from '@domain/generated/api';
import type { Session } from '../session/session';

/** Starts a game between the teams of `draft`, and stores its queue for the next game. It needs no connection. */
export function startDraftedGame(session: Session, draft: Draft, setup: Omit<GameSetup, 'players'>): void {
  session.games.startGame({ ...setup, players: createGamePlayers(draft, createId) });
  void session.playerQueue.saveQueue(draft.playerQueue);
  session.device.haptics.playHaptic('impact');
}

/** The stored queue can belong to games that are still being played, so the queue of `draft` only extends it. */
export function logDraftedGame(session: Session, draft: Draft, setup: Omit<FinishedGameSetup, 'players'>): void {
  session.games.logFinishedGame({ ...setup, players: createGamePlayers(draft, createId) });
  if (draft.playerQueue.length > 0) {
    void session.playerQueue.saveQueue(moveToFront(draft.playerQueue, session.playerQueue.getQueue()));
  }
  session.device.haptics.playHaptic('success');
}

/** Appends each group of `additions` to that team of the game, or to the player queue. */
export async function addParticipantsToGame(
  { games, playerQueue }: Session,
  gameId: string,
  additions: Draft,
): Promise<void> {
  await games.updatePlayers(gameId, players => [...players, ...createGamePlayers(additions, createId)]);
  await playerQueue.saveQueue(moveToBack(playerQueue.getQueue(), additions.playerQueue));
}

/** While a player queue is in use, the players of a live game return to its front, because they have not had their turn. */
export async function deleteGame({ games, playerQueue }: Session, game: Game): Promise<void> {
  await games.deleteGame(game.id);
  const queuedParticipants = playerQueue.getQueue();
  if (game.status === 'live' && queuedParticipants.length > 0) {
    void playerQueue.saveQueue(moveToFront(queuedParticipants, game.players.map(toParticipant)));
  }
}
