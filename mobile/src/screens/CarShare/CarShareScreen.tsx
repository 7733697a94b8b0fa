import type { ReactElement } from 'react';
import { Page } from '../../components';

export function CarShareScreen(): ReactElement {
  return <Page title="CarShare" />;
}
