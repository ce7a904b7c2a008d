import { useRef, useState } from 'react';
import { useAction } from './useAction';

interface OptimisticToggle {
  value: boolean;
  setValue: (value: boolean) => void;
}

/** Shows each change at once. A change during a save is saved after it, and a failure shows `savedValue` again. */
export function useOptimisticToggle(
  savedValue: boolean,
  saveValue: (value: boolean) => Promise<unknown>,
): OptimisticToggle {
  const [latestValue, setLatestValue] = useState(savedValue);
  const latestValueRef = useRef(savedValue);

  const save = useAction(async () => {
    let sentValue: boolean | undefined;
    while (sentValue !== latestValueRef.current) {
      sentValue = latestValueRef.current;
      await saveValue(sentValue);
    }
  });

  function setValue(value: boolean): void {
    latestValueRef.current = value;
    setLatestValue(value);
    save.run();
  }

  return { value: save.isPending ? latestValue : savedValue, setValue };
}
