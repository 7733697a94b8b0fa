import type { ReactElement } from 'react';
import { Page } from '../../components';

export function DriverTripScreen(): ReactElement {
  return <Page title="DriverTrip" />;
}
