import { useAction, useDtoForm, useText } from '@fleet/client';
import { canStartAt, drivingApi, NotedActionDto, type InspectedTrip } from '@fleet/contracts';
import { Button, Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { FormDialog, RowMenu, TextField, useConfirm } from '../../kit';
import { messages } from './messages';
import { CancelDialog, DelayDialog } from './notice-dialogs';
import { SwapDialog } from './SwapDialog';
import { newTripAction } from './trip-action';

interface Props {
  trip: InspectedTrip;
  nowMs: number;
}

function EndDialog({ trip, nowMs, onClose }: Props & { onClose: () => void }): ReactNode {
  const t = useText(messages);
  const end = useAction(drivingApi.end);
  const form = useDtoForm<NotedActionDto>(NotedActionDto, {
    defaultValues: newTripAction(trip.id, nowMs),
  });
  return (
    <FormDialog
      danger
      title={t('end')}
      saveLabel={t('end')}
      form={form}
      onSave={(body) => end.mutateAsync({ body })}
      onClose={onClose}
    >
      <TextField name="note" label={t('endNote')} description={t('endHint')} data-autofocus />
    </FormDialog>
  );
}

/** What the partner's dispatcher can do to a trip in its present state. */
export function TripControls({ trip, nowMs }: Props): ReactNode {
  const t = useText(messages);
  const confirm = useConfirm();
  const start = useAction(drivingApi.start);
  const [dialog, setDialog] = useState<'swap' | 'delay' | 'cancel' | 'end' | null>(null);
  const close = (): void => setDialog(null);
  const button = (opens: typeof dialog, label: string): ReactNode => (
    <Button size="xs" variant="default" onClick={() => setDialog(opens)}>
      {label}
    </Button>
  );
  const askToStart = (): void =>
    confirm({
      title: t('startForDriver'),
      body: t('startBody'),
      confirmLabel: t('startForDriver'),
      onConfirm: () => start.mutateAsync({ body: newTripAction(trip.id, nowMs) }),
    });

  return (
    <>
      {trip.state === 'scheduled' && (
        <Group gap="xs">
          {button('swap', t('swap'))}
          {button('delay', t('delay'))}
          <RowMenu
            name={trip.name}
            actions={[
              canStartAt(trip, nowMs) && { label: t('startForDriver'), onClick: askToStart },
              { label: t('cancelTrip'), danger: true, onClick: () => setDialog('cancel') },
            ]}
          />
        </Group>
      )}
      {trip.state === 'started' && (
        <Group gap="xs">
          {button('swap', t('handOver'))}
          {button('end', t('end'))}
        </Group>
      )}
      {dialog === 'swap' && <SwapDialog trip={trip} onClose={close} />}
      {dialog === 'delay' && <DelayDialog tripIds={[trip.id]} onClose={close} />}
      {dialog === 'cancel' && <CancelDialog tripIds={[trip.id]} onClose={close} />}
      {dialog === 'end' && <EndDialog trip={trip} nowMs={nowMs} onClose={close} />}
    </>
  );
}
