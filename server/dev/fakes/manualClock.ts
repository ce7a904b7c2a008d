import { addMilliseconds, type Clock } from '../../src/lib/clock.ts';

export interface ManualClock extends Clock {
  setTime(time: Date | string): void;
  advanceTime(milliseconds: number): void;
}

export function createManualClock(startTime: Date | string): ManualClock {
  let currentTime = new Date(startTime);
  return {
    getCurrentTime: () => currentTime,
    setTime(time) {
      currentTime = new Date(time);
    },
    advanceTime(milliseconds) {
      currentTime = addMilliseconds(currentTime, milliseconds);
    },
  };
}
