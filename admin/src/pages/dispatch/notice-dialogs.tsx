import { useAction, useDtoForm, useText, words } from '@fleet/client';
import { DelayTripsDto, ManyTripsDto, tripControlApi } from '@fleet/contracts';
import type { ReactNode } from 'react';
import { FormDialog, NumberField, showDone, TextField } from '../../kit';
import { messages } from './messages';

interface Props {
  tripIds: string[];
  onDone?: () => void;
  onClose: () => void;
}

function useAnnounce(onDone: Props['onDone']): () => void {
  const t = useText(messages);
  return () => {
    showDone(t('ridersTold'));
    onDone?.();
  };
}

export function DelayDialog({ tripIds, onDone, onClose }: Props): ReactNode {
  const t = useText(messages);
  const delay = useAction(tripControlApi.delay, { onSuccess: useAnnounce(onDone) });
  const form = useDtoForm(DelayTripsDto, { defaultValues: { tripIds, delayMin: 15, note: '' } });
  return (
    <FormDialog
      title={`${t('delay')} · ${t('chosen', { count: tripIds.length })}`}
      saveLabel={t('delayTrips')}
      form={form}
      onSave={(body) => delay.mutateAsync({ body })}
      onClose={onClose}
    >
      <NumberField
        name="delayMin"
        label={t('delayMin')}
        description={t('delayHint')}
        data-autofocus
      />
      <TextField
        name="note"
        label={t('notice')}
        error={form.formState.errors.note?.message ?? form.formState.errors.tripIds?.message}
      />
    </FormDialog>
  );
}

export function CancelDialog({ tripIds, onDone, onClose }: Props): ReactNode {
  const t = useText(messages);
  const word = useText(words);
  const cancel = useAction(tripControlApi.cancel, { onSuccess: useAnnounce(onDone) });
  const form = useDtoForm(ManyTripsDto, { defaultValues: { tripIds, note: '' } });
  return (
    <FormDialog
      danger
      title={`${t('cancel')} · ${t('chosen', { count: tripIds.length })}`}
      saveLabel={t('cancelTrips')}
      closeLabel={word('back')}
      form={form}
      onSave={(body) => cancel.mutateAsync({ body })}
      onClose={onClose}
    >
      <TextField
        name="note"
        label={t('notice')}
        error={form.formState.errors.note?.message ?? form.formState.errors.tripIds?.message}
        data-autofocus
      />
    </FormDialog>
  );
}
