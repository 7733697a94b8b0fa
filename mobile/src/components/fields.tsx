import type { ReactElement } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
  useFormState,
} from 'react-hook-form';
import { type Choice, Choices } from './Choices';
import { Callout } from './Card';
import { DateChooser } from './DateChooser';
import { FieldFrame, type FieldFrameProps, Input, type InputProps } from './Input';
import { PlaceChooser } from './place/PlaceChooser';
import { SwitchRow } from './SwitchRow';
import { TimeChooser } from './TimeChooser';

interface Bound<Form extends FieldValues> {
  control: Control<Form>;
  name: Path<Form>;
}

/** Holds what was typed as text; the DTO's rule turns it into a number where it asks for one. */
export function TextField<Form extends FieldValues>({
  control,
  name,
  hint,
  ...input
}: Bound<Form> & InputProps & { hint?: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={input.label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...input}
        ref={field.ref}
        invalid={fieldState.invalid}
        value={String(field.value ?? '')}
        onChangeText={(text) => {
          field.onChange(text);
          input.onChangeText?.(text);
        }}
        onBlur={field.onBlur}
      />
    </FieldFrame>
  );
}

const codeLength = 6;

/** A six-character code, which is sent as soon as its last character is typed or pasted. */
export function CodeField<Form extends FieldValues>({
  onComplete,
  ...props
}: Bound<Form> & InputProps & { onComplete: () => unknown }): ReactElement {
  const { isSubmitting } = useFormState({ control: props.control });
  const send = (): void => void (isSubmitting || onComplete());
  return (
    <TextField
      code
      autoFocus
      {...props}
      onChangeText={(text) => text.replace(/[\s-]/g, '').length === codeLength && send()}
      onSubmitEditing={send}
    />
  );
}

/** One of several chips, or any number of them when the field holds a list. */
export function ChoiceField<Form extends FieldValues, Value extends string | number | boolean>({
  control,
  name,
  options,
  ...frame
}: Bound<Form> & FieldFrameProps & { options: readonly Choice<Value>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const held: Value | Value[] = field.value;
  const choose = (value: Value): void => {
    if (!Array.isArray(held)) return field.onChange(value);
    field.onChange(held.includes(value) ? held.filter((v) => v !== value) : [...held, value]);
  };
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <Choices label={frame.label} options={options} value={held} onChoose={choose} />
    </FieldFrame>
  );
}

/** Ties a chooser that takes `value` and `onChange` to a form's field. */
function asField<Props extends { value: unknown; onChange: unknown }>(
  Chooser: (props: Props) => ReactElement,
): <Form extends FieldValues>(
  props: Bound<Form> & Omit<Props, 'value' | 'onChange'>,
) => ReactElement {
  return function Field({ control, name, ...props }) {
    const { field, fieldState } = useController({ control, name });
    const bound = {
      value: field.value,
      onChange: field.onChange,
      error: fieldState.error?.message,
    };
    return <Chooser {...(props as unknown as Props)} {...bound} />;
  };
}

export const DateField = asField(DateChooser);
export const TimeField = asField(TimeChooser);
export const PlaceField = asField(PlaceChooser);
export const SwitchField = asField(SwitchRow);

/** Why a `useDtoForm` save was refused, when no one field is at fault. */
export function FormError<Form extends FieldValues>({
  control,
}: {
  control: Control<Form>;
}): ReactElement | null {
  const text = useFormState({ control }).errors.root?.message;
  return text ? <Callout color="danger" text={text} /> : null;
}
