import {
  type Control,
  Controller,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import { NumberField, type NumberFieldProps } from './NumberField';
import { TextField, type TextFieldProps } from './TextField';

type FormBinding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown while the field is invalid. Defaults to the error's own message. */
  invalidMessage?: string;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...fieldProps
}: FormBinding<Values, Output> & TextFieldProps) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={error && (invalidMessage ?? error.message)}
          {...fieldProps}
        />
      )}
    />
  );
}

/** The form value is a number, or null while the field is empty. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...fieldProps
}: FormBinding<Values, Output> & Omit<NumberFieldProps, 'value'>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <NumberField
          ref={field.ref}
          value={field.value}
          onChange={field.onChange}
          onBlur={field.onBlur}
          error={error && (invalidMessage ?? error.message)}
          {...fieldProps}
        />
      )}
    />
  );
}
