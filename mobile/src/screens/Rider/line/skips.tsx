import { useAction, useFormat, useText, words } from '@fleet/client';
import {
  type Direction,
  type Membership,
  type SkipView,
  directions,
  membersApi,
} from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import {
  Button,
  Card,
  Choices,
  DateChooser,
  Dialog,
  ErrorNote,
  ListRow,
  ask,
  showToast,
} from '../../../components';
import { messages } from './messages';
import { serverToday } from '../../../api/server-clock';

interface SkipDialogProps {
  place: Membership;
  /** The day of their next trip, which is the one that people most often mean. */
  firstDate?: string;
  onClose: () => void;
}

export function SkipDialog({ place, firstDate, onClose }: SkipDialogProps): ReactElement {
  const t = useText(messages);
  const word = useText(words);
  const today = serverToday();
  const [fromDate, setFromDate] = useState(firstDate ?? today);
  const [lastDate, setLastDate] = useState<string>();
  const [way, setWay] = useState<Direction | 'both'>('both');
  const toDate = lastDate && lastDate > fromDate ? lastDate : fromDate;
  const skip = useAction(membersApi.skip, {
    onSuccess() {
      showToast(t('skipped'));
      onClose();
    },
  });
  const body = { fromDate, toDate, direction: way === 'both' ? undefined : way };
  return (
    <Dialog title={t('notRiding')} body={t('notRidingBody')} onClose={onClose}>
      <DateChooser inline label={t('from')} min={today} value={fromDate} onChange={setFromDate} />
      <DateChooser inline label={t('to')} min={fromDate} value={toDate} onChange={setLastDate} />
      {place.line.ways.toHome.stops.length > 0 && (
        <Choices<Direction | 'both'>
          label={t('direction')}
          options={[
            { value: 'both', label: t('bothWays') },
            ...directions.map((value) => ({ value, label: word(value) })),
          ]}
          value={way}
          onChoose={setWay}
        />
      )}
      <ErrorNote error={skip.error} />
      <Button
        label={t('freeSeat')}
        busy={skip.isPending}
        onPress={() => skip.mutate({ params: { id: place.id }, body })}
      />
    </Dialog>
  );
}

export function SkipsCard({ place }: { place: Membership }): ReactElement | null {
  const t = useText(messages);
  const word = useText(words);
  const format = useFormat();
  const unskip = useAction(membersApi.unskip, {
    onSuccess({ fullDates }) {
      if (fullDates.length === 0) return showToast(t('seatBack'));
      const dates = fullDates.map(format.day).join(' · ');
      void ask({ title: t('seatTaken'), body: t('seatTakenBody', { dates }) });
    },
  });
  const daysOf = ({ fromDate, toDate }: SkipView): string =>
    fromDate === toDate
      ? format.day(fromDate)
      : t('changedBetween', { from: format.day(fromDate), to: format.day(toDate) });

  if (place.skips.length === 0) return null;
  return (
    <Card title={t('notRiding')}>
      {place.skips.map((skip) => (
        <ListRow
          key={skip.id}
          bare
          title={daysOf(skip)}
          detail={skip.direction ? word(skip.direction) : t('bothWays')}
          end={
            <Button
              small
              kind="secondary"
              label={t('rideAfterAll')}
              name={`${t('rideAfterAll')}: ${daysOf(skip)}`}
              busy={unskip.isPending && unskip.variables.params.skipId === skip.id}
              onPress={() => unskip.mutate({ params: { id: place.id, skipId: skip.id } })}
            />
          }
        />
      ))}
      <ErrorNote error={unskip.error} />
    </Card>
  );
}
