import { useFormat, useText } from '@fleet/client';
import { cityLabels, cityNames, type CityName } from '@fleet/contracts';
import { Button } from '@mantine/core';
import { IconPlus } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { kitMessages } from './messages';
import { SearchBox } from './SearchBox';
import type { EmptyStateProps } from './states';
import { usePaging, useUrlState, type Paging } from './url-state';

interface SearchedList {
  query: Paging['query'] & { search?: string };
  paging: Paging;
  searchBox: ReactNode;
  /** The given empty state, unless a search is why the list is empty. */
  empty: (state: EmptyStateProps) => EmptyStateProps;
}

/** The search box and paging of a list, kept in the address. */
export function useSearchedList(): SearchedList {
  const t = useText(kitMessages);
  const paging = usePaging();
  const [search, setSearch] = useUrlState('search', '');
  return {
    query: { ...paging.query, search: search || undefined },
    paging,
    searchBox: <SearchBox value={search} onChange={setSearch} />,
    empty: (state) => (search ? { title: t('noMatch'), hint: t('noMatchHint') } : state),
  };
}

export function useCityChoices(): { value: CityName; label: string }[] {
  const format = useFormat();
  return cityNames.map((value) => ({ value, label: format.name(cityLabels[value]) }));
}

export function AddButton({
  quiet,
  ...props
}: {
  quiet?: boolean;
  onClick: () => void;
  children: string;
}): ReactNode {
  return (
    <Button
      leftSection={<IconPlus size={16} />}
      {...(quiet && { variant: 'default', size: 'xs' })}
      {...props}
    />
  );
}
