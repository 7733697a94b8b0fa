import type { ReactElement } from 'react';
import { Page } from '../../components';

export function ParentTabScreen(): ReactElement {
  return <Page title="Parent" />;
}
