import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, fontFamilies, radii, sizes, spacing } from '../../theme';
import { roundHalfUp } from '../../utils/numbers';
import { AppText } from './AppText';
import { BaseTextInput } from './BaseTextInput';
import { FieldFrame, type FieldFrameProps, fieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useNumberInput } from './useNumberInput';

const VALUE_DECIMAL_COUNT = 3;

type StepperProps = FieldFrameProps & {
  value: number | null;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  step?: number;
  /** Displays the value as text, such as "2:00"; without it the value can be typed. */
  formatValue?: (value: number) => string;
  /** Receives typed values instead of `onChange`: unclamped, and null when cleared. */
  onType?: (value: number | null) => void;
  /** Defaults to whether `step` is an integer. */
  isInteger?: boolean;
  autoFocus?: boolean;
  isDisabled?: boolean;
};

export function Stepper({
  value,
  onChange,
  min = 0,
  max,
  step = 1,
  formatValue,
  onType,
  isInteger = Number.isInteger(step),
  autoFocus,
  isDisabled = false,
  ...frameProps
}: StepperProps) {
  const { t } = useTranslation();
  const { label } = frameProps;

  function changeValue(nextValue: number | null) {
    if (nextValue !== null) {
      const rounded = roundHalfUp(nextValue, VALUE_DECIMAL_COUNT);
      onChange(Math.min(max, Math.max(min, rounded)));
    }
  }

  const { inputProps, discardDraft } = useNumberInput({
    value,
    isInteger,
    onChange: onType ?? changeValue,
  });

  function renderButton(direction: 1 | -1) {
    const isAtLimit =
      value !== null && (direction === 1 ? value >= max : value <= min);
    const isInactive = isDisabled || isAtLimit;
    return (
      <Touchable
        aria-label={t(direction === 1 ? 'ui.increase' : 'ui.decrease', {
          label,
        })}
        disabled={isInactive}
        onPress={() => {
          discardDraft();
          changeValue((value ?? 0) + direction * step);
        }}
        style={[styles.button, isInactive && fieldStyles.disabled]}
      >
        <Icon
          name={direction === 1 ? 'add' : 'remove'}
          tone={isInactive ? 'muted' : 'primary'}
        />
      </Touchable>
    );
  }

  return (
    <FieldFrame {...frameProps}>
      <View style={styles.track}>
        {renderButton(-1)}
        {formatValue ? (
          <AppText
            aria-live="polite"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.value}
          >
            {value === null ? '–' : formatValue(value)}
          </AppText>
        ) : (
          <BaseTextInput
            {...inputProps}
            aria-label={label}
            autoFocus={autoFocus}
            editable={!isDisabled}
            maxFontSizeMultiplier={1.2}
            placeholder="–"
            style={[fieldStyles.input, styles.value]}
          />
        )}
        {renderButton(1)}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  value: {
    flex: 1,
    fontFamily: fontFamilies.extraBold,
    fontSize: 19,
    lineHeight: 25,
    textAlign: 'center',
  },
});
