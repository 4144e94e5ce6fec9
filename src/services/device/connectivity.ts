import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

export function createDeviceConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL on iOS.
  configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as connected: a failed push is retried, but a skipped one is not.
    subscribe: (onChange) => addEventListener(({ isConnected }) => onChange(isConnected !== false)),
  };
}
