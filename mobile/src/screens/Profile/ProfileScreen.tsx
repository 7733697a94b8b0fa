import type { ReactElement } from 'react';
import { Page } from '../../components';

export function ProfileScreen(): ReactElement {
  return <Page title="Profile" />;
}
