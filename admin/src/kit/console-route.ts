import type { Names, NoticeView, Role } from '@fleet/contracts';
import type { Icon } from '@tabler/icons-react';
import { lazy, type ComponentType } from 'react';

export const navGroups = ['run', 'plan', 'review', 'setUp'] as const;

export interface ConsoleRoute {
  /** Such as `/lines/:id`. */
  path: string;
  roles: Role[];
  page: ComponentType;
  /** Gives the page a place in the sidebar. */
  nav?: { label: Names; icon: Icon; group: (typeof navGroups)[number] };
  /** The notices that open this page: their subject's type, whose id fills `:id`, or their kind. */
  opens?: (NonNullable<NoticeView['subject']>['type'] | `kind:${string}`)[];
}

/** `lazyPage(() => import('./LinesPage'), 'LinesPage')` */
export function lazyPage<Name extends string>(
  load: () => Promise<Record<NoInfer<Name>, ComponentType>>,
  name: Name,
): ComponentType {
  return lazy<ComponentType>(async () => ({ default: (await load())[name] }));
}
