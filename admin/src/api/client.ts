import { browserSignInStore, createClient } from '@fleet/client';
import { cityNames, languages, roles, type Language } from '@fleet/contracts';

const SIGN_IN_KEY = 'fleet-console';
const LANGUAGE_KEY = 'fleet-console-language';

const shared = browserSignInStore(SIGN_IN_KEY);

function readLanguage(): Language {
  const wanted = localStorage.getItem(LANGUAGE_KEY) ?? navigator.language.slice(0, 2);
  return languages.find((language) => language === wanted) ?? 'en';
}

export const client = createClient({
  serverUrl: '',
  language: readLanguage(),
  store: {
    ...shared,
    // A sample account stays in its tab, so that a company and a partner can be open side by side.
    save: async (signIn) =>
      signIn.user.isSample
        ? sessionStorage.setItem(SIGN_IN_KEY, JSON.stringify(signIn))
        : shared.save(signIn),
  },
});

client.language.subscribe((language) => localStorage.setItem(LANGUAGE_KEY, language));

/** `?sample=ROLE`, with `&city=` if wanted, enters as that sample account. */
export async function enterSampleFromUrl(): Promise<void> {
  const url = new URL(location.href);
  const role = roles.find((each) => each === url.searchParams.get('sample'));
  if (!role) return;
  const city = cityNames.find((each) => each === url.searchParams.get('city'));
  url.searchParams.delete('sample');
  url.searchParams.delete('city');
  history.replaceState(null, '', url);
  // A server without sample accounts refuses, which leaves the ordinary sign-in.
  await client.session.enterAsSample(role, city).catch(() => null);
}
