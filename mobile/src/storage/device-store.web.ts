import type { DeviceStore } from './types';

const keysFrom = (prefix: string): string[] =>
  Object.keys(localStorage)
    .filter((key) => key.startsWith(prefix))
    .sort();

const read = <Value>(key: string): Value => JSON.parse(localStorage.getItem(key) ?? 'null');

/** In a browser expo-sqlite opens in one tab only, and people keep a driver and a rider side by side. */
export const deviceStore: DeviceStore = {
  find: <Value>(key: string) => read<Value>(key) ?? undefined,
  list: <Value>(prefix: string) => keysFrom(prefix).map(read<Value>),
  save: (key, value) => localStorage.setItem(key, JSON.stringify(value)),
  remove: (key) => localStorage.removeItem(key),
  removeAll: (prefix) => keysFrom(prefix).forEach((key) => localStorage.removeItem(key)),
};
