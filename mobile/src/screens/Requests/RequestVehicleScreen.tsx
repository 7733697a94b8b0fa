import type { ReactElement } from 'react';
import { Page } from '../../components';

export function RequestVehicleScreen(): ReactElement {
  return <Page title="Request a vehicle" />;
}
