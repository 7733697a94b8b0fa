import { useAction, useEndpoint, useFormat, useText, words } from '@fleet/client';
import {
  type Direction,
  type Membership,
  directions,
  membersApi,
  tripsApi,
} from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import {
  Button,
  Callout,
  Card,
  Choices,
  CityMap,
  Divider,
  ErrorNote,
  ListRow,
  Page,
  Row,
  ask,
} from '../../../components';
import { useServerNow } from '../../../hooks/useServerNow';
import { useAppNavigation } from '../../../navigation/types';
import { openDirections } from '../../../platform/links';
import { findNextTrip, walkS } from '../../../trips/ride-progress';
import { ChangeStopDialog } from './ChangeStopDialog';
import { messages } from './messages';
import { SkipDialog, SkipsCard } from './skips';
import { serverToday } from '../../../api/server-clock';
import { CrewRow } from '../../../trips/CrewRow';
import { ScheduleCard } from './ScheduleCard';
import { wayMap } from './ways';
import { WayStops } from './WayStops';

/** Why the line has no trips for this person just now, or soon will have none. */
function PlaceStanding({ place }: { place: Membership }): ReactElement | null {
  const t = useText(messages);
  const format = useFormat();
  if (place.state !== 'active') return <Callout icon="hourglass" text={t(place.state)} />;
  if (place.line.status === 'paused') return <Callout icon="pause-circle" text={t('paused')} />;
  if (place.validFrom > serverToday()) {
    return (
      <Callout
        color="lines"
        icon="calendar"
        text={t('startsOn', { date: format.date(place.validFrom) })}
      />
    );
  }
  return place.validTo ? (
    <Callout icon="calendar" text={t('endsOn', { date: format.date(place.validTo) })} />
  ) : null;
}

export function MyLine({
  place,
  skipDate,
}: {
  place: Membership;
  skipDate?: string;
}): ReactElement {
  const t = useText(messages);
  const word = useText(words);
  const format = useFormat();
  const navigation = useAppNavigation();
  const [direction, setDirection] = useState<Direction>('toSite');
  const [dialog, setDialog] = useState<'stop' | 'skip' | undefined>(skipDate ? 'skip' : undefined);
  const leave = useAction(membersApi.leave, { onSuccess: () => navigation.goBack() });
  const { line, childId, walkM } = place;
  const trips = useEndpoint(tripsApi.mine).data ?? [];
  const next = findNextTrip(
    trips.filter((trip) => trip.lineId === line.id && trip.ride.childId === childId),
    useServerNow(),
  );
  const myStop = line.ways.toSite.stops.find((stop) => stop.id === place.stopId);
  const shownStopId = direction === 'toSite' ? place.stopId : place.homeStopId;
  const close = (): void => setDialog(undefined);

  async function confirmLeaving(): Promise<void> {
    const title = t('leaveTitle', { line: line.name });
    const sure = await ask({ title, body: t('leaveBody'), confirmLabel: t('leave'), danger: true });
    if (sure) leave.mutate({ params: { id: place.id } });
  }

  return (
    <Page
      title={line.name}
      subtitle={line.companyName ?? undefined}
      badge={t(line.kind)}
      footer={
        next && (
          <Button
            icon="navigate"
            label={t('track')}
            onPress={() =>
              navigation.navigate('LiveTrip', { tripId: next.id, childId: childId ?? undefined })
            }
          />
        )
      }
    >
      <PlaceStanding place={place} />
      <CityMap height={170} {...wayMap(line.ways[direction], shownStopId)} />
      <Card>
        {myStop && (
          <ListRow
            bare
            icon="location"
            title={format.name(myStop.name)}
            detail={
              walkM === null
                ? t('myStop')
                : t('walk', {
                    distance: format.distance(walkM),
                    duration: format.duration(walkS(walkM)),
                  })
            }
            onPress={() => openDirections(myStop, 'walk')}
          />
        )}
        <Row gap={8}>
          <Button
            small
            grow
            kind="secondary"
            label={t('changeStop')}
            onPress={() => setDialog('stop')}
          />
          {place.state === 'active' && (
            <Button
              small
              grow
              kind="secondary"
              label={t('notRiding')}
              onPress={() => setDialog('skip')}
            />
          )}
        </Row>
        {place.state === 'active' && (
          <>
            <Divider />
            <CrewRow crew={place} />
          </>
        )}
      </Card>
      <SkipsCard place={place} />
      <ScheduleCard line={line} myStopId={place.stopId} />
      <Card title={t('stops')}>
        {line.ways.toHome.stops.length > 0 && (
          <Choices
            label={t('direction')}
            options={directions.map((value) => ({ value, label: word(value) }))}
            value={direction}
            onChoose={setDirection}
          />
        )}
        <WayStops way={line.ways[direction]} myStopId={shownStopId} />
      </Card>
      <ErrorNote error={leave.error} />
      <Button kind="danger" label={t('leave')} busy={leave.isPending} onPress={confirmLeaving} />
      {dialog === 'stop' && <ChangeStopDialog place={place} onClose={close} />}
      {dialog === 'skip' && (
        <SkipDialog place={place} firstDate={skipDate ?? next?.serviceDate} onClose={close} />
      )}
    </Page>
  );
}
