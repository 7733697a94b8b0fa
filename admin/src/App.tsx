import { useFormat, useSession, useText, words } from '@fleet/client';
import { DirectionContext, MantineProvider, mergeThemeOverrides } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { use, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { ConsoleLayout } from './shell/ConsoleLayout';
import { SignInPage } from './shell/SignInPage';
import { cssVariables, theme } from './theme';

export function App(): ReactNode {
  const { language, isRtl } = useFormat();
  const { status, user } = useSession();
  const dir = isRtl ? 'rtl' : 'ltr';

  const word = useText(words);
  const named = useMemo(() => {
    const closes = { defaultProps: { 'aria-label': word('close') } };
    return mergeThemeOverrides(theme, { components: { CloseButton: closes } });
  }, [word]);

  useLayoutEffect(() => {
    document.documentElement.lang = language;
    // On <html>, where Mantine's own provider puts it, it would reverse the brackets in MapLibre's labels.
    document.body.dir = dir;
  }, [language, dir]);

  return (
    <DirectionContext value={{ ...use(DirectionContext), dir }}>
      <MantineProvider theme={named} cssVariablesResolver={cssVariables} forceColorScheme="dark">
        <ModalsProvider>
          <Notifications position="bottom-center" />
          {user && <ConsoleLayout key={user.id} />}
          {status === 'signedOut' && <SignInPage />}
        </ModalsProvider>
      </MantineProvider>
    </DirectionContext>
  );
}
