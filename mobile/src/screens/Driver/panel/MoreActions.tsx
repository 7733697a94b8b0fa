import { useDtoForm, useLanguage, useText } from '@fleet/client';
import { type DriverTrip, IsText, Optional, describeError } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import {
  Button,
  Callout,
  Card,
  ChoiceField,
  Dialog,
  ListRow,
  TextField,
  ask,
  showToast,
} from '../../../components';
import { currentStop, isLastStop, listAboard } from '../../../driving/stop-work';
import { queueAction } from '../../../outbox/app-outbox';
import { callPhone } from '../../../platform/links';
import { messages } from '../messages';

interface TripDialogProps {
  trip: DriverTrip;
  onClose: () => void;
}

class WalkOnForm {
  @Optional() @IsText({ max: 40 }) name?: string;
}

function WalkOnDialog({ trip, onClose }: TripDialogProps): ReactElement {
  const t = useText(messages);
  const form = useDtoForm(WalkOnForm, { defaultValues: { name: '' } });
  const add = form.submit(async ({ name }) => {
    queueAction('walkOn', { tripId: trip.id, stopId: currentStop(trip).stopId, name });
    onClose();
  });
  return (
    <Dialog title={t('addWalkOn')} onClose={onClose}>
      {listAboard(trip).length >= trip.capacity && <Callout text={t('walkOnFull')} />}
      <TextField control={form.control} name="name" label={t('walkOnName')} />
      <Button label={t('add')} busy={form.formState.isSubmitting} onPress={add} />
    </Dialog>
  );
}

class ReasonForm {
  @IsText({ max: 200 }) note!: string;
}

function EndEarlyDialog({ trip, onClose }: TripDialogProps): ReactElement {
  const t = useText(messages);
  const language = useLanguage();
  const form = useDtoForm(ReasonForm);
  const reasons = [t('reasonBreakdown'), t('reasonRoad'), t('reasonEmpty')];
  const childAboard = trip.school && listAboard(trip).length > 0;
  const end = form.submit(async ({ note }) => {
    queueAction('end', { tripId: trip.id, note });
    onClose();
  });
  return (
    <Dialog title={t('endEarly')} body={t('endEarlyBody')} onClose={onClose}>
      {childAboard && (
        <Callout color="danger" text={describeError({ code: 'childAboard' }, language)} />
      )}
      <ChoiceField
        control={form.control}
        name="note"
        label={t('reason')}
        options={reasons.map((value) => ({ value, label: value }))}
      />
      <Button kind="danger" label={t('end')} disabled={childAboard} onPress={end} />
    </Dialog>
  );
}

/** What a driver needs now and then, kept away from the one big button. */
export function MoreActions({ trip }: { trip: DriverTrip }): ReactElement | null {
  const t = useText(messages);
  const [dialog, setDialog] = useState<'walkOn' | 'end'>();
  const { dispatchPhone, id: tripId } = trip;
  const stop = currentStop(trip);
  const running = trip.state === 'started';
  const close = (): void => setDialog(undefined);

  async function reportBreakdown(): Promise<void> {
    const title = t('breakdown');
    if (!(await ask({ title, body: t('breakdownBody'), confirmLabel: title, danger: true })))
      return;
    queueAction('breakdown', { tripId });
    showToast(t('breakdownSent'));
  }

  if (!running && !dispatchPhone) return null;
  return (
    <Card compact>
      {running && !isLastStop(trip, stop) && (
        <>
          {!trip.school && (
            <ListRow
              bare
              icon="person-add"
              title={t('addWalkOn')}
              onPress={() => setDialog('walkOn')}
            />
          )}
          <ListRow
            bare
            icon="play-skip-forward"
            title={t('skipStop')}
            onPress={() => queueAction('passStop', { tripId, stopId: stop.stopId, event: 'left' })}
          />
        </>
      )}
      {dispatchPhone ? (
        <ListRow
          bare
          icon="call"
          accent="success"
          title={t('callDispatch')}
          onPress={() => callPhone(dispatchPhone)}
        />
      ) : null}
      {running && (
        <>
          <ListRow
            bare
            icon="construct"
            accent="warning"
            title={t('breakdown')}
            onPress={reportBreakdown}
          />
          <ListRow
            bare
            icon="stop-circle"
            accent="dangerText"
            title={t('endEarly')}
            onPress={() => setDialog('end')}
          />
        </>
      )}
      {dialog === 'walkOn' && <WalkOnDialog trip={trip} onClose={close} />}
      {dialog === 'end' && <EndEarlyDialog trip={trip} onClose={close} />}
    </Card>
  );
}
