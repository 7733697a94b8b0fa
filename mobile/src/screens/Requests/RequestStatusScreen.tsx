import type { ReactElement } from 'react';
import { Page } from '../../components';

export function RequestStatusScreen(): ReactElement {
  return <Page title="Request" />;
}
