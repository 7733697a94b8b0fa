import type { ReactElement } from 'react';
import { Page } from '../../components';

export function CompanyTabScreen(): ReactElement {
  return <Page title="Company" />;
}
