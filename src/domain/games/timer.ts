import type { Game, GameTimer } from '../generated/api';
import { getSportConfig } from '../sports';

interface TimerReading {
  displayedSec: number;
  /** True from the moment that a countdown reaches zero. `displayedSec` then counts up. */
  isOvertime: boolean;
}

/** Includes the fraction of a second. A `now` before `runningSince`, after a clock change, adds no time. */
export function getElapsedSec({ accumulatedSec, runningSince }: GameTimer, now: Date): number {
  const runningMs = runningSince === null ? 0 : now.getTime() - Date.parse(runningSince);
  return accumulatedSec + Math.max(runningMs, 0) / 1000;
}

export function resumeTimer(timer: GameTimer, now: Date): GameTimer {
  return { accumulatedSec: getElapsedSec(timer, now), runningSince: now.toISOString() };
}

export function pauseTimer(timer: GameTimer, now: Date): GameTimer {
  return { accumulatedSec: getElapsedSec(timer, now), runningSince: null };
}

export function resetTimer(): GameTimer {
  return { accumulatedSec: 0, runningSince: null };
}

/** Counts down from the sport's default length, or up when the game has a `targetScore`. */
export function readTimer(game: Pick<Game, 'sport' | 'targetScore'>, elapsedSec: number): TimerReading {
  if (game.targetScore !== null) {
    return { displayedSec: elapsedSec, isOvertime: false };
  }
  const remainingSec = getSportConfig(game.sport).timerMinutes * 60 - elapsedSec;
  return { displayedSec: Math.abs(remainingSec), isOvertime: remainingSec <= 0 };
}
