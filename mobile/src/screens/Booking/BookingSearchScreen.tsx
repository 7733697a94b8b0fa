import type { ReactElement } from 'react';
import { Page } from '../../components';

export function BookingSearchScreen(): ReactElement {
  return <Page title="Seat booking" />;
}
