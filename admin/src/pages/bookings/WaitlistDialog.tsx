import { useFormat, useText } from '@fleet/client';
import type { TripLoadView } from '@fleet/contracts';
import { Modal } from '@mantine/core';
import type { ReactNode } from 'react';
import { DataTable, TwoLines } from '../../kit';
import { messages } from './messages';

export function WaitlistDialog({
  trip: { waitlist, stops, startAt },
  onClose,
}: {
  trip: TripLoadView;
  onClose: () => void;
}): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  return (
    <Modal
      opened
      size="lg"
      title={`${t('waitlist')} · ${format.dateTime(startAt)}`}
      onClose={onClose}
    >
      <DataTable
        rows={waitlist}
        rowKey={({ id }) => id}
        empty={{ title: t('nobodyWaits') }}
        columns={[
          { title: '#', width: 48, cell: (entry) => waitlist.indexOf(entry) + 1 },
          {
            title: t('name'),
            cell: ({ name, isMember }) => (
              <TwoLines main={name} detail={isMember ? t('member') : null} />
            ),
          },
          {
            title: t('journey'),
            cell: ({ fromOrder, toOrder }) =>
              t('stretch', {
                from: format.name(stops[fromOrder]),
                to: format.name(stops[toOrder]),
              }),
          },
        ]}
      />
    </Modal>
  );
}
