import type { Screens } from '../../navigation/types';
import { InboxScreen } from './InboxScreen';

declare module '../../navigation/types' {
  interface AppRoutes {
    Inbox: undefined;
  }
}

export const inboxScreens = { Inbox: InboxScreen } satisfies Partial<Screens>;
