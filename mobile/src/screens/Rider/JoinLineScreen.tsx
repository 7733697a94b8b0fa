import type { ReactElement } from 'react';
import { Page } from '../../components';

export function JoinLineScreen(): ReactElement {
  return <Page title="JoinLine" />;
}
