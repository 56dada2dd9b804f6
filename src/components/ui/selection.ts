export type SelectOption<Value> = { value: Value; label: string };

/** The props of a control that selects one of `options`. */
export type SingleSelectProps<Value> = {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
};

/** Returns `values` without `value` if it is present, and with it otherwise. */
export function toggleValue<Value>(
  values: readonly Value[],
  value: Value
): Value[] {
  return values.includes(value)
    ? values.filter((candidate) => candidate !== value)
    : [...values, value];
}
