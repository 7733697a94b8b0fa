import type { ReactElement } from 'react';
import { Page } from '../../components';

export function CarShareGroupsScreen(): ReactElement {
  return <Page title="CarShare groups" />;
}
