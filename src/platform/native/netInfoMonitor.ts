import NetInfo from '@react-native-community/netinfo';

import {subscribeToForeground} from '../appState';
import type {NetworkMonitor} from '../types';

export function createNetInfoMonitor(): NetworkMonitor {
  // On iOS the reachability check polls a Google host every minute, on the user's data.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe(listener) {
      // `isConnected` is null until it is known; only false means offline.
      const unsubscribeFromNetwork = NetInfo.addEventListener(state =>
        listener(state.isConnected !== false),
      );
      // iOS reports no change that happens while the app is in the background.
      const unsubscribeFromForeground = subscribeToForeground(isForeground => {
        if (isForeground) {
          NetInfo.refresh();
        }
      });
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromForeground();
      };
    },
  };
}
