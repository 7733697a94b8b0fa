import { useFormat, useSession } from '@fleet/client';
import { DirectionProvider, MantineProvider } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { useLayoutEffect, type ReactNode } from 'react';
import { ConsoleLayout } from './shell/ConsoleLayout';
import { SignInPage } from './shell/SignInPage';
import { cssVariables, theme } from './theme';

export function App(): ReactNode {
  const { language, isRtl } = useFormat();
  const { status, user } = useSession();
  const dir = isRtl ? 'rtl' : 'ltr';

  useLayoutEffect(() => {
    document.documentElement.lang = language;
    // On <html>, it would reverse the brackets in MapLibre's labels.
    document.body.dir = dir;
  }, [language, dir]);

  return (
    <DirectionProvider key={dir} initialDirection={dir} detectDirection={false}>
      <MantineProvider theme={theme} cssVariablesResolver={cssVariables} forceColorScheme="dark">
        <ModalsProvider>
          <Notifications position="bottom-center" />
          {user && <ConsoleLayout key={user.id} />}
          {status === 'signedOut' && <SignInPage />}
        </ModalsProvider>
      </MantineProvider>
    </DirectionProvider>
  );
}
