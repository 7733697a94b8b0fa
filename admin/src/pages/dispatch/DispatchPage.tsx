import { useFormat, useMe, useText } from '@fleet/client';
import { cairoDate, cityNames } from '@fleet/contracts';
import { SegmentedControl } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import {
  AddButton,
  DateFilter,
  Loaded,
  Page,
  SearchBox,
  StatusPill,
  useCityChoices,
  useUrlDate,
  useUrlState,
} from '../../kit';
import { BoardView } from './BoardView';
import { ExtraRunDialog } from './ExtraRunDialog';
import { messages } from './messages';
import { useLiveBoard } from './useLiveBoard';

export function DispatchPage(): ReactNode {
  const t = useText(messages);
  const cities = useCityChoices();
  const format = useFormat();
  const navigate = useNavigate();
  const { roles } = useMe();
  const today = cairoDate(new Date());
  const [date, setDate] = useUrlDate();
  const [city, setCity] = useUrlState('city', 'cairo', cityNames);
  const [search, setSearch] = useUrlState('search', '');
  const [adding, dialog] = useDisclosure();
  const board = useLiveBoard({ city, date: date === today ? undefined : date });

  return (
    <Page
      title={t('dispatch')}
      badge={<StatusPill tone={date === today ? 'info' : 'neutral'}>{format.day(date)}</StatusPill>}
      actions={
        <>
          {roles.includes('operator') && (
            <SegmentedControl value={city} onChange={setCity} data={cities} />
          )}
          <SearchBox value={search} onChange={setSearch} />
          <DateFilter aria-label={t('date')} value={date} onChange={setDate} />
          {roles.includes('partner') && (
            <AddButton onClick={dialog.open}>{t('extraRun')}</AddButton>
          )}
        </>
      }
    >
      <Loaded query={board}>{(live) => <BoardView board={live} search={search} />}</Loaded>
      {adding && (
        <ExtraRunDialog
          date={date}
          onAdded={(id) => navigate(`/dispatch/${id}`)}
          onClose={dialog.close}
        />
      )}
    </Page>
  );
}
