import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from '../types/platform';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google host. `configure` drops existing listeners, so it comes first.
  configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      // NetInfo also reports changes of detail, such as the signal strength.
      return addEventListener((state) => {
        // Null means unknown; a request is then worth an attempt.
        const isConnected = state.isConnected !== false;
        if (isConnected === wasConnected) return;
        wasConnected = isConnected;
        listener(isConnected);
      });
    },
  };
}
