import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

interface Countdown {
  remainingSec: number;
  restartCountdown: () => void;
}

/** Starts on mount. It reads the clock on each tick, because timers stop while the user is in their mail app. */
export function useCountdown(durationSec: number): Countdown {
  const [startTimeMs, setStartTimeMs] = useState(Date.now);
  const [elapsedSec, setElapsedSec] = useState(0);
  // A negative `elapsedSec` means that the phone's clock was set back.
  const isRunning = elapsedSec >= 0 && elapsedSec < durationSec;

  useEffect(() => {
    const updateElapsedSec = (): void => setElapsedSec(Math.round((Date.now() - startTimeMs) / 1000));
    const interval = isRunning ? setInterval(updateElapsedSec, TICK_INTERVAL_MS) : undefined;
    return () => clearInterval(interval);
  }, [isRunning, startTimeMs]);

  function restartCountdown(): void {
    setStartTimeMs(Date.now());
    setElapsedSec(0);
  }

  return { remainingSec: isRunning ? durationSec - elapsedSec : 0, restartCountdown };
}
