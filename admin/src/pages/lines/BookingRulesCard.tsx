import { useAction, useDtoForm, useFormat, useText } from '@fleet/client';
import {
  bookingAudiences,
  BookingRulesDto,
  farePayers,
  linesApi,
  type LineDetail,
} from '@fleet/contracts';
import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import {
  Facts,
  FormDialog,
  kitMessages,
  MoneyField,
  NumberField,
  Section,
  SelectField,
} from '../../kit';
import { bookingMessages } from './messages';

function BookingRulesDialog({
  line,
  onClose,
}: {
  line: LineDetail;
  onClose: () => void;
}): ReactNode {
  const t = useText(bookingMessages);
  const save = useAction(linesApi.setBookingRules);
  const form = useDtoForm(BookingRulesDto, { defaultValues: line.booking });
  return (
    <FormDialog
      size="lg"
      title={t('booking')}
      form={form}
      onSave={(body) => save.mutateAsync({ params: { id: line.id }, body })}
      onClose={onClose}
    >
      <Group grow align="flex-start">
        <SelectField
          name="audience"
          label={t('audience')}
          data={bookingAudiences.map((value) => ({ value, label: t(value) }))}
        />
        <SelectField
          name="payer"
          label={t('payer')}
          data={farePayers.map((value) => ({ value, label: t(value) }))}
        />
      </Group>
      <Group grow align="flex-start">
        <MoneyField name="baseFarePiastres" label={t('baseFare')} />
        <MoneyField name="farePerKmPiastres" label={t('perKm')} />
      </Group>
      <NumberField name="freeCancelMin" label={t('freeCancelMin')} />
      <Group grow align="flex-start">
        {(['strikeLimit', 'strikeWindowDays', 'restrictionDays'] as const).map((name) => (
          <NumberField key={name} name={name} label={t(name)} />
        ))}
      </Group>
    </FormDialog>
  );
}

export function BookingRulesCard({
  line,
  editable,
}: {
  line: LineDetail;
  editable: boolean;
}): ReactNode {
  const t = useText(bookingMessages);
  const kit = useText(kitMessages);
  const format = useFormat();
  const [editing, dialog] = useDisclosure();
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
      {editing && <BookingRulesDialog line={line} onClose={dialog.close} />}
    </Section>
  );
}
