import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type SelectOption, toggleValue } from './selection';
import { Row } from './Stack';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: 'checkbox' | 'radio';
  isDisabled?: boolean;
};

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'checkbox',
  isDisabled = false,
}: ChipProps) {
  const tone = isDisabled && !isSelected ? 'muted' : 'primary';
  const visibleIcon = icon ?? (isSelected ? 'checkmark' : undefined);

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {visibleIcon && <Icon name={visibleIcon} size={16} tone={tone} />}
      <AppText variant="bodyStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

type ChipGroupProps<Value> = {
  options: readonly SelectOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  isDisabled?: boolean;
};

/** Wrapping chips that select any number of `options`. */
export function ChipGroup<Value extends string | number>({
  options,
  values,
  onChange,
  isDisabled,
}: ChipGroupProps<Value>) {
  return (
    <Row gap="sm" isWrapping>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={values.includes(option.value)}
          isDisabled={isDisabled}
          onPress={() => onChange(toggleValue(values, option.value))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1, fontSize: 14 },
});
