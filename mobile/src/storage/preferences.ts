import { create } from 'zustand';
import type { TabName } from '../navigation/types';
import { deviceStore } from './device-store';

const key = 'fleet/lastTabs';

/** The tab that each person last chose on this device, by their id. */
export const useLastTabs = create<Record<string, TabName | undefined>>(
  () => deviceStore.find(key) ?? {},
);

export function rememberTab(userId: string, tab: TabName): void {
  useLastTabs.setState({ ...deviceStore.find<object>(key), [userId]: tab });
  deviceStore.save(key, useLastTabs.getState());
}
