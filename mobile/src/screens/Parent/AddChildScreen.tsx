import type { ReactElement } from 'react';
import { Page } from '../../components';

export function AddChildScreen(): ReactElement {
  return <Page title="Add a child" />;
}
