import { useFormat } from '@fleet/client';
import type { ColleagueView } from '@fleet/contracts';
import type { ReactNode } from 'react';
import { TwoLines } from '../../kit';

export function PersonCell({ person }: { person: ColleagueView }): ReactNode {
  const format = useFormat();
  return (
    <TwoLines main={person.name} detail={format.contact(person.phone ?? person.email ?? '')} />
  );
}
