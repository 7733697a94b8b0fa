import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Form, type FormProps } from './Form';
import { LeaveGuard } from './LeaveGuard';

/** A form that fills a page. It asks before unsaved work is left behind. */
export function PageForm<Values extends FieldValues>({
  saveLabel,
  children,
  ...props
}: Omit<FormProps<Values>, 'buttons'> & { saveLabel: string }): ReactNode {
  return (
    <Form
      {...props}
      buttons={(busy) => (
        <Group className="form-foot">
          <Button type="submit" loading={busy}>
            {saveLabel}
          </Button>
        </Group>
      )}
    >
      <LeaveGuard />
      {children}
    </Form>
  );
}
