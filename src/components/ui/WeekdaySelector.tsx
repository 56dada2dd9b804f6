import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../theme';
import { formatWeekday, ISO_WEEKDAYS } from '../../utils/dates';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { toggleValue } from './selection';
import { Row } from './Stack';
import { Touchable } from './Touchable';

type WeekdaySelectorProps = FieldFrameProps & {
  /** ISO weekdays: 1 is Monday. */
  value: readonly number[];
  /** Receives the weekdays in ascending order. */
  onChange: (weekdays: number[]) => void;
};

export function WeekdaySelector({
  value,
  onChange,
  ...frameProps
}: WeekdaySelectorProps) {
  return (
    <FieldFrame {...frameProps}>
      <Row gap="xs">
        {ISO_WEEKDAYS.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'long')}
              aria-checked={isSelected}
              onPress={() =>
                onChange(toggleValue(value, weekday).sort((a, b) => a - b))
              }
              style={[styles.day, isSelected && styles.selected]}
            >
              <AppText
                variant={isSelected ? 'smallStrong' : 'small'}
                tone={isSelected ? 'primary' : 'secondary'}
                maxFontSizeMultiplier={1.2}
              >
                {formatWeekday(weekday)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    height: sizes.touchTarget + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent },
});
