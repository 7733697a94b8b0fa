import { useConnection, useMe, useText } from '@fleet/client';
import { Alert, AppShell, Box, Burger, Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { IconLock, IconMapOff, IconWifiOff } from '@tabler/icons-react';
import { Suspense, type ReactNode } from 'react';
import { Link, Navigate, Route, Routes, useLocation } from 'react-router';
import { Boundary } from '../kit/Boundary';
import { kitMessages } from '../kit/messages';
import { EmptyState, LoadingState } from '../kit/states';
import { useFirstSteps } from '../pages/start/useFirstSteps';
import { colors } from '../theme';
import { Brand } from './Brand';
import { messages } from './messages';
import { listRoutesFor } from './routes';
import { Sidebar } from './Sidebar';

/** A new account lands on its first steps. */
function Landing({ home }: { home: string }): ReactNode {
  const steps = useFirstSteps();
  if (!steps) return <LoadingState />;
  return <Navigate to={steps.every(({ isDone }) => isDone) ? home : '/start'} replace />;
}

export function ConsoleLayout(): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const routes = listRoutesFor(useMe());
  const [menuOpen, menu] = useDisclosure();
  const { pathname } = useLocation();
  const offline = useConnection() === 'offline';
  const home = routes.find(({ nav }) => nav);
  const noAccess = (
    <EmptyState
      icon={IconLock}
      title={t('noAccess')}
      hint={t('noAccessHint')}
      action={
        <Button component="a" href="/app/">
          {t('openApp')}
        </Button>
      }
    />
  );
  const crashed = (
    <EmptyState
      title={t('crashed')}
      action={<Button onClick={() => location.reload()}>{t('reload')}</Button>}
    />
  );

  return (
    <AppShell
      padding="lg"
      header={{ height: { base: 56, sm: 0 } }}
      navbar={{ width: 260, breakpoint: 'sm', collapsed: { mobile: !menuOpen } }}
    >
      <Button component="a" href="#page" className="skip-link">
        {t('skip')}
      </Button>
      <AppShell.Header hiddenFrom="sm" bg={colors.sidebar}>
        <Group h="100%" px="md">
          <Burger size="sm" opened={menuOpen} onClick={menu.toggle} aria-label={t('menu')} />
          <Brand />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar bg={colors.sidebar}>
        <Sidebar routes={routes} onNavigate={menu.close} />
      </AppShell.Navbar>
      <AppShell.Main id="page">
        <Box maw={1680} mx="auto">
          {offline && (
            <Alert color="yellow" icon={<IconWifiOff />} mb="md" py="xs">
              {t('offline')}
            </Alert>
          )}
          <Boundary key={pathname} fallback={crashed}>
            <Suspense fallback={<LoadingState />}>
              <Routes>
                {routes.map(({ path, page }) => (
                  <Route key={path} path={path} Component={page} />
                ))}
                <Route index element={home ? <Landing home={home.path} /> : noAccess} />
                <Route
                  path="*"
                  element={
                    home ? (
                      <EmptyState
                        icon={IconMapOff}
                        title={t('notFound')}
                        hint={t('notFoundHint')}
                        action={
                          <Button component={Link} to="/" variant="default">
                            {kit('goHome')}
                          </Button>
                        }
                      />
                    ) : (
                      noAccess
                    )
                  }
                />
              </Routes>
            </Suspense>
          </Boundary>
        </Box>
      </AppShell.Main>
    </AppShell>
  );
}
