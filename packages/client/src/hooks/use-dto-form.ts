import { type DtoClass, type FieldFault, Refusal, checkDto, describeError } from '@fleet/contracts';
import { useEffect } from 'react';
import {
  type FieldValues,
  type Path,
  type UseFormProps,
  type UseFormReturn,
  get,
  set,
  useForm,
} from 'react-hook-form';
import { useErrorText } from '../text/use-text';
import { useLanguage } from './use-client';

export type DtoForm<Values extends FieldValues> = UseFormReturn<Values> & {
  /**
   * Makes the submit handler. `save` gets the tidied values. If it is refused, the faults show
   * beside their fields, or else in `formState.errors.root`, and what was typed stays.
   */
  submit(save: (values: Values) => Promise<unknown>): (event?: object) => Promise<void>;
};

/** A form checked by the same class that the server checks it with. */
export function useDtoForm<Values extends FieldValues>(
  dto: DtoClass<Values>,
  options: Omit<UseFormProps<Values>, 'resolver'> = {},
): DtoForm<Values> {
  const language = useLanguage();
  const errorText = useErrorText();
  const toError = (fault: FieldFault): { type: string; message: string } => ({
    type: fault.code,
    message: describeError(fault, language),
  });

  const form = useForm<Values>({
    ...options,
    resolver: (values) => {
      const checked = checkDto(dto, values);
      if (!checked.faults) return { values: checked.value, errors: {} };
      const errors = {};
      for (const fault of checked.faults) set(errors, fault.path, toError(fault));
      return { values: {}, errors };
    },
  });

  // Faults that are showing are worded again when the language is switched.
  const { getValues, getFieldState, trigger } = form;
  useEffect(() => {
    const fields = Object.keys(getValues()) as Path<Values>[];
    const faulty = fields.filter((field) => getFieldState(field).error);
    if (faulty.length > 0) void trigger(faulty);
  }, [language, getValues, getFieldState, trigger]);

  function showRefusal(error: unknown): void {
    const faults = (error instanceof Refusal && error.fields) || [];
    const shown = faults.filter(({ path }) => get(form.getValues(), path) !== undefined);
    for (const fault of shown) form.setError(fault.path as Path<Values>, toError(fault));
    if (shown.length === 0) form.setError('root', { message: errorText(error) });
  }

  const submit: DtoForm<Values>['submit'] = (save) =>
    form.handleSubmit((values) => save(values).catch(showRefusal)) as () => Promise<void>;
  return { ...form, submit };
}
