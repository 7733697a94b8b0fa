import { useFormat, useText } from '@fleet/client';
import type { DriverTrip } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Card, ValueRow } from '../../../components';
import { tripTotals } from '../../../driving/stop-work';
import { messages } from '../messages';

/** What a finished trip came to, and the cash that its driver has to hand in. */
export function TripTotals({ trip }: { trip: DriverTrip }): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const { carried, noShows, cashPiastres } = tripTotals(trip);
  return (
    <Card compact>
      <ValueRow label={t('carried')} value={format.number(carried)} />
      <ValueRow label={t('noShows')} value={format.number(noShows)} />
      {cashPiastres > 0 && (
        <ValueRow label={t('cashTotal')} value={format.money(cashPiastres)} color="success" />
      )}
    </Card>
  );
}
