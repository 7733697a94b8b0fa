import { cairoDate, isServiceDate, type ServiceDate } from '@fleet/contracts';
import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useUrlState } from '../../kit';

/** A date kept in the address, today at first, with the box that changes it. */
export function useDateFilter(label: string): [ServiceDate, ReactNode] {
  const today = cairoDate(new Date());
  const [typed, setTyped] = useUrlState('date', today);
  const box = (
    <TextInput
      type="date"
      label={label}
      value={typed}
      onChange={(event) => setTyped(event.currentTarget.value)}
    />
  );
  return [isServiceDate(typed) ? typed : today, box];
}
