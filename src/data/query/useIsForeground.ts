import { useSyncExternalStore } from 'react';
import { focusManager } from '@tanstack/react-query';

function subscribeToAppState(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());
}
