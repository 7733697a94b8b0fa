import { useEndpoint, useText } from '@fleet/client';
import { inboxApi } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import { IconButton, MapPage } from '../../components';
import { HomeBookingCard } from '../Booking/HomeBookingCard';
import { HomeRequestCard } from '../Requests/HomeRequestCard';
import { MenuDrawer } from './home/MenuDrawer';
import { messages } from './home/messages';
import { ServiceTiles } from './home/ServiceTiles';

export function HomeScreen(): ReactElement {
  const t = useText(messages);
  const [menuOpen, setMenuOpen] = useState(false);
  const unread = useEndpoint(inboxApi.list).data?.unread ?? 0;
  return (
    <>
      <MapPage
        map={{}}
        lead={
          <IconButton
            icon="menu"
            label={t('menu')}
            count={unread}
            onPress={() => setMenuOpen(true)}
          />
        }
      >
        <HomeBookingCard />
        <HomeRequestCard />
        <ServiceTiles />
      </MapPage>
      {menuOpen && <MenuDrawer unread={unread} onClose={() => setMenuOpen(false)} />}
    </>
  );
}
