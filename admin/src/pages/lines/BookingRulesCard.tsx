import { useFormat, useText } from '@fleet/client';
import type { LineDetail } from '@fleet/contracts';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Facts, Section } from '../../kit';
import { bookingMessages } from './booking-messages';

export function BookingRulesCard({ line }: { line: LineDetail }): ReactNode {
  const t = useText(bookingMessages);
  const format = useFormat();
  const { audience, payer, baseFarePiastres, farePerKmPiastres } = line.booking;
  const fare = [
    { label: t('payer'), value: t(payer) },
    { label: t('baseFare'), value: format.money(baseFarePiastres) },
    ...(farePerKmPiastres ? [{ label: t('perKm'), value: format.money(farePerKmPiastres) }] : []),
  ];
  return (
    <Section
      title={t('booking')}
      actions={
        <Button component={Link} to={`/bookings?line=${line.id}`} size="xs" variant="default">
          {t('open')}
        </Button>
      }
    >
      <Facts
        facts={[
          { label: t('audience'), value: t(audience) },
          ...(audience === 'closed' ? [] : fare),
        ]}
      />
    </Section>
  );
}
