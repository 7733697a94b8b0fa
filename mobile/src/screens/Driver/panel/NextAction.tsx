import { useFormat, useText } from '@fleet/client';
import {
  type DriverTrip,
  type Passenger,
  type PickupStatus,
  canStartAt,
  earliestStartS,
} from '@fleet/contracts';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';
import { Button, Row } from '../../../components';
import { currentStop, nextStep } from '../../../driving/stop-work';
import { useServerNow } from '../../../hooks/useServerNow';
import { useSettled } from '../../../hooks/useSettled';
import { askForLocation } from '../../../location/sharing';
import { queueAction } from '../../../outbox/app-outbox';
import { messages } from '../messages';
import { useDriverTrips } from '../useDriverTrips';
import { mark, statusBefore } from './PassengerRow';

export function StartButton({ trip }: { trip: DriverTrip }): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const [checking, setChecking] = useState(false);
  const tooEarly = !canStartAt(trip, useServerNow());
  const otherRunning = useDriverTrips().data?.some(({ state }) => state === 'started');
  const time = format.dateTime(new Date(Date.parse(trip.plannedStartAt) - earliestStartS * 1000));

  async function start(): Promise<void> {
    setChecking(true);
    const allowed = await askForLocation();
    setChecking(false);
    if (allowed) queueAction('start', { tripId: trip.id });
  }

  if (tooEarly || otherRunning) {
    return (
      <Button
        disabled
        kind="secondary"
        label={t(tooEarly ? 'startsFrom' : 'otherRunning', { time })}
        onPress={start}
      />
    );
  }
  return <Button kind="driver" icon="play" label={t('start')} busy={checking} onPress={start} />;
}

/** The button changes under the thumb, so it ignores the second half of a double tap. */
const doubleTapMs = 500;

interface MarkedTogether {
  stopId: string;
  passengers: Passenger[];
  status: PickupStatus;
}

/** The one big button of a running trip. */
export function NextStepButton({ trip }: { trip: DriverTrip }): ReactElement {
  const t = useText(messages);
  const [together, setTogether] = useState<MarkedTogether>();
  const next = nextStep(trip);
  const { stopId } = currentStop(trip);
  const label = t(next.step);
  const justChanged = useSettled(label, doubleTapMs) !== label;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function act(): void {
    const tripId = trip.id;
    if ('passengers' in next) {
      const status = next.step === 'boardAll' ? 'picked_up' : 'dropped';
      mark(trip, stopId, next.passengers, status);
      setTogether({ stopId, passengers: next.passengers, status });
    } else if (next.step === 'end') queueAction('end', { tripId });
    else
      queueAction('passStop', {
        tripId,
        stopId,
        event: next.step === 'arrive' ? 'arrived' : 'left',
      });
  }

  function undo({ passengers, status }: MarkedTogether): void {
    mark(trip, stopId, passengers, statusBefore(status));
    setTogether(undefined);
  }

  return (
    <Row gap={8}>
      {together?.stopId === stopId && (
        <Button
          kind="secondary"
          label={t('undo')}
          name={t('undoAll')}
          onPress={() => undo(together)}
        />
      )}
      <Button
        grow
        kind={next.step === 'end' ? 'finish' : 'driver'}
        label={label}
        busy={justChanged}
        disabled={next.step === 'markEach'}
        onPress={act}
      />
    </Row>
  );
}
