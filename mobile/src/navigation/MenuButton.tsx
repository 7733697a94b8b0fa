import { useEndpoint, useText } from '@fleet/client';
import { inboxApi } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import { IconButton } from '../components';
import { MenuDrawer } from './MenuDrawer';
import { messages } from './messages';

/** Leads every tab, so that the inbox, the profile and signing out are where any role is. */
export function MenuButton(): ReactElement {
  const t = useText(messages);
  const [open, setOpen] = useState(false);
  const unread = useEndpoint(inboxApi.list).data?.unread ?? 0;
  return (
    <>
      <IconButton icon="menu" label={t('menu')} count={unread} onPress={() => setOpen(true)} />
      {open && <MenuDrawer unread={unread} onClose={() => setOpen(false)} />}
    </>
  );
}
