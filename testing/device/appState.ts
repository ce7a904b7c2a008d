import { AppState, type AppStateStatus } from 'react-native';

/** Replaces AppState's inert mock. Returns the function that changes the state and calls the listeners. */
export function mockAppState(initialState: AppStateStatus) {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = initialState;
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state: AppStateStatus) => {
    AppState.currentState = state;
    listeners.forEach(listener => listener(state));
  };
}
