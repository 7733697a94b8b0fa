import { useAction, useEndpoint, useFormat, useText, words } from '@fleet/client';
import { rosterApi, type AccountState, type RotationView, type StaffView } from '@fleet/contracts';
import { Button, Modal, Select } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import {
  QueryTable,
  RowMenu,
  SearchBox,
  Section,
  StatusPill,
  TwoLines,
  useConfirm,
  usePaging,
  useShowError,
  useUrlState,
} from '../../../kit';
import type { Tone } from '../../../theme';
import type { StudioSite } from '../SitePage';
import { LeaveDialog, PersonDialog, RotationDialog, shiftChoices } from './dialogs';
import { rosterMessages } from './messages';
import { PinEditor, PinPill } from './PinEditor';

const accountTones: Record<AccountState, Tone> = {
  linked: 'success',
  invited: 'info',
  shared: 'warning',
  declined: 'neutral',
  noContact: 'neutral',
};

export function PeopleTable({
  site,
  rotation,
  hasLeft,
}: {
  site: StudioSite;
  rotation: RotationView | null;
  hasLeft: boolean;
}): ReactNode {
  const t = useText(rosterMessages);
  const word = useText(words);
  const format = useFormat();
  const confirm = useConfirm();
  const paging = usePaging();
  const [search, setSearch] = useUrlState('search', '');
  const [shiftId, setShiftId] = useUrlState(
    'shift',
    '',
    site.shifts.map(({ id }) => id),
  );
  const [dialog, setDialog] = useState<ReactNode>(null);
  const close = (): void => setDialog(null);
  const unlink = useAction(rosterApi.unlink);
  const invite = useAction(rosterApi.invite, { onError: useShowError() });
  const people = useEndpoint(rosterApi.list, {
    params: { siteId: site.id },
    query: { ...paging.query, search, shiftId, filter: hasLeft ? 'left' : 'current' },
  });

  function menu(person: StaffView): ReactNode {
    const params = { id: person.id };
    const pinDialog = (
      <Modal
        opened
        size="xl"
        title={t('movePin')}
        onClose={close}
        closeButtonProps={{ 'aria-label': word('close') }}
      >
        <PinEditor site={site} person={person} onSaved={close} />
      </Modal>
    );
    const askToUnlink = (): void =>
      confirm({
        title: t('unlink'),
        body: t('unlinkBody', { name: person.name }),
        confirmLabel: t('unlink'),
        danger: true,
        onConfirm: () => unlink.mutateAsync({ params }),
      });
    return (
      <RowMenu
        name={person.name}
        actions={[
          {
            label: t('edit'),
            onClick: () => setDialog(<PersonDialog site={site} person={person} onClose={close} />),
          },
          { label: t('movePin'), onClick: () => setDialog(pinDialog) },
          person.account === 'declined' && {
            label: t('invite'),
            onClick: () => invite.mutate({ params }),
          },
          person.account === 'linked' && { label: t('unlink'), onClick: askToUnlink },
          {
            label: t('leave'),
            danger: true,
            onClick: () => setDialog(<LeaveDialog person={person} onClose={close} />),
          },
        ]}
      />
    );
  }
  const dates = ({ fromDate, leavesOn }: StaffView): string | null =>
    leavesOn
      ? t('leaves', { date: format.date(leavesOn) })
      : fromDate && t('starts', { date: format.date(fromDate) });
  const hasShifts = site.shifts.length > 1;
  const actions = (
    <>
      <SearchBox value={search} onChange={setSearch} />
      {hasShifts && (
        <Select
          w={160}
          clearable
          aria-label={t('shift')}
          placeholder={t('allShifts')}
          data={shiftChoices(site)}
          value={shiftId || null}
          onChange={setShiftId}
        />
      )}
      {hasShifts && (
        <Button
          variant="default"
          onClick={() =>
            setDialog(<RotationDialog site={site} rotation={rotation} onClose={close} />)
          }
        >
          {t('rotation')}
        </Button>
      )}
      <Button
        variant="default"
        onClick={() => setDialog(<PersonDialog site={site} onClose={close} />)}
      >
        {t('add')}
      </Button>
    </>
  );
  return (
    <Section flush actions={actions}>
      <QueryTable
        query={people}
        paging={paging}
        rowKey={({ id }) => id}
        empty={{ title: t('nobody'), hint: t('nobodyHint') }}
        columns={[
          {
            title: t('name'),
            width: 200,
            cell: ({ name, staffNo, phone }) => (
              <TwoLines
                main={name}
                detail={[staffNo, phone && format.contact(phone)].filter(Boolean).join(' · ')}
              />
            ),
          },
          { title: t('address'), cell: ({ address }) => <bdi>{address}</bdi> },
          { title: t('pin'), cell: ({ pinSource }) => <PinPill source={pinSource} /> },
          {
            title: t('shift'),
            width: 130,
            cell: (person) => (
              <TwoLines
                main={site.shifts.find(({ id }) => id === person.shiftId)?.name}
                detail={dates(person)}
              />
            ),
          },
          { title: t('line'), cell: ({ lineName }) => <bdi>{lineName ?? '—'}</bdi> },
          {
            title: t('app'),
            cell: ({ account }) => (
              <StatusPill tone={accountTones[account]}>{t(`account_${account}`)}</StatusPill>
            ),
          },
          { title: '', align: 'end', cell: (person) => !hasLeft && menu(person) },
        ]}
      />
      {dialog}
    </Section>
  );
}
