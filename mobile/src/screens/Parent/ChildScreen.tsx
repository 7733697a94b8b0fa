import type { ReactElement } from 'react';
import { Page } from '../../components';

export function ChildScreen(): ReactElement {
  return <Page title="Child" />;
}
