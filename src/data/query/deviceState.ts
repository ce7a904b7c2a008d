import { AppState } from 'react-native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Network } from '@device/network';

/** Reports the phone's state to `onlineManager` and `focusManager`, which the rest of the app reads. */
export function observeDeviceState(network: Network): void {
  onlineManager.setEventListener(setOnline => network.subscribeToStatus(setOnline));
  focusManager.setEventListener(setFocused => {
    // The system can launch the app in the background, and `focusManager` stops listening while nobody is signed in.
    setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', state => setFocused(state !== 'background'));
    return () => subscription.remove();
  });
}
