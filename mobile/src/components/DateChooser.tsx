import { useFormat, useText } from '@fleet/client';
import { type ServiceDate, addServiceDays, serviceDates, weekdayOf } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../theme';
import { Chip } from './Choices';
import { IconButton } from './Button';
import { Dialog } from './Dialog';
import { type FieldFrameProps, PickerBox } from './Input';
import { Column, Row, Tappable } from './layout';
import { messages } from './messages';
import { Text } from './Text';
import { serverToday } from '../api/server-clock';

export interface DateChooserProps extends FieldFrameProps {
  value: ServiceDate | null | undefined;
  onChange: (date: ServiceDate) => void;
  min?: ServiceDate;
  max?: ServiceDate;
  /** Opens its calendar below itself, where it is in a dialog already. */
  inline?: boolean;
}

/** Egypt's week starts on Saturday. */
const week = [6, 0, 1, 2, 3, 4, 5];

const firstOfMonth = (date: ServiceDate): ServiceDate => `${date.slice(0, 8)}01`;

function MonthGrid({ value, onChange, min, max }: DateChooserProps): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const today = serverToday();
  const [first, setFirst] = useState(firstOfMonth(value ?? min ?? today));
  const next = firstOfMonth(addServiceDays(first, 31));
  const isOutside = (date: ServiceDate): boolean => !!((min && date < min) || (max && date > max));
  const lastOfPrevious = addServiceDays(first, -1);
  return (
    <Column gap={8}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('previousMonth')}
          disabled={!!min && lastOfPrevious < min}
          onPress={() => setFirst(firstOfMonth(lastOfPrevious))}
        />
        <Text grow center variant="section">
          {format.month(first)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('nextMonth')}
          disabled={!!max && next > max}
          onPress={() => setFirst(next)}
        />
      </Row>
      <Row wrap gap={0} style={styles.grid}>
        {week.map((day) => (
          <Text
            key={day}
            center
            variant="chip"
            color="hint"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.column}
          >
            {/* Arabic calendars drop the article to fit. */}
            {format.weekday(day).replace(/^ال/, '')}
          </Text>
        ))}
        {week.slice(0, week.indexOf(weekdayOf(first))).map((day) => (
          <View key={day} style={styles.column} />
        ))}
        {serviceDates(first, addServiceDays(next, -1)).map((date) => (
          <Tappable
            key={date}
            aria-label={format.date(date)}
            disabled={isOutside(date)}
            onPress={() => onChange(date)}
            style={[
              styles.column,
              styles.day,
              date === value && styles.chosen,
              isOutside(date) && styles.outside,
            ]}
          >
            <Text
              center
              variant="strong"
              maxFontSizeMultiplier={1.5}
              color={date === today ? 'lines' : 'text'}
            >
              {Number(date.slice(8))}
            </Text>
          </Tappable>
        ))}
      </Row>
    </Column>
  );
}

/** A date on Cairo's calendar, whatever the zone of the phone. */
export function DateChooser(props: DateChooserProps): ReactElement {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const choose = (date: ServiceDate): void => {
    setOpen(false);
    props.onChange(date);
  };
  return (
    <>
      <PickerBox
        {...props}
        icon="calendar-outline"
        text={props.value ? format.date(props.value) : undefined}
        onPress={() => setOpen(!open)}
      />
      {open && props.inline && <MonthGrid {...props} onChange={choose} />}
      {open && !props.inline && (
        <Dialog title={props.label} onClose={() => setOpen(false)}>
          <MonthGrid {...props} onChange={choose} />
        </Dialog>
      )}
    </>
  );
}

/** The days from `min` to `max` in a row, one tap each. */
export function DayStrip(
  props: DateChooserProps & { min: ServiceDate; max: ServiceDate },
): ReactElement {
  const format = useFormat();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Row gap={8} role="radiogroup" aria-label={props.label}>
        {serviceDates(props.min, props.max).map((date) => (
          <Chip
            key={date}
            role="radio"
            label={format.day(date)}
            chosen={date === props.value}
            onPress={() => props.onChange(date)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Seven days at 44 points need the dialog's padding too, on a narrow phone.
  grid: { marginHorizontal: -10 },
  column: { width: '14.28%' },
  day: { height: sizes.touch, justifyContent: 'center', borderRadius: radii.small },
  chosen: { backgroundColor: colors.chosen, borderColor: colors.lines, borderWidth: 1 },
  outside: { opacity: 0.3 },
});
