import { useEndpoint, useText } from '@fleet/client';
import { tripControlApi } from '@fleet/contracts';
import { Button, Card, Grid, SimpleGrid, Text, UnstyledButton } from '@mantine/core';
import { IconBus, IconCircleCheck } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { EmptyState, useUrlState } from '../../kit';
import { toneColors } from '../../theme';
import { BoardMap } from './BoardMap';
import { messages } from './messages';
import { TripList } from './TripList';
import { TripPanel } from './TripPanel';
import type { LiveBoard, LiveTrip } from './useLiveBoard';

const HEIGHT = 'max(440px, 100dvh - 214px)';

const filters = {
  all: () => true,
  attention: ({ alerts }) => alerts.length > 0,
  running: ({ state }) => state === 'started',
  coming: ({ state }) => state === 'scheduled',
  over: ({ state }) => state === 'completed' || state === 'cancelled',
} satisfies Record<string, (trip: LiveTrip) => boolean>;

const filterNames = Object.keys(filters) as (keyof typeof filters)[];

const matches = (trip: LiveTrip, search: string): boolean =>
  [trip.name, trip.plate, trip.driverName, trip.companyName].some((text) =>
    text?.toLowerCase().includes(search.toLowerCase()),
  );

export function BoardView({ board, search }: { board: LiveBoard; search: string }): ReactNode {
  const t = useText(messages);
  const [filter, setFilter] = useUrlState('show', 'all', filterNames);
  const [tripId, setTripId] = useUrlState('trip', '');
  const opened = board.trips.find(({ id }) => id === tripId);
  const detail = useEndpoint(
    tripControlApi.inspect,
    opened ? { params: { id: opened.id } } : null,
    { refetchInterval: 20_000 },
  );
  const found = board.trips.filter((trip) => matches(trip, search));
  const shown = found.filter(filters[filter]);

  function renderSide(): ReactNode {
    if (opened)
      return (
        <TripPanel
          key={opened.id}
          trip={opened}
          detail={detail}
          nowMs={board.nowMs}
          onClose={() => setTripId(null)}
        />
      );
    if (shown.length > 0) return <TripList trips={shown} date={board.date} onOpen={setTripId} />;
    if (board.trips.length === 0)
      return (
        <EmptyState
          icon={IconBus}
          title={t('noTrips')}
          hint={t('noTripsHint')}
          action={
            <Button component={Link} to="/lines" variant="default">
              {t('openLines')}
            </Button>
          }
        />
      );
    return filter === 'attention' && !search ? (
      <EmptyState icon={IconCircleCheck} title={t('allWell')} />
    ) : (
      <EmptyState title={t('noneHere')} />
    );
  }

  return (
    <>
      <SimpleGrid minColWidth={120} autoFlow="auto-fit" spacing="sm">
        {filterNames.map((name) => {
          const count = found.filter(filters[name]).length;
          return (
            <UnstyledButton
              key={name}
              className="board-filter"
              aria-pressed={name === filter}
              onClick={() => {
                setFilter(name);
                setTripId(null);
              }}
            >
              <Text component="span" display="block" size="sm" c="dimmed" fw={600}>
                {t(name)}
              </Text>
              <Text
                component="span"
                fz={32}
                fw={700}
                lh={1.25}
                c={name === 'attention' && count > 0 ? toneColors.danger : undefined}
              >
                {count}
              </Text>
            </UnstyledButton>
          );
        })}
      </SimpleGrid>
      <Grid>
        <Grid.Col span={{ base: 12, md: 5, xl: 4 }}>
          <Card padding={0} h={HEIGHT}>
            {renderSide()}
          </Card>
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 7, xl: 8 }}>
          <BoardMap
            city={board.city}
            height={HEIGHT}
            trips={opened ? board.trips : shown}
            opened={detail.data}
            onOpen={setTripId}
          />
        </Grid.Col>
      </Grid>
    </>
  );
}
