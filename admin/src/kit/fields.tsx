import { useFormat } from '@fleet/client';
import { isServiceDate, latinDigits } from '@fleet/contracts';
import {
  Chip,
  Group,
  Input,
  rem,
  Select,
  Switch,
  TextInput,
  type SelectProps,
  type SwitchProps,
  type TextInputProps,
} from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { DateBox, type DateBoxProps } from './dates/DateBox';

/** Fields take their form from the `FormDialog`, or other `FormProvider`, around them. */
type FieldProps<Props> = Omit<Props, 'name' | 'value' | 'onChange'> & { name: string };

export function TextField({ name, ...props }: FieldProps<TextInputProps>): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <TextInput
      autoComplete="off"
      {...field}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Plain text inputs, since the browser's number and time inputs refuse Arabic-Indic digits. */
export const NumberField = (props: FieldProps<TextInputProps>): ReactNode => (
  <TextField dir="ltr" inputMode="decimal" {...props} />
);

export const TimeField = (props: FieldProps<TextInputProps>): ReactNode => (
  <TextField dir="ltr" placeholder="07:30" {...props} />
);

/** `pushes` names the period's last day, which moves along when this one passes it. */
export function DateField({
  name,
  pushes,
  ...props
}: FieldProps<DateBoxProps> & { pushes?: string }): ReactNode {
  const { field, fieldState } = useController({ name });
  const form = useFormContext();
  const change = (value: string): void => {
    field.onChange(value);
    const last = pushes && form.getValues(pushes);
    if (last && isServiceDate(value) && last < value) form.setValue(pushes, value);
  };
  return (
    <DateBox
      {...field}
      onChange={change}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Typed in pounds, held in piastres. What is no amount is passed on as NaN, for the rule to refuse. */
export function MoneyField({ name, ...props }: FieldProps<TextInputProps>): ReactNode {
  const { field, fieldState } = useController({ name });
  const [typed, setTyped] = useState(
    typeof field.value === 'number' ? (field.value / 100).toFixed(field.value % 100 ? 2 : 0) : '',
  );
  const unit = useFormat().money(0).replace('0', '').trim();
  const change = (text: string): void => {
    setTyped(text);
    field.onChange(text.trim() ? Math.round(Number(latinDigits(text)) * 100) : null);
  };
  return (
    <TextInput
      {...field}
      inputMode="decimal"
      autoComplete="off"
      rightSection={<small>{unit}</small>}
      rightSectionWidth={48}
      value={typed}
      onChange={(event) => change(event.currentTarget.value)}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function SelectField({ name, ...props }: FieldProps<SelectProps>): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <Select
      allowDeselect={false}
      {...field}
      value={field.value ?? null}
      onChange={(value) => field.onChange(value)}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function SwitchField({ name, ...props }: FieldProps<SwitchProps>): ReactNode {
  const { value, ...field } = useController({ name }).field;
  return <Switch {...field} checked={Boolean(value)} {...props} />;
}

/** The Egyptian week starts on Saturday. */
export const weekOrder = [6, 0, 1, 2, 3, 4, 5];

const dayChip = {
  width: '100%',
  height: rem(34),
  paddingInline: 0,
  justifyContent: 'center',
  fontSize: rem(12),
};

export function DaysField({ name, label }: { name: string; label: string }): ReactNode {
  const { field, fieldState } = useController({ name });
  const format = useFormat();
  return (
    <Input.Wrapper
      label={label}
      labelElement="div"
      role="group"
      aria-label={label}
      error={fieldState.error?.message}
    >
      <Chip.Group
        multiple
        value={(field.value ?? []).map(String)}
        onChange={(days) => field.onChange(days.map(Number).sort())}
      >
        <Group gap={4} mb={4} wrap="nowrap">
          {weekOrder.map((day) => (
            <Chip
              key={day}
              value={String(day)}
              size="sm"
              icon={null}
              flex={1}
              radius="sm"
              styles={{ label: dayChip }}
            >
              {format.weekday(day)}
            </Chip>
          ))}
        </Group>
      </Chip.Group>
    </Input.Wrapper>
  );
}
