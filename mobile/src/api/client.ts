import { createClient } from '@fleet/client';
import type { Language } from '@fleet/contracts';
import { getLocales } from 'expo-localization';
import { deviceStore } from '../storage/device-store';
import { signInStore } from '../storage/sign-in-store';
import { serverUrl } from './address';
import { watchNetwork } from './network';
import { keepSavedQueries } from './saved-queries';
import { followServerClock } from './server-clock';

const languageKey = 'fleet/language';
const phoneLanguage: Language = getLocales()[0].languageCode === 'en' ? 'en' : 'ar';

/** The app's one client. The location task uses it too, where there is no React tree. */
export const client = createClient({
  serverUrl,
  store: signInStore,
  language: deviceStore.find<Language>(languageKey) ?? phoneLanguage,
});

client.language.subscribe((language) => deviceStore.save(languageKey, language));
keepSavedQueries(client);
followServerClock(client.queries);
watchNetwork(client);
