import { useEffect, useRef } from 'react';

/** Calls `onChange` after each render in which `value` differs from the previous render, and not on mount. */
export function useChangeEffect(value: unknown, onChange: () => void): void {
  const previousValueRef = useRef(value);

  useEffect(() => {
    if (previousValueRef.current !== value) {
      previousValueRef.current = value;
      onChange();
    }
  }, [value, onChange]);
}
