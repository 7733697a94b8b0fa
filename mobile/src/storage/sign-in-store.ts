import type { SignInStore } from '@fleet/client';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

const key = 'fleet-app';

/** The location task has to renew its token while the screen is locked. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const signInStore: SignInStore = {
  usesCookie: false,
  newDeviceId: randomUUID,
  load: async () => JSON.parse((await SecureStore.getItemAsync(key, options)) ?? 'null'),
  save: (signIn) => SecureStore.setItemAsync(key, JSON.stringify(signIn), options),
  clear: () => SecureStore.deleteItemAsync(key, options),
};
