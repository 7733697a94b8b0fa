import { useFormat, useText } from '@fleet/client';
import { type RequestView, paymentStateLabels } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Card, ValueRow } from '../../components';
import { messages } from './messages';

export function RequestFacts({ request }: { request: RequestView }): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const { passengers, cargoNote, pricePiastres, payment } = request;
  return (
    <Card>
      <ValueRow label={t('pickup')} value={request.pickup.label} />
      <ValueRow label={t('dropoff')} value={request.dropoff.label} />
      <ValueRow label={t('when')} value={format.dateTime(request.when)} />
      {passengers ? <ValueRow label={t('passengers')} value={format.number(passengers)} /> : null}
      {cargoNote ? <ValueRow label={t('cargo')} value={cargoNote} /> : null}
      <ValueRow label={t('distance')} value={format.distance(request.distanceM)} />
      {payment ? (
        <ValueRow
          label={t(request.state === 'cancelled' ? 'fee' : 'price')}
          value={`${format.money(payment.amountPiastres)} · ${format.name(paymentStateLabels[payment.state])}`}
        />
      ) : (
        <ValueRow
          label={t(pricePiastres ? 'price' : 'estimate')}
          value={format.money(pricePiastres ?? request.estimatePiastres)}
        />
      )}
    </Card>
  );
}
