import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps, fieldStyles } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type SelectFieldProps = FieldFrameProps & {
  /** The formatted value. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
};

/** A field that opens a picker or a sheet instead of the keyboard. */
export function SelectField({
  value,
  placeholder = '',
  icon,
  isDisabled = false,
  onPress,
  ...frameProps
}: SelectFieldProps) {
  const text = value ?? placeholder;

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${text}`}
        disabled={isDisabled}
        onPress={onPress}
        style={[
          fieldStyles.box,
          Boolean(frameProps.error) && fieldStyles.invalid,
          isDisabled && fieldStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} tone="muted" />}
        <AppText
          tone={value ? 'primary' : 'muted'}
          numberOfLines={frameProps.isFlexible ? 1 : undefined}
          adjustsFontSizeToFit={frameProps.isFlexible}
          style={styles.value}
        >
          {text}
        </AppText>
        {!icon && <Icon name="chevron-down" size={17} tone="muted" />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, fontSize: 16 },
});
