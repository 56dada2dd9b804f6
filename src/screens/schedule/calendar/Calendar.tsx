import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { useMemo } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';

import { AppText, Row } from '../../../components/ui';
import type { Appointment } from '../../../hooks/queries/schedule';
import { colors, radii, spacing } from '../../../theme';
import { occupiesTime } from '../../../utils/appointments';
import {
  formatIsoDate,
  formatWeekday,
  ISO_WEEKDAYS,
} from '../../../utils/dates';
import { CalendarDay } from './CalendarDay';
import { type CalendarMode, listCalendarWeeks } from './calendarRange';

const SWIPE_START_DISTANCE = 16;
const SWIPE_COMPLETE_DISTANCE = 48;

type CalendarProps = {
  mode: CalendarMode;
  selectedDay: Date;
  today: Date;
  appointments: Appointment[] | undefined;
  onSelect: (day: Date) => void;
  onShift: (direction: 1 | -1) => void;
};

function countSessionsByDate(appointments: Appointment[]) {
  const counts = new Map<string, number>();
  for (const { at } of appointments.filter(occupiesTime)) {
    const date = formatIsoDate(at);
    counts.set(date, (counts.get(date) ?? 0) + 1);
  }
  return counts;
}

export function Calendar({
  mode,
  selectedDay,
  today,
  appointments,
  onSelect,
  onShift,
}: CalendarProps) {
  const counts = useMemo(
    () => appointments && countSessionsByDate(appointments),
    [appointments]
  );
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dx) > Math.max(SWIPE_START_DISTANCE, 2 * Math.abs(dy)),
        onPanResponderRelease(_, { dx }) {
          if (Math.abs(dx) > SWIPE_COMPLETE_DISTANCE) {
            onShift(dx < 0 ? 1 : -1);
          }
        },
      }),
    [onShift]
  );

  return (
    <View
      role="tablist"
      style={mode === 'month' && styles.month}
      {...panHandlers}
    >
      {mode === 'month' && (
        <Row aria-hidden gap="none" style={styles.weekdays}>
          {ISO_WEEKDAYS.map((weekday) => (
            <AppText
              key={weekday}
              variant="small"
              tone="muted"
              align="center"
              maxFontSizeMultiplier={1.15}
              style={styles.weekday}
            >
              {formatWeekday(weekday)}
            </AppText>
          ))}
        </Row>
      )}
      {listCalendarWeeks(selectedDay, mode).map((week, weekIndex) => (
        <Row key={weekIndex} gap={mode === 'week' ? 'xs' : 'none'}>
          {week.map((day) => (
            <CalendarDay
              key={day.getTime()}
              day={day}
              mode={mode}
              sessionCount={counts && (counts.get(formatIsoDate(day)) ?? 0)}
              isSelected={isSameDay(day, selectedDay)}
              isToday={isSameDay(day, today)}
              isOutsideMonth={
                mode === 'month' && !isSameMonth(day, selectedDay)
              }
              onPress={() => onSelect(day)}
            />
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  month: {
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  weekdays: { paddingVertical: spacing.xs },
  weekday: { flex: 1 },
});
