import { useAction, useEndpoint, useFormat, useText } from '@fleet/client';
import {
  companyApi,
  companyRequestsApi,
  companyRequestStates,
  type CompanyRequestView,
} from '@fleet/contracts';
import { Button, Group, SegmentedControl } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { IconUserPlus } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import {
  CodeBox,
  kitMessages,
  Page,
  QueryTable,
  Section,
  useConfirm,
  usePaging,
  useShowError,
  useUrlState,
} from '../../kit';
import { AcceptRequestDialog } from './AcceptRequestDialog';
import { messages } from './company-messages';
import { PersonCell } from './PersonCell';

function RequestButtons({ request }: { request: CompanyRequestView }): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const confirm = useConfirm();
  const answer = useAction(companyRequestsApi.answer, { onError: useShowError() });
  const remove = useAction(companyRequestsApi.remove);
  const [accepting, dialog] = useDisclosure();
  const { id, state, person } = request;
  const askToRemove = (): void =>
    confirm({
      title: t('removeAsk', { name: person.name }),
      body: t('removeRiderBody'),
      confirmLabel: kit('remove'),
      danger: true,
      onConfirm: () => remove.mutateAsync({ params: { id } }),
    });
  return (
    <Group gap="xs" justify="flex-end" wrap="nowrap">
      {state === 'pending' && (
        <Button
          size="xs"
          variant="default"
          disabled={answer.isPending}
          onClick={() => answer.mutate({ params: { id }, body: { accept: false } })}
        >
          {t('decline')}
        </Button>
      )}
      {state === 'accepted' ? (
        <Button size="xs" variant="default" onClick={askToRemove}>
          {kit('remove')}
        </Button>
      ) : (
        <Button size="xs" disabled={answer.isPending} onClick={dialog.open}>
          {t('accept')}
        </Button>
      )}
      {accepting && <AcceptRequestDialog request={request} onClose={dialog.close} />}
    </Group>
  );
}

export function JoinRequestsPage(): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const confirm = useConfirm();
  const paging = usePaging();
  const [state, setState] = useUrlState('state', 'pending', companyRequestStates);
  const company = useEndpoint(companyApi.get).data;
  const requests = useEndpoint(companyRequestsApi.list, { query: { ...paging.query, state } });
  const renew = useAction(companyApi.renewCode);
  const askToRenew = (): void =>
    confirm({
      title: t('renewAsk'),
      body: t('renewBody'),
      confirmLabel: t('renew'),
      onConfirm: () => renew.mutateAsync(),
    });

  return (
    <Page title={t('requests')} subtitle={t('requestsHint')}>
      <Section
        flush
        title={t('code')}
        hint={t('codeHint')}
        actions={
          company && (
            <CodeBox code={company.joinCode}>
              <Button variant="default" size="xs" onClick={askToRenew}>
                {t('renew')}
              </Button>
            </CodeBox>
          )
        }
      />
      <Section
        flush
        actions={
          <SegmentedControl
            value={state}
            onChange={setState}
            data={companyRequestStates.map((value) => ({ value, label: t(value) }))}
          />
        }
      >
        <QueryTable
          query={requests}
          paging={paging}
          rowKey={({ id }) => id}
          empty={{ icon: IconUserPlus, title: t('noRequests'), hint: t('noRequestsHint') }}
          columns={[
            { title: t('person'), cell: ({ person }) => <PersonCell person={person} /> },
            { title: t('note'), cell: ({ note }) => note ?? '—' },
            { title: t('asked'), cell: ({ requestedAt }) => format.dateTime(requestedAt) },
            { title: '', cell: (request) => <RequestButtons request={request} /> },
          ]}
        />
      </Section>
    </Page>
  );
}
