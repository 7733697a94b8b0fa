import { useAction, useFormat, useText } from '@fleet/client';
import { type RecurringView, bookingsApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import {
  Badge,
  Button,
  Card,
  Column,
  ErrorNote,
  Row,
  Text,
  ValueRow,
  ask,
  isolated,
} from '../../../components';
import { bookingMessages } from '../booking-messages';
import { JourneyEnds } from './JourneyEnds';

export function RecurringCard({ recurring }: { recurring: RecurringView }): ReactElement {
  const t = useText(bookingMessages);
  const format = useFormat();
  const end = useAction(bookingsApi.endRecurring);
  const { id, dates } = recurring;
  const count = dates.filter(({ outcome }) => outcome === 'booked').length;

  async function askToEnd(): Promise<void> {
    const question = {
      title: t('endTitle'),
      body: t('endBody'),
      confirmLabel: t('endRecurring'),
      cancelLabel: t('keep'),
    };
    if (await ask({ ...question, danger: true })) end.mutate({ params: { id } });
  }

  return (
    <Card compact>
      <Column gap={0}>
        <Row spread wrap gap={4}>
          <Text variant="headline">{recurring.boardTime}</Text>
          <Badge color={count > 0 ? 'success' : 'warning'} label={t('datesBooked', { count })} />
        </Row>
        <Text variant="detail" color="secondary">
          {`${format.weekdays(recurring.days)}\n${isolated(recurring.lineName)}`}
        </Text>
      </Column>
      <JourneyEnds from={{ name: recurring.from }} to={{ name: recurring.to }} />
      {dates.map(
        ({ date, outcome }) =>
          outcome !== 'booked' && (
            <ValueRow
              key={date}
              label={format.date(date)}
              value={t(`gap_${outcome}`)}
              color="warning"
            />
          ),
      )}
      <ErrorNote error={end.error} />
      <Button
        small
        kind="secondary"
        label={t('endRecurring')}
        busy={end.isPending}
        onPress={askToEnd}
      />
    </Card>
  );
}
