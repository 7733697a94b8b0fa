import { useAction, useDtoForm, useEndpoint, useFormat, useText, words } from '@fleet/client';
import { RequestRateDto, requestsApi, type RequestRate } from '@fleet/contracts';
import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import {
  FormDialog,
  kitMessages,
  MoneyField,
  NumberField,
  Page,
  QueryTable,
  Section,
  StatusPill,
} from '../../kit';
import { messages } from './request-messages';

function RateDialog({ rate, onClose }: { rate: RequestRate; onClose: () => void }): ReactNode {
  const t = useText(messages);
  const word = useText(words);
  const save = useAction(requestsApi.setRate);
  const { category, seats, basePiastres, kmPiastres, cancelFeePiastres } = rate;
  const form = useDtoForm(RequestRateDto, {
    defaultValues: { category, seats, basePiastres, kmPiastres, cancelFeePiastres },
  });
  return (
    <FormDialog
      title={word(category)}
      form={form}
      onSave={(body) => save.mutateAsync({ body })}
      onClose={onClose}
    >
      <NumberField name="seats" label={t('seats')} />
      <MoneyField name="basePiastres" label={t('base')} />
      <MoneyField name="kmPiastres" label={t('perKm')} />
      <MoneyField name="cancelFeePiastres" label={t('fee')} />
    </FormDialog>
  );
}

export function RatesPage(): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const word = useText(words);
  const format = useFormat();
  const rates = useEndpoint(requestsApi.rates);
  const [edited, setEdited] = useState<RequestRate | null>(null);
  return (
    <Page title={t('rates')} subtitle={t('ratesHint')}>
      <Section flush>
        <QueryTable
          query={rates}
          empty={{ title: t('rates') }}
          rowKey={({ category }) => category}
          columns={[
            { title: t('category'), cell: ({ category }) => word(category) },
            { title: t('seats'), cell: ({ seats }) => seats },
            { title: t('base'), cell: (rate) => format.money(rate.basePiastres) },
            { title: t('perKm'), cell: (rate) => format.money(rate.kmPiastres) },
            { title: t('fee'), cell: (rate) => format.money(rate.cancelFeePiastres) },
            {
              title: kit('status'),
              cell: ({ example }) => (
                <StatusPill tone={example ? 'warning' : 'success'}>
                  {t(example ? 'example' : 'own')}
                </StatusPill>
              ),
            },
            {
              title: '',
              align: 'end',
              cell: (rate) => (
                <Button size="xs" variant="default" onClick={() => setEdited(rate)}>
                  {kit('edit')}
                </Button>
              ),
            },
          ]}
        />
      </Section>
      {edited && <RateDialog rate={edited} onClose={() => setEdited(null)} />}
    </Page>
  );
}
