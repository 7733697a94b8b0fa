import { useFormat, useText, words } from '@fleet/client';
import type { InspectedTrip } from '@fleet/contracts';
import { Anchor, CloseButton, Divider, Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Facts, joinDetails, Loaded, Plate, type Loadable } from '../../kit';
import { IssueAlert } from './IssueAlert';
import { messages } from './messages';
import { StopTimeline } from './StopTimeline';
import { TripControls } from './TripControls';
import { TripPills } from './TripPills';
import type { LiveTrip } from './useLiveBoard';

interface Props {
  trip: LiveTrip;
  detail: Loadable<InspectedTrip>;
  nowMs: number;
  onClose: () => void;
}

export function TripPanel({ trip, detail, nowMs, onClose }: Props): ReactNode {
  const t = useText(messages);
  const word = useText(words);
  const format = useFormat();
  const { position, controllable } = trip;
  const { driverPhone, partnerName, capacity, plannedEndAt } = detail.data ?? {};
  // Issues get a box of their own below.
  const unlisted = trip.alerts.filter((alert) => !trip.issues.some(({ kind }) => kind === alert));
  const times = format.ltr(
    [trip.plannedStartAt, plannedEndAt].flatMap((at) => (at ? format.time(at) : [])).join('–'),
  );
  const facts = [
    {
      label: t('driver'),
      value: (
        <>
          <bdi>{trip.driverName}</bdi>{' '}
          {driverPhone && (
            <Anchor href={`tel:${driverPhone}`} size="sm" underline="always">
              {format.contact(driverPhone)}
            </Anchor>
          )}
        </>
      ),
    },
    {
      label: t('vehicle'),
      value: (
        <Group gap="xs" component="span">
          {capacity !== undefined && word('seats', { count: capacity })}
          {trip.plate && <Plate>{trip.plate}</Plate>}
        </Group>
      ),
    },
    controllable
      ? { label: t('company'), value: trip.companyName }
      : { label: t('partner'), value: partnerName },
    ...(position
      ? [
          {
            label: t('lastHeard'),
            value: joinDetails([
              format.time(position.at),
              position.speedKmh !== null && format.speed(position.speedKmh),
            ]),
          },
        ]
      : []),
  ];

  return (
    <Stack component="section" aria-label={trip.name} gap="sm" p="md" style={{ overflowY: 'auto' }}>
      <Group justify="space-between" wrap="nowrap" align="flex-start">
        <div>
          <Title order={2}>
            <bdi>{trip.name}</bdi>
          </Title>
          <Text size="sm" c="dimmed">
            {joinDetails([
              trip.direction && word(trip.direction),
              format.day(trip.serviceDate),
              times,
              trip.simulated && t('simulated'),
            ])}
          </Text>
        </div>
        <CloseButton autoFocus aria-label={t('back')} onClick={onClose} />
      </Group>
      <Group gap={6}>
        <TripPills trip={{ ...trip, alerts: unlisted }} />
      </Group>
      {trip.note && (
        <Text size="sm">
          <bdi>{trip.note}</bdi>
        </Text>
      )}
      {trip.issues.map((issue) => (
        <IssueAlert
          key={issue.id}
          issue={issue}
          stops={detail.data?.stops ?? []}
          resolvable={controllable}
        />
      ))}
      <Facts facts={facts.filter(({ value }) => value)} />
      {controllable && detail.data && <TripControls trip={detail.data} nowMs={nowMs} />}
      <Divider />
      <Loaded query={detail}>
        {(full) => (
          <StopTimeline
            trip={full}
            markable={controllable && trip.state === 'started'}
            nowMs={nowMs}
          />
        )}
      </Loaded>
    </Stack>
  );
}
