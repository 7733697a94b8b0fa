import type { ReactElement } from 'react';
import { Page } from '../../components';

export function ChatScreen(): ReactElement {
  return <Page title="Chat" />;
}
