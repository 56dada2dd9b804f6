import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import type { SingleSelectProps } from './selection';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
/** With more segments, an equal share is too narrow for a long label in large text. */
const MAX_EQUAL_SEGMENT_COUNT = 3;

type SegmentedControlProps<Value> = SingleSelectProps<Value> & {
  /** `tab` switches a view; `radio` is a form value. */
  role?: 'tab' | 'radio';
  isDisabled?: boolean;
};

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
  role = 'tab',
  isDisabled = false,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={accessibilityLabel}
      style={styles.track}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            disabled={isDisabled}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length > MAX_EQUAL_SEGMENT_COUNT && styles.sizedByLabel,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="bodyStrong"
              tone={isSelected ? 'primary' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.control,
  },
  sizedByLabel: { flexBasis: 'auto' },
  selected: { backgroundColor: colors.line },
  label: { fontSize: 14 },
});
