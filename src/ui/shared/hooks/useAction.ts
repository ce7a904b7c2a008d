import { useEffect, useRef, useState } from 'react';
import { dismissToast, showErrorToast, useToastStore } from '../toast/toastStore';

export interface Action<Arguments extends unknown[] = []> {
  /** Does nothing while an earlier run is pending. */
  run: (...args: Arguments) => void;
  isPending: boolean;
}

function dismissRetryToast(retry: (() => void) | null): void {
  if (useToastStore.getState().toast?.action?.onPress === retry) {
    dismissToast();
  }
}

/** Wraps an asynchronous user action. A failure becomes a toast whose Retry runs the whole action again. */
export function useAction<Arguments extends unknown[]>(
  performAction: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);
  const retryRef = useRef<() => void>(null);

  // An action often ends by navigating, which is wrong once its screen is gone.
  useEffect(() => () => dismissRetryToast(retryRef.current), []);

  async function runAction(args: Arguments): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    dismissRetryToast(retryRef.current);
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await performAction(...args);
    } catch (error) {
      retryRef.current = () => void runAction(args);
      showErrorToast(error, retryRef.current);
    }
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { run: (...args) => void runAction(args), isPending };
}
