import type { ReactElement } from 'react';
import { Page } from '../../components';

export function PartnerTabScreen(): ReactElement {
  return <Page title="Partner" />;
}
