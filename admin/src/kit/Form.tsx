import type { DtoForm } from '@fleet/client';
import { Alert, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';

export interface FormProps<Values extends FieldValues> {
  form: DtoForm<Values>;
  onSave: (values: Values) => Promise<unknown>;
  /** Under the fields, and under a refusal that belongs to no field. */
  buttons: (isSubmitting: boolean) => ReactNode;
  children?: ReactNode;
}

export function Form<Values extends FieldValues>({
  form,
  onSave,
  buttons,
  children,
}: FormProps<Values>): ReactNode {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={form.submit(onSave)}>
        <Stack>
          {children}
          {errors.root && <Alert color="red">{errors.root.message}</Alert>}
          {buttons(isSubmitting)}
        </Stack>
      </form>
    </FormProvider>
  );
}
