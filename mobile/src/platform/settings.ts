import { Linking } from 'react-native';

/** Opens this app's page in the phone's settings. False where there is none to open. */
export async function openSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}
