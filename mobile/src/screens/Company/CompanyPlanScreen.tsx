import type { ReactElement } from 'react';
import { Page } from '../../components';

export function CompanyPlanScreen(): ReactElement {
  return <Page title="Proposed lines" />;
}
