import { useFormat, useText } from '@fleet/client';
import type { LineDetail } from '@fleet/contracts';
import { Anchor, Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Facts, kitMessages, Section } from '../../kit';
import { BookingSettings } from '../bookings/BookingSettings';
import { bookingMessages } from './booking-messages';

export function BookingRulesCard({
  line,
  editable,
}: {
  line: LineDetail;
  editable: boolean;
}): ReactNode {
  const t = useText(bookingMessages);
  const kit = useText(kitMessages);
  const [editing, dialog] = useDisclosure();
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
        editable && (
          <Button size="xs" variant="default" onClick={dialog.open}>
            {kit('edit')}
          </Button>
        )
      }
    >
      <Facts
        facts={[
          { label: t('audience'), value: t(audience) },
          ...(audience === 'closed' ? [] : fare),
        ]}
      />
      {line.status === 'active' && (
        <Anchor component={Link} to={`/bookings?line=${line.id}`} size="sm" display="block" mt="sm">
          {t('open')}
        </Anchor>
      )}
      {editing && <BookingSettings line={line} onClose={dialog.close} />}
    </Section>
  );
}
