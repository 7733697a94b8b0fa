import type { ReactElement } from 'react';
import { Page } from '../../components';

export function MyTripsScreen(): ReactElement {
  return <Page title="MyTrips" />;
}
