import { useText } from '@fleet/client';
import { type ReactElement, useState } from 'react';
import { type Choice, Choices } from './badges';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FieldFrame, type FieldFrameProps, PickerBox } from './Input';
import { messages } from './messages';

export interface TimeChooserProps extends FieldFrameProps {
  /** `HH:mm` on Cairo's clocks. */
  value: string | null | undefined;
  onChange: (clock: string) => void;
}

const twoDigits = (length: number, step: number): Choice<string>[] =>
  Array.from({ length }, (_, index) => String(index * step).padStart(2, '0')).map((value) => ({
    value,
    label: value,
  }));

const hours = twoDigits(24, 1);
const minutes = twoDigits(12, 5);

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
          <FieldFrame label={t('hour')}>
            <Choices
              label={t('hour')}
              options={hours}
              value={hour}
              onChoose={(chosen) => setDraft(`${chosen}:${minute}`)}
            />
          </FieldFrame>
          <FieldFrame label={t('minute')}>
            <Choices
              label={t('minute')}
              options={minutes}
              value={minute}
              onChoose={(chosen) => setDraft(`${hour}:${chosen}`)}
            />
          </FieldFrame>
          <Button label={t('done')} onPress={() => choose(draft)} />
        </Dialog>
      )}
    </>
  );
}
