import { useAction, useEndpoint, useFormat, useText } from '@fleet/client';
import { childrenApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  CityMap,
  ErrorNote,
  ListRow,
  Loaded,
  Page,
  Text,
  ask,
  isolated,
} from '../../components';
import { useServerNow } from '../../hooks/useServerNow';
import type { ScreenProps } from '../../navigation/types';
import { tripMap } from '../../trips/trip-map';
import { useLiveTrip } from '../../trips/useLiveTrip';
import { messages } from './messages';
import { useChildDay } from './useChildDay';

const icons = {
  pending: 'arrow-undo',
  picked_up: 'enter',
  no_show: 'alert-circle',
  dropped: 'checkmark-circle',
} as const;

function LiveMap({
  tripId,
  stopOrder,
}: {
  tripId: string;
  stopOrder: number;
}): ReactElement | null {
  const nowMs = useServerNow();
  const trip = useLiveTrip(tripId).data;
  return trip ? <CityMap height={200} {...tripMap(trip, stopOrder, nowMs)} /> : null;
}

function ChildEvents({ childId }: { childId: string }): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const events = useEndpoint(childrenApi.events, { params: { id: childId } });
  return (
    <Card title={t('events')}>
      <Loaded query={events}>
        {(all) =>
          all.length === 0 ? (
            <Text color="secondary">{t('noEvents')}</Text>
          ) : (
            all.map(({ id, status, stop, at }) => (
              <ListRow
                key={id}
                bare
                icon={icons[status]}
                accent={status === 'no_show' ? 'dangerText' : 'school'}
                title={t(status)}
                detail={`${format.dateTime(at)}\n${isolated(format.name(stop))}`}
              />
            ))
          )
        }
      </Loaded>
    </Card>
  );
}

export function ChildScreen({ route, navigation }: ScreenProps<'Child'>): ReactElement {
  const t = useText(messages);
  const { childId } = route.params;
  const child = useEndpoint(childrenApi.list).data?.find(({ id }) => id === childId);
  const { membership, trip, summary } = useChildDay(childId);
  const remove = useAction(childrenApi.remove, { onSuccess: () => navigation.goBack() });
  const running = trip?.state === 'started' ? trip : undefined;

  async function confirmRemoval(): Promise<void> {
    const question = { title: t('remove'), body: t('removeBody'), confirmLabel: t('remove') };
    if (await ask({ ...question, danger: true })) remove.mutate({ params: { id: childId } });
  }

  return (
    <Page
      title={child?.name ?? t('children')}
      subtitle={child?.school}
      badge={t('school')}
      accent="school"
      footer={
        trip && (
          <Button
            icon="navigate"
            label={t('track')}
            onPress={() => navigation.navigate('LiveTrip', { tripId: trip.id, childId })}
          />
        )
      }
    >
      {summary ? (
        <Card>
          <Text role="status" variant="cardTitle">
            {summary}
          </Text>
        </Card>
      ) : null}
      {running && <LiveMap tripId={running.id} stopOrder={running.ride.board.order} />}
      {membership && (
        <ListRow
          icon="bus"
          accent="school"
          title={t('line')}
          detail={t('lineBody')}
          onPress={() => navigation.navigate('LineDetail', { lineId: membership.line.id, childId })}
        />
      )}
      {child && summary && !membership && (
        <Button
          icon="keypad"
          label={t('joinLine')}
          onPress={() => navigation.replace('AddChild', { name: child.name, school: child.school })}
        />
      )}
      {membership?.state === 'active' && (
        <ListRow
          icon="ticket"
          title={t('bookSeat')}
          onPress={() => navigation.navigate('BookingSearch', { childId })}
        />
      )}
      <ChildEvents childId={childId} />
      <ErrorNote error={remove.error} />
      <Button kind="danger" label={t('remove')} busy={remove.isPending} onPress={confirmRemoval} />
    </Page>
  );
}
