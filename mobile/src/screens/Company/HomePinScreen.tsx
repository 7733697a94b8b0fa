import type { ReactElement } from 'react';
import { Page } from '../../components';

export function HomePinScreen(): ReactElement {
  return <Page title="Your home" />;
}
