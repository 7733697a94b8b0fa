import { useText } from '@fleet/client';
import {
  addServiceDays,
  cairoClock,
  cairoDate,
  cairoInstant,
  clockToMinute,
  requestLead,
} from '@fleet/contracts';
import type { ReactElement } from 'react';
import { serverNowMs, serverToday } from '../../api/server-clock';
import { Choices, DateChooser, FieldFrame, TimeChooser } from '../../components';
import { messages } from './messages';

interface WhenChooserProps {
  /** Null for now. */
  value: string | null | undefined;
  onChange: (when: string | null) => void;
  error?: string;
}

const halfHourMs = 1_800_000;

/** The first half hour that leaves time to finish the form. */
const suggestTime = (): string =>
  new Date((Math.ceil(serverNowMs() / halfHourMs) + 1) * halfHourMs).toISOString();

export function WhenChooser({ value, onChange, error }: WhenChooserProps): ReactElement {
  const t = useText(messages);
  const today = serverToday();
  const choose = (date: string, clock: string): void =>
    onChange(cairoInstant(date, clockToMinute(clock)).toISOString());
  return (
    <>
      <FieldFrame label={t('when')}>
        <Choices
          label={t('when')}
          options={[
            { value: false, label: t('now') },
            { value: true, label: t('later') },
          ]}
          value={!!value}
          onChoose={(later) => onChange(later ? (value ?? suggestTime()) : null)}
        />
      </FieldFrame>
      {value ? (
        <>
          <DateChooser
            label={t('date')}
            min={today}
            max={addServiceDays(today, requestLead.maxDays)}
            value={cairoDate(value)}
            onChange={(date) => choose(date, cairoClock(value))}
          />
          <TimeChooser
            label={t('time')}
            error={error}
            value={cairoClock(value)}
            onChange={(clock) => choose(cairoDate(value), clock)}
          />
        </>
      ) : null}
    </>
  );
}
