import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE } from '../../theme';
import { AppText } from './AppText';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { FieldFrame, type FieldFrameProps, fieldStyles } from './FieldFrame';
import { Icon, type IconName } from './Icon';

export type TextFieldProps = FieldFrameProps &
  Omit<BaseTextInputProps, 'style' | 'editable' | 'onBlur' | 'onFocus'> & {
    icon?: IconName;
    unit?: string;
    trailing?: ReactNode;
    isDisabled?: boolean;
    onBlur?: () => void;
    onFocus?: () => void;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isFlexible,
  icon,
  unit,
  trailing,
  isDisabled = false,
  multiline,
  onBlur,
  onFocus,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame {...{ label, isLabelHidden, hint, error, isFlexible }}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          isDisabled && fieldStyles.disabled,
        ]}
      >
        {icon && (
          <View style={multiline && styles.multilineIcon}>
            <Icon name={icon} tone="muted" />
          </View>
        )}
        <BaseTextInput
          aria-label={label}
          editable={!isDisabled}
          multiline={multiline}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[fieldStyles.input, multiline && styles.multilineInput]}
          {...inputProps}
        />
        {unit ? <AppText tone="muted">{unit}</AppText> : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multilineIcon: { alignSelf: 'flex-start', paddingTop: 15 },
  multilineInput: {
    minHeight: 92,
    maxHeight: 220,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
  trailing: { marginRight: -10 },
});
