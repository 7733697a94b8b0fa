import { useText } from '@fleet/client';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, surface } from '../theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FieldFrame, type FieldFrameProps, PickerBox } from './Input';
import { Row, Tappable } from './layout';
import { messages } from './messages';
import { Text } from './Text';

export interface TimeChooserProps extends FieldFrameProps {
  /** `HH:mm` on Cairo's clocks. */
  value: string | null | undefined;
  onChange: (clock: string) => void;
}

const twoDigits = (length: number, step: number): string[] =>
  Array.from({ length }, (_, index) => String(index * step).padStart(2, '0'));

const hours = twoDigits(24, 1);
const minutes = twoDigits(12, 5);

interface NumberGridProps {
  label: string;
  numbers: string[];
  value: string;
  onChoose: (value: string) => void;
}

/** Six to a row, so that each row of hours is a quarter of the day. */
function NumberGrid({ label, numbers, value, onChoose }: NumberGridProps): ReactElement {
  return (
    <FieldFrame label={label}>
      <Row wrap gap={0} role="radiogroup" aria-label={label} style={styles.grid}>
        {numbers.map((number) => (
          <Tappable
            key={number}
            role="radio"
            aria-checked={number === value}
            onPress={() => onChoose(number)}
            style={[styles.cell, number === value && styles.chosen]}
          >
            <Text center variant="strong" maxFontSizeMultiplier={1.5}>
              {number}
            </Text>
          </Tappable>
        ))}
      </Row>
    </FieldFrame>
  );
}

export function TimeChooser(props: TimeChooserProps): ReactElement {
  const t = useText(messages);
  const [draft, setDraft] = useState<string>();
  const [hour, minute] = draft?.split(':') ?? [];
  const choose = (clock: string): void => {
    setDraft(undefined);
    props.onChange(clock);
  };
  return (
    <>
      <PickerBox
        {...props}
        icon="time-outline"
        text={props.value || undefined}
        onPress={() => setDraft(props.value || '08:00')}
      />
      {draft && (
        <Dialog title={`${props.label} · ${draft}`} onClose={() => setDraft(undefined)}>
          <NumberGrid
            label={t('hour')}
            numbers={hours}
            value={hour}
            onChoose={(chosen) => setDraft(`${chosen}:${minute}`)}
          />
          <NumberGrid
            label={t('minute')}
            numbers={minutes}
            value={minute}
            onChoose={(chosen) => setDraft(`${hour}:${chosen}`)}
          />
          <Button label={t('done')} onPress={() => choose(draft)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { ...surface, borderRadius: radii.list, padding: 4 },
  cell: {
    width: '16.66%',
    height: sizes.touch,
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  chosen: { backgroundColor: colors.chosen, borderColor: colors.lines, borderWidth: 1 },
});
