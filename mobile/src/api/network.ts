import type { FleetClient } from '@fleet/client';
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { apiUrl } from './address';

/** The phone's word on its network is only a hint to try now, or to stop waiting on a dead socket. */
export function watchNetwork({ live }: FleetClient): void {
  // Left alone it would ping Google. Our socket already tells whether the server can be reached.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityShouldRun: () => false,
  });
  NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? live.drop() : live.reconnect(),
  );
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') live.reconnect();
  });
}
