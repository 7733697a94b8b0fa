import { useAction, useEndpoint, useFormat, useText } from '@fleet/client';
import { membersApi, type MemberListing } from '@fleet/contracts';
import { Button, Group } from '@mantine/core';
import { IconUsers } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import {
  kitMessages,
  QueryTable,
  RowMenu,
  Section,
  StatusPill,
  TwoLines,
  useConfirm,
  usePaging,
  useShowError,
} from '../../kit';
import { messages } from './messages';

function MemberButtons({
  lineId,
  member: { id, name, state },
}: {
  lineId: string;
  member: MemberListing;
}): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const confirm = useConfirm();
  const decide = useAction(membersApi.decide, { onError: useShowError() });
  const remove = useAction(membersApi.remove);
  const params = { id: lineId, memberId: id };
  const askToRemove = (): void =>
    confirm({
      title: t('removeAsk', { name }),
      body: t('removeMemberBody'),
      confirmLabel: kit('remove'),
      danger: true,
      onConfirm: () => remove.mutateAsync({ params }),
    });
  if (state !== 'pending')
    return (
      <RowMenu
        name={name}
        actions={[{ label: kit('remove'), danger: true, onClick: askToRemove }]}
      />
    );
  return (
    <Group gap="xs" justify="flex-end" wrap="nowrap">
      <Button
        size="xs"
        variant="default"
        disabled={decide.isPending}
        onClick={() => decide.mutate({ params, body: { approve: false } })}
      >
        {t('decline')}
      </Button>
      <Button
        size="xs"
        disabled={decide.isPending}
        onClick={() => decide.mutate({ params, body: { approve: true } })}
      >
        {t('approve')}
      </Button>
    </Group>
  );
}

export function Members({ lineId, editable }: { lineId: string; editable: boolean }): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const format = useFormat();
  const paging = usePaging();
  const members = useEndpoint(membersApi.list, { params: { id: lineId }, query: paging.query });
  const describe = ({ source, isChild, hasAccount }: MemberListing): string =>
    [t(source === 'roster' ? 'roster' : 'byCode'), isChild && t('child'), !hasAccount && t('noApp')]
      .filter(Boolean)
      .join(' · ');
  return (
    <Section flush title={t('members')}>
      <QueryTable
        query={members}
        paging={paging}
        rowKey={({ id }) => id}
        empty={{ icon: IconUsers, title: t('noMembers'), hint: t('noMembersHint') }}
        columns={[
          {
            title: kit('name'),
            cell: (member) => <TwoLines main={member.name} detail={describe(member)} />,
          },
          { title: t('stop'), cell: ({ stop }) => format.name(stop) },
          {
            title: t('walk'),
            cell: ({ walkM, approximate }) =>
              walkM === null ? (
                '—'
              ) : (
                <TwoLines main={format.distance(walkM)} detail={approximate && t('approximate')} />
              ),
          },
          {
            title: kit('status'),
            cell: ({ state }) =>
              state === 'active' ? (
                <StatusPill tone="success">{t('member')}</StatusPill>
              ) : (
                <StatusPill tone="warning">{t(state)}</StatusPill>
              ),
          },
          {
            title: '',
            align: 'end',
            cell: (member) => editable && <MemberButtons lineId={lineId} member={member} />,
          },
        ]}
      />
    </Section>
  );
}
