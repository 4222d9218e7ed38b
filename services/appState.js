import { AppState } from 'react-native';

export const appState = {
  /** Returns `active`, `inactive` (iOS only) or `background`. */
  getStatus: () => AppState.currentState,

  /** Calls `listener` with each new status. Returns a function that unsubscribes. */
  subscribeToStatus(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
