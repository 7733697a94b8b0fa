import { useLanguage, useText } from '@fleet/client';
import { cairoDate, type ServiceDate } from '@fleet/contracts';
import { DatePicker } from '@mantine/dates';
import '@mantine/dates/styles.css';
import 'dayjs/locale/ar';
import type { ReactNode } from 'react';
import { kitMessages } from '../messages';

interface Props {
  value: ServiceDate | null;
  min?: ServiceDate;
  onPick: (date: ServiceDate) => void;
}

export function DayPicker({ value, min, onPick }: Props): ReactNode {
  const t = useText(kitMessages);
  const today = cairoDate(new Date());
  return (
    <DatePicker
      locale={useLanguage()}
      firstDayOfWeek={6}
      hideOutsideDates
      weekendDays={[]}
      maxLevel="month"
      defaultDate={value ?? today}
      minDate={min}
      value={value}
      onChange={(date) => date && onPick(date)}
      getDayProps={(date) => ({
        autoFocus: date === (value ?? today),
        // Escape closes the calendar, and not the dialog around it.
        'data-mantine-stop-propagation': true,
        'aria-current': date === today ? 'date' : undefined,
      })}
      ariaLabels={{ previousMonth: t('previousMonth'), nextMonth: t('nextMonth') }}
    />
  );
}
