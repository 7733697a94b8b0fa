import { useClient, useEndpoint, useFormat, useMe, useText, words } from '@fleet/client';
import { companyApi, partnerApi } from '@fleet/contracts';
import { AppShell, Box, Button, Group, Text } from '@mantine/core';
import { IconLogout } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { NavLink, useNavigate } from 'react-router';
import { navGroups, type ConsoleRoute } from '../kit/console-route';
import { joinDetails, Shortened } from '../kit/labels';
import { NextStepLink } from '../pages/start/NextStepLink';
import { Brand, LanguageSwitch } from './Brand';
import { Inbox } from './Inbox';
import { messages } from './messages';

export function Sidebar({
  routes,
  onNavigate,
}: {
  routes: ConsoleRoute[];
  onNavigate: () => void;
}): ReactNode {
  const t = useText(messages);
  const word = useText(words);
  const format = useFormat();
  const me = useMe();
  const navigate = useNavigate();
  const { session } = useClient();
  const company = useEndpoint(companyApi.get, me.roles.includes('companyAdmin') ? {} : null).data;
  const partner = useEndpoint(partnerApi.get, me.roles.includes('partner') ? {} : null).data;
  const detail = joinDetails([me.name, me.isSample && t('sample')]);
  const places = joinDetails([
    company?.name,
    partner?.name,
    me.roles.includes('operator') && word('operator'),
  ]);

  return (
    <>
      <Group justify="space-between" wrap="nowrap" gap={0} ps="lg" pe="sm" py="md">
        <Brand />
        <Inbox />
      </Group>
      <AppShell.Section grow px="sm" style={{ overflowY: 'auto' }}>
        <NextStepLink onClick={onNavigate} />
        {navGroups.map((group) => {
          const links = routes.flatMap(({ path, nav }) =>
            nav?.group === group ? { path, ...nav } : [],
          );
          return (
            links.length > 0 && (
              <Box key={group} mb="xs">
                <Text size="xs" c="dimmed" px="sm" py={4}>
                  {t(group)}
                </Text>
                {links.map(({ path, label, icon: Glyph }) => (
                  <NavLink
                    key={path}
                    to={path}
                    className="sidebar-link mantine-focus-auto"
                    onClick={onNavigate}
                  >
                    <Glyph size={18} stroke={1.7} />
                    {format.name(label)}
                  </NavLink>
                ))}
              </Box>
            )
          );
        })}
      </AppShell.Section>
      <Box p="sm" className="sidebar-foot">
        <Box px="sm" mb={6}>
          <Shortened size="sm" fw={600} lineClamp={2}>
            {places}
          </Shortened>
          <Shortened size="xs" c="dimmed">
            {detail}
          </Shortened>
        </Box>
        <Group justify="space-between" gap={0}>
          <LanguageSwitch />
          <Button
            variant="subtle"
            color="gray"
            size="xs"
            px="xs"
            leftSection={<IconLogout size={16} className="mantine-rotate-rtl" />}
            onClick={() => session.signOut().then(() => navigate('/'))}
          >
            {t('signOut')}
          </Button>
        </Group>
      </Box>
    </>
  );
}
