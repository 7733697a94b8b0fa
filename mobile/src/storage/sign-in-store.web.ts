import { browserSignInStore } from '@fleet/client';

export const signInStore = browserSignInStore('fleet-app');
