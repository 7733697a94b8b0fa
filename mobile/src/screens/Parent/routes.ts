import type { Screens } from '../../navigation/types';
import { AddChildScreen } from './AddChildScreen';
import { ChildScreen } from './ChildScreen';

declare module '../../navigation/types' {
  interface AppRoutes {
    AddChild: undefined;
    Child: { childId: string };
  }
}

export const parentScreens = {
  AddChild: AddChildScreen,
  Child: ChildScreen,
} satisfies Partial<Screens>;
