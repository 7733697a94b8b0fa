import type { Screens } from '../../navigation/types';
import { AddChildScreen } from './AddChildScreen';
import { ChildScreen } from './ChildScreen';

declare module '../../navigation/types' {
  interface AppRoutes {
    /** With a child's details, it asks for another line for them. */
    AddChild: { name: string; school: string } | undefined;
    Child: { childId: string };
  }
}

export const parentScreens = {
  AddChild: AddChildScreen,
  Child: ChildScreen,
} satisfies Partial<Screens>;
