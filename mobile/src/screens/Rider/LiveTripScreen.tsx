import type { ReactElement } from 'react';
import { Page } from '../../components';

export function LiveTripScreen(): ReactElement {
  return <Page title="LiveTrip" />;
}
