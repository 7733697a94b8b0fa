import type { ReactElement } from 'react';
import { Page } from '../../components';

export function DriverTabScreen(): ReactElement {
  return <Page title="DriverTab" />;
}
