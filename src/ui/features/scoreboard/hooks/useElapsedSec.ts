import { useCallback, useSyncExternalStore } from 'react';
import { getElapsedSec } from '@domain/games/timer';
import type { GameTimer } from '@domain/generated/api';

const POLL_INTERVAL_MS = 200;

/** Returns whole seconds, and renders the calling component only when they change. */
export function useElapsedSec(timer: GameTimer): number {
  const isRunning = timer.runningSince !== null;
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const interval = isRunning ? setInterval(listener, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribeToClock, () => Math.floor(getElapsedSec(timer, new Date())));
}
