import type { ReactElement } from 'react';
import { Page } from '../../components';

export function MyRequestsScreen(): ReactElement {
  return <Page title="My requests" />;
}
