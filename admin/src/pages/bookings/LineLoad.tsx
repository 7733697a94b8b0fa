import { useEndpoint, useFormat, useText, words } from '@fleet/client';
import { seatReportsApi, type ServiceDate, type TripLoadView } from '@fleet/contracts';
import { Button } from '@mantine/core';
import { IconArmchair } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { QueryTable, Section, StatCards, TwoLines } from '../../kit';
import { LoadBars } from './LoadBars';
import { messages } from './messages';
import { WaitlistDialog } from './WaitlistDialog';

function LoadTotals({ trips }: { trips: TripLoadView[] | undefined }): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const total = (
    figure: (trip: TripLoadView) => number,
    show: (sum: number) => string = format.number,
  ): string | undefined => trips && show(trips.reduce((sum, trip) => sum + figure(trip), 0));
  return (
    <StatCards
      stats={[
        { label: t('booked'), value: total((trip) => trip.bookings) },
        { label: t('refilled'), value: total((trip) => trip.refilled), hint: t('refilledHint') },
        { label: t('waiting'), value: total((trip) => trip.waitlist.length) },
        { label: t('employerDue'), value: total((trip) => trip.employerDuePiastres, format.money) },
        {
          label: t('cashCollected'),
          value: total((trip) => trip.cashCollectedPiastres, format.money),
          hint: total(
            (trip) => trip.cashDuePiastres,
            (due) => t('cashDue', { amount: format.money(due) }),
          ),
        },
      ]}
    />
  );
}

/** A week of one line's trips. */
export function LineLoad({
  lineId,
  fromDate,
}: {
  lineId: string;
  fromDate: ServiceDate;
}): ReactNode {
  const t = useText(messages);
  const word = useText(words);
  const format = useFormat();
  const loads = useEndpoint(seatReportsApi.load, {
    params: { id: lineId },
    query: { fromDate, days: 7 },
  });
  const [openTripId, setOpenTripId] = useState<string | null>(null);
  const openTrip = loads.data?.find(({ tripId }) => tripId === openTripId);
  return (
    <>
      <LoadTotals trips={loads.data} />
      <Section flush title={t('load')} hint={t('loadHint')}>
        <QueryTable
          query={loads}
          rowKey={({ tripId }) => tripId}
          empty={{ icon: IconArmchair, title: t('noTrips') }}
          columns={[
            {
              title: t('trip'),
              cell: ({ startAt, direction }) => (
                <TwoLines main={format.dateTime(startAt)} detail={word(direction)} />
              ),
            },
            { title: t('load'), width: 280, cell: (trip) => <LoadBars trip={trip} /> },
            {
              title: t('fullest'),
              cell: ({ taken, seats, members, bookings }) => (
                <TwoLines
                  main={t('ofSeats', { taken: Math.max(...taken), seats })}
                  detail={t('mix', { members, bookings })}
                />
              ),
            },
            {
              title: t('waitlist'),
              cell: ({ tripId, waitlist }) =>
                waitlist.length === 0 ? (
                  '—'
                ) : (
                  <Button size="xs" variant="default" onClick={() => setOpenTripId(tripId)}>
                    {word('riders', { count: waitlist.length })}
                  </Button>
                ),
            },
            {
              title: t('fares'),
              align: 'end',
              cell: ({ employerDuePiastres, cashDuePiastres, cashCollectedPiastres }) => (
                <TwoLines
                  main={format.money(employerDuePiastres + cashDuePiastres + cashCollectedPiastres)}
                  detail={
                    cashDuePiastres > 0
                      ? t('cashDue', { amount: format.money(cashDuePiastres) })
                      : null
                  }
                />
              ),
            },
          ]}
        />
      </Section>
      {openTrip && <WaitlistDialog trip={openTrip} onClose={() => setOpenTripId(null)} />}
    </>
  );
}
