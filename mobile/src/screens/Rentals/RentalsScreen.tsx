import type { ReactElement } from 'react';
import { Page } from '../../components';

export function RentalsScreen(): ReactElement {
  return <Page title="Rentals" />;
}
