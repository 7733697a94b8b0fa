import { useFormat, useText, words } from '@fleet/client';
import { Box, Button, Checkbox, Group, Text, UnstyledButton } from '@mantine/core';
import { useVirtualizer } from '@tanstack/react-virtual';
import { useRef, useState, type ReactNode } from 'react';
import { joinDetails, Ltr, Plate, Shortened } from '../../kit';
import { CancelDialog, DelayDialog } from './notice-dialogs';
import { messages } from './messages';
import { TripPills } from './TripPills';
import type { LiveTrip } from './useLiveBoard';

const isChoosable = ({ controllable, state }: LiveTrip): boolean =>
  controllable && state === 'scheduled';

function TripRow({
  trip,
  date,
  onOpen,
}: {
  trip: LiveTrip;
  date: string;
  onOpen: () => void;
}): ReactNode {
  const t = useText(messages);
  const word = useText(words);
  const format = useFormat();
  const { position, direction } = trip;
  const stop = trip.nextStops.find(({ order }) => order === position?.nextOrder);
  const details = [
    trip.serviceDate !== date && format.day(trip.serviceDate),
    direction && word(direction),
    trip.driverName,
    trip.note,
    stop && t(position?.atStop ? 'atStop' : 'next', { stop: format.name(stop.name) }),
  ];
  return (
    <UnstyledButton flex={1} miw={0} py={10} ta="start" onClick={onOpen}>
      <Group component="span" gap="xs" wrap="nowrap">
        <Text component="span" size="sm" fw={700}>
          {format.time(trip.plannedStartAt)}
        </Text>
        <Shortened size="sm" fw={600} flex={1}>
          {trip.name}
        </Shortened>
        {trip.plate && <Plate>{trip.plate}</Plate>}
      </Group>
      <Text component="span" display="block" size="xs" c="dimmed" truncate my={4}>
        {joinDetails(details)}
      </Text>
      <Group component="span" gap={6}>
        <TripPills trip={trip} />
        <Text component="span" size="xs" c="dimmed" ms="auto">
          {trip.simulated && (
            <Box component="span" me="xs">
              {t('simulated')}
            </Box>
          )}
          {trip.startedAt ? (
            <Ltr>
              {trip.boarded} / {trip.expected}
            </Ltr>
          ) : (
            trip.state === 'scheduled' && word('riders', { count: trip.expected })
          )}
        </Text>
      </Group>
    </UnstyledButton>
  );
}

interface Props {
  trips: LiveTrip[];
  date: string;
  onOpen: (tripId: string) => void;
}

/** Only the rows in view are drawn. Trips still to come can be ticked, and delayed or cancelled together. */
export function TripList({ trips, date, onOpen }: Props): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const scroller = useRef<HTMLDivElement>(null);
  const [ticked, setTicked] = useState<string[]>([]);
  const [dialog, setDialog] = useState<{ kind: 'delay' | 'cancel'; tripIds: string[] } | null>(
    null,
  );
  const rows = useVirtualizer({
    count: trips.length,
    getScrollElement: () => scroller.current,
    getItemKey: (index) => trips[index].id,
    estimateSize: () => 96,
    overscan: 8,
  });
  const choosable = trips.filter(isChoosable).map(({ id }) => id);
  const tripIds = choosable.filter((id) => ticked.includes(id));
  const dialogProps = {
    tripIds: dialog?.tripIds ?? [],
    onDone: () => setTicked([]),
    onClose: () => setDialog(null),
  };

  return (
    <>
      {choosable.length > 0 && (
        <Group className="board-row" gap="xs" mih={46} flex="none">
          <Checkbox
            size="xs"
            flex={1}
            label={tripIds.length ? t('chosen', { count: tripIds.length }) : t('chooseAll')}
            checked={tripIds.length === choosable.length}
            indeterminate={tripIds.length > 0 && tripIds.length < choosable.length}
            onChange={() => setTicked(tripIds.length ? [] : choosable)}
          />
          {tripIds.length > 0 &&
            (['delay', 'cancel'] as const).map((kind) => (
              <Button
                key={kind}
                size="xs"
                variant="default"
                onClick={() => setDialog({ kind, tripIds })}
              >
                {t(kind)}
              </Button>
            ))}
        </Group>
      )}
      <Box ref={scroller} flex={1} style={{ overflowY: 'auto' }}>
        <Box role="list" aria-label={t('trips')} pos="relative" h={rows.getTotalSize()}>
          {rows.getVirtualItems().map(({ index, key, start }) => {
            const trip = trips[index];
            return (
              <Group
                key={key}
                role="listitem"
                data-index={index}
                ref={rows.measureElement}
                className="board-row"
                pos="absolute"
                top={start}
                w="100%"
                gap="sm"
                wrap="nowrap"
                align="flex-start"
              >
                {choosable.length > 0 && (
                  <Box w={16} mt={12} flex="none">
                    {isChoosable(trip) && (
                      <Checkbox
                        size="xs"
                        aria-label={t('choose', {
                          name: trip.name,
                          time: format.time(trip.plannedStartAt),
                        })}
                        checked={ticked.includes(trip.id)}
                        onChange={({ currentTarget: { checked } }) =>
                          setTicked(
                            checked ? [...ticked, trip.id] : ticked.filter((id) => id !== trip.id),
                          )
                        }
                      />
                    )}
                  </Box>
                )}
                <TripRow trip={trip} date={date} onOpen={() => onOpen(trip.id)} />
              </Group>
            );
          })}
        </Box>
      </Box>
      {dialog?.kind === 'delay' && <DelayDialog {...dialogProps} />}
      {dialog?.kind === 'cancel' && <CancelDialog {...dialogProps} />}
    </>
  );
}
