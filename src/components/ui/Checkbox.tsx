import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
  isDisabled?: boolean;
};

export function Checkbox({
  label,
  isChecked,
  onChange,
  error,
  isDisabled = false,
}: CheckboxProps) {
  const uncheckedTone = error ? 'danger' : 'muted';

  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={24}
          tone={isChecked ? 'accent' : uncheckedTone}
        />
        <AppText variant="small" tone="secondary" style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
  label: { flex: 1 },
});
