import { useState } from 'react';
import { v4 as createId } from 'uuid';
import { useRecentRuns } from '@data/draft/queries';
import { useSession } from '@data/session/contexts';
import { createRematch } from '@domain/draft/rematch';
import type { Game } from '@domain/generated/api';

/** Returns the function that starts a rematch of a game. A second call starts no second game. */
export function useRematch(onStarted: (gameId: string) => void): (game: Game) => void {
  const { games, device } = useSession();
  const runs = useRecentRuns();
  const [gameId] = useState(() => createId());

  return function startRematch(game) {
    games.startGame({ id: gameId, ...createRematch(game, runs, { now: new Date(), createId }) });
    device.haptics.playHaptic('impact');
    onStarted(gameId);
  };
}
