import type { ReactElement } from 'react';
import { Page } from '../../components';

export function BookingScreen(): ReactElement {
  return <Page title="Booking" />;
}
