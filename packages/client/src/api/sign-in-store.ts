import type { Me } from '@fleet/contracts';

/** What a device keeps between runs. With the user in it, the app opens offline too. */
export interface SavedSignIn {
  deviceId: string;
  /** Null in a browser, which holds it in an HttpOnly cookie. */
  refreshToken: string | null;
  user: Me;
}

export interface SignInStore {
  usesCookie: boolean;
  /** A UUID for the next sign-in. */
  newDeviceId(): string;
  load(): Promise<SavedSignIn | null>;
  save(signIn: SavedSignIn): Promise<void>;
  clear(): Promise<void>;
}

/** `crypto.randomUUID` is missing on plain HTTP, as when a phone opens the demo over the LAN. */
export function randomId(): string {
  return '10000000-1000-4000-8000-100000000000'.replace(/[018]/g, (digit) => {
    const [random] = crypto.getRandomValues(new Uint8Array(1));
    return (Number(digit) ^ (random & (15 >> (Number(digit) / 4)))).toString(16);
  });
}

/** Each tab keeps its own account, and a new tab starts with the latest one. No token is stored. */
export function browserSignInStore(key: string): SignInStore {
  const read = (storage: Storage): SavedSignIn | null => JSON.parse(storage.getItem(key) ?? 'null');
  return {
    usesCookie: true,
    newDeviceId: randomId,
    load: async () => read(sessionStorage) ?? read(localStorage),
    async save(signIn) {
      for (const storage of [sessionStorage, localStorage])
        storage.setItem(key, JSON.stringify(signIn));
    },
    async clear() {
      if (read(localStorage)?.deviceId === read(sessionStorage)?.deviceId)
        localStorage.removeItem(key);
      sessionStorage.removeItem(key);
    },
  };
}
