import { FleetProvider } from '@fleet/client';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { client } from './src/api/client';
import { AppFrame } from './src/AppFrame';
import { Prompts } from './src/components';
import { CrashGuard } from './src/CrashGuard';
import { fontFiles } from './src/fonts';
import { EntryGate } from './src/navigation/EntryGate';

export function App(): ReactElement {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <FleetProvider client={client}>
      <SafeAreaProvider>
        <AppFrame>
          <CrashGuard>{(fontsLoaded || fontError) && <EntryGate />}</CrashGuard>
          <Prompts />
        </AppFrame>
      </SafeAreaProvider>
    </FleetProvider>
  );
}
