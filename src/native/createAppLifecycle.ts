import type { AppState } from 'react-native';
import type { AppLifecycle } from '../services/AppLifecycle';

export function createAppLifecycle(
  appState: Pick<AppState, 'addEventListener' | 'currentState'>,
): AppLifecycle {
  return {
    subscribe(listener) {
      let wasForeground = appState.currentState !== 'background';
      // iOS mounts the app for a background fetch without showing it.
      if (!wasForeground) {
        listener(false);
      }
      const subscription = appState.addEventListener('change', (state) => {
        // iOS reports 'inactive' while a prompt covers the visible app.
        const isForeground = state !== 'background';
        if (isForeground !== wasForeground) {
          wasForeground = isForeground;
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
