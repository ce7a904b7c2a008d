import { useEffect, useState } from 'react';
import { focusManager } from '@tanstack/react-query';

const UPDATE_INTERVAL_MS = 30_000;

/** Also updates when the app returns to the foreground, because timers stop in the background. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = (): void => setNow(new Date());
    const interval = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribeFromFocus = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribeFromFocus();
    };
  }, []);

  return now;
}
