import { useText } from '@fleet/client';
import { ActionIcon, Menu } from '@mantine/core';
import { IconDots } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { kitMessages } from './messages';

interface RowAction {
  label: string;
  onClick: () => void;
  danger?: boolean;
}

/** The dots at the end of a row. Entries that are false are left out. */
export function RowMenu({
  name,
  actions,
  framed,
}: {
  name: string;
  actions: (RowAction | false)[];
  /** For a place among buttons, outside a table. */
  framed?: boolean;
}): ReactNode {
  const t = useText(kitMessages);
  const offered = actions.filter((action) => action !== false);
  if (offered.length === 0) return null;
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon
          variant={framed ? 'default' : 'subtle'}
          color="gray"
          size={framed ? 36 : 'lg'}
          aria-label={t('actionsFor', { name })}
        >
          <IconDots size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={180} maw={360}>
        {offered.map(({ label, onClick, danger }) => (
          <Menu.Item key={label} c={danger ? 'red.4' : undefined} onClick={onClick}>
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
