import { useAction, useDtoForm, useText } from '@fleet/client';
import {
  bookingAudiences,
  BookingRulesDto,
  farePayers,
  linesApi,
  type LineDetail,
} from '@fleet/contracts';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { FormDialog, MoneyField, NumberField, SelectField } from '../../kit';
import { bookingMessages } from '../lines/booking-messages';
import { messages } from './messages';

export function BookingSettings({
  line,
  onClose,
}: {
  line: LineDetail;
  onClose: () => void;
}): ReactNode {
  const t = useText(messages);
  const rule = useText(bookingMessages);
  const save = useAction(linesApi.setBookingRules);
  const form = useDtoForm(BookingRulesDto, { defaultValues: line.booking });
  // A line with no company has neither colleagues to admit nor an employer to bill.
  const hasCompany = line.companyName !== null;
  const audiences = bookingAudiences.filter((value) => hasCompany || value !== 'company');
  const payers = farePayers.filter((value) => hasCompany || value !== 'employer');
  return (
    <FormDialog
      size="lg"
      title={t('settings')}
      hint={t(line.kind === 'school' ? 'schoolHint' : 'settingsHint')}
      form={form}
      onSave={(body) => save.mutateAsync({ params: { id: line.id }, body })}
      onClose={onClose}
    >
      <Group grow align="flex-start">
        <SelectField
          name="audience"
          label={rule('audience')}
          data={audiences.map((value) => ({ value, label: rule(value) }))}
        />
        <SelectField
          name="payer"
          label={rule('payer')}
          data={payers.map((value) => ({ value, label: rule(value) }))}
        />
      </Group>
      <Group grow align="flex-start">
        <MoneyField name="baseFarePiastres" label={rule('baseFare')} />
        <MoneyField name="farePerKmPiastres" label={rule('perKm')} />
      </Group>
      <Text size="sm" c="dimmed">
        {t('strikesHint')}
      </Text>
      <Group grow align="flex-start">
        <NumberField name="freeCancelMin" label={t('freeCancelMin')} />
        <NumberField name="strikeLimit" label={t('strikeLimit')} />
      </Group>
      <Group grow align="flex-start">
        <NumberField name="strikeWindowDays" label={t('strikeWindowDays')} />
        <NumberField name="restrictionDays" label={t('restrictionDays')} />
      </Group>
    </FormDialog>
  );
}
