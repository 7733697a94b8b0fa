import { useAction, useFormat, useText, words } from '@fleet/client';
import { type RentalView, rentalStateLabels, rentalsApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import {
  Badge,
  Button,
  Card,
  ErrorNote,
  Row,
  Text,
  ValueRow,
  ask,
  isolated,
} from '../../components';
import { messages } from './messages';

const stateColors = {
  submitted: 'secondary',
  offered: 'rentals',
  accepted: 'success',
  declined: 'danger',
} as const;

export function RentalCard({ rental }: { rental: RentalView }): ReactElement {
  const t = useText(messages);
  const word = useText(words);
  const format = useFormat();
  const accept = useAction(rentalsApi.accept);
  const decline = useAction(rentalsApi.decline);
  const { state, offer } = rental;
  const params = { id: rental.id };
  const declineLabel = t(offer ? 'decline' : 'withdraw');

  async function askToAccept(): Promise<void> {
    if (!offer) return;
    const body = t('acceptBody', { total: format.money(offer.totalPiastres) });
    if (await ask({ title: t('acceptTitle'), body, confirmLabel: t('accept') }))
      accept.mutate({ params, body: { monthPiastres: offer.monthPiastres } });
  }

  async function askToDecline(): Promise<void> {
    const question = { title: t('declineTitle'), body: t('declineBody'), danger: true };
    if (await ask({ ...question, confirmLabel: declineLabel })) decline.mutate({ params });
  }

  return (
    <Card compact>
      <Row spread wrap>
        <Text variant="cardTitle">{`${word(rental.category)} × ${format.number(rental.count)}`}</Text>
        <Badge color={stateColors[state]} label={format.name(rentalStateLabels[state])} />
      </Row>
      <ValueRow label={t('startDate')} value={format.date(rental.startDate)} />
      <ValueRow label={t('months')} value={format.number(rental.months)} />
      {offer && <ValueRow label={t('monthly')} value={format.money(offer.monthPiastres)} />}
      {offer && <ValueRow label={t('total')} value={format.money(offer.totalPiastres)} />}
      {offer?.note ? <Text color="secondary">{isolated(offer.note)}</Text> : null}
      <ErrorNote error={accept.error ?? decline.error} />
      {(state === 'submitted' || state === 'offered') && (
        <Row>
          <Button
            small
            grow
            kind="secondary"
            label={declineLabel}
            busy={decline.isPending}
            onPress={askToDecline}
          />
          {offer && (
            <Button small grow label={t('accept')} busy={accept.isPending} onPress={askToAccept} />
          )}
        </Row>
      )}
    </Card>
  );
}
