import { AppState } from 'react-native';

import type { AppLifecycle } from '../types/platform';

/** iOS reports `inactive` under a system prompt and in the app switcher; that is not active. */
export function createLifecycle(): AppLifecycle {
  return {
    isActive: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
