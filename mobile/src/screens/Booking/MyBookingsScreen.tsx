import type { ReactElement } from 'react';
import { Page } from '../../components';

export function MyBookingsScreen(): ReactElement {
  return <Page title="My bookings" />;
}
