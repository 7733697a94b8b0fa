import type { Screens } from '../../navigation/types';
import { ChatScreen } from './ChatScreen';

declare module '../../navigation/types' {
  interface AppRoutes {
    Chat: { threadId: string; title?: string };
  }
}

export const chatScreens = {
  Chat: ChatScreen,
} satisfies Partial<Screens>;
