import { v4 as createId } from 'uuid';
import { createGamePlayers, type Draft } from '@domain/draft/draft';
import type { FinishedGameSetup, GameSetup } from '@domain/games/lifecycle';
import type { Session } from '../session/session';

/** Starts a game between the teams of `draft`, and stores its queue for the next game. It needs no connection. */
export function startDraftedGame(session: Session, draft: Draft, setup: Omit<GameSetup, 'players'>): void {
  session.games.startGame({ ...setup, players: createGamePlayers(draft, createId) });
  void session.playerQueue.saveQueue(draft.playerQueue);
  session.device.haptics.playHaptic('impact');
}

/** A draft without a queue leaves the stored one, which can belong to games that are still being played. */
export function logDraftedGame(session: Session, draft: Draft, setup: Omit<FinishedGameSetup, 'players'>): void {
  session.games.logFinishedGame({ ...setup, players: createGamePlayers(draft, createId) });
  if (draft.playerQueue.length > 0) {
    void session.playerQueue.saveQueue(draft.playerQueue);
  }
  session.device.haptics.playHaptic('success');
}
