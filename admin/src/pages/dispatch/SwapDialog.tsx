import { useAction, useDtoForm, useEndpoint, useText } from '@fleet/client';
import { seatReportsApi, SwapCrewDto, tripControlApi, type InspectedTrip } from '@fleet/contracts';
import { Alert } from '@mantine/core';
import type { ReactNode } from 'react';
import { FormDialog, joinDetails } from '../../kit';
import { CrewFields } from '../lines/CrewFields';
import { messages } from './messages';

export function SwapDialog({
  trip,
  onClose,
}: {
  trip: InspectedTrip;
  onClose: () => void;
}): ReactNode {
  const t = useText(messages);
  const params = { id: trip.id };
  const swap = useAction(tripControlApi.swap);
  const form = useDtoForm(SwapCrewDto, {
    defaultValues: { vehicleId: trip.vehicleId, driverId: trip.driverId },
  });
  const vehicleId = form.watch('vehicleId');
  const left =
    useEndpoint(
      seatReportsApi.previewSwap,
      vehicleId === trip.vehicleId ? null : { params, query: { vehicleId } },
    ).data?.left ?? [];
  const kind = trip.state === 'started' ? 'handOver' : 'swap';
  return (
    <FormDialog
      title={t(kind)}
      hint={t(`${kind}Hint`)}
      danger={left.length > 0}
      form={form}
      onSave={(body) => swap.mutateAsync({ params, body })}
      onClose={onClose}
    >
      <CrewFields />
      {left.length > 0 && (
        <Alert color="yellow">
          {t('wouldLoseSeat', { names: joinDetails(left.map(({ name }) => name)) })}
        </Alert>
      )}
    </FormDialog>
  );
}
