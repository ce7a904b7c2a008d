import { MINUTE_MS, type Clock } from '../../lib/clock.ts';

/** Returns a function that counts one frame and returns the user's frame count in the current minute. */
export function createFrameCounter(clock: Clock): (userId: string) => number {
  const frameCountsByUserId = new Map<string, number>();
  let countedMinute = 0;

  return userId => {
    const minute = Math.floor(clock.getCurrentTime().getTime() / MINUTE_MS);
    if (minute !== countedMinute) {
      countedMinute = minute;
      frameCountsByUserId.clear();
    }
    const frameCount = (frameCountsByUserId.get(userId) ?? 0) + 1;
    frameCountsByUserId.set(userId, frameCount);
    return frameCount;
  };
}
