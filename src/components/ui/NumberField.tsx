import { TextField, type TextFieldProps } from './TextField';
import { type NumberInputOptions, useNumberInput } from './useNumberInput';

export type NumberFieldProps = NumberInputOptions &
  Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'>;

export function NumberField({
  value,
  onChange,
  onCommit,
  isInteger,
  onBlur,
  ...fieldProps
}: NumberFieldProps) {
  const { inputProps } = useNumberInput({
    value,
    onChange,
    onCommit,
    isInteger,
  });

  return (
    <TextField
      {...inputProps}
      {...fieldProps}
      onBlur={() => {
        inputProps.onBlur();
        onBlur?.();
      }}
    />
  );
}
