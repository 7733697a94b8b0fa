import type { ReactElement } from 'react';
import { Page } from '../../components';

export function LineDetailScreen(): ReactElement {
  return <Page title="LineDetail" />;
}
