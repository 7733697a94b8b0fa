import { useEndpoint, useText } from '@fleet/client';
import {
  type SearchMode,
  addServiceDays,
  horizonDays,
  bookingsApi,
  searchModes,
} from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import {
  Button,
  Card,
  Choices,
  DayStrip,
  IconButton,
  Page,
  type Place,
  TimeChooser,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { EndChooser } from './parts/EndChooser';
import { searchMessages } from './search-messages';
import { serverToday } from '../../api/server-clock';

type When = 'now' | SearchMode;
const whens: When[] = ['now', ...searchModes];

export function BookingSearchScreen({
  navigation,
  route,
}: ScreenProps<'BookingSearch'>): ReactElement {
  const t = useText(searchMessages);
  const today = serverToday();
  const saved = useEndpoint(bookingsApi.places).data ?? {};
  const riders = useEndpoint(bookingsApi.children).data ?? [];
  const [chosen, setChosen] = useState<{ from?: Place; to?: Place }>({});
  const [when, setWhen] = useState<When>('now');
  const [date, setDate] = useState(addServiceDays(today, 1));
  const [time, setTime] = useState('07:00');
  const [childId, setChildId] = useState(route.params?.childId ?? '');
  const { from, to } = { from: saved.home, to: saved.work, ...chosen };

  function search(): void {
    if (!from || !to) return;
    const ends = { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng };
    const moment = when === 'now' ? { mode: 'leaveAfter' as const } : { mode: when, date, time };
    const query = { ...ends, ...moment, childId: childId || undefined };
    navigation.navigate('Offers', { query, fromLabel: from.label, toLabel: to.label });
  }

  return (
    <Page
      badge={t('service')}
      title={t('whereTo')}
      subtitle={t('searchHint')}
      actions={
        <>
          <IconButton
            icon="swap-vertical"
            label={t('swap')}
            disabled={!from && !to}
            onPress={() => setChosen({ from: to, to: from })}
          />
          <IconButton
            icon="ticket-outline"
            label={t('myBookings')}
            onPress={() => navigation.navigate('MyBookings')}
          />
        </>
      }
      footer={
        <Button label={t('findSeats')} icon="search" disabled={!from || !to} onPress={search} />
      }
    >
      <Card>
        <EndChooser
          end="from"
          place={from}
          saved={saved}
          onChange={(place) => setChosen({ ...chosen, from: place })}
        />
        <EndChooser
          end="to"
          place={to}
          saved={saved}
          onChange={(place) => setChosen({ ...chosen, to: place })}
        />
      </Card>
      <Card title={t('when')}>
        <Choices
          label={t('when')}
          options={whens.map((value) => ({ value, label: t(value) }))}
          value={when}
          onChoose={setWhen}
        />
        {when !== 'now' && (
          <>
            <DayStrip
              label={t('day')}
              min={today}
              max={addServiceDays(today, horizonDays)}
              value={date}
              onChange={setDate}
            />
            <TimeChooser label={t('time')} value={time} onChange={setTime} />
          </>
        )}
      </Card>
      {riders.length > 0 && (
        <Card title={t('forWhom')}>
          <Choices
            label={t('forWhom')}
            options={[
              { value: '', label: t('me') },
              ...riders.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={childId}
            onChoose={setChildId}
          />
        </Card>
      )}
    </Page>
  );
}
