import { getISODay } from 'date-fns/getISODay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '../../../components/ui';
import { colors, radii, sizes } from '../../../theme';
import { formatLongDate, formatWeekday } from '../../../utils/dates';
import type { CalendarMode } from './calendarRange';

const MAX_DOT_COUNT = 3;

type CalendarDayProps = {
  day: Date;
  mode: CalendarMode;
  /** Undefined while the appointments are loading. */
  sessionCount: number | undefined;
  isSelected: boolean;
  isToday: boolean;
  isOutsideMonth: boolean;
  onPress: () => void;
};

export function CalendarDay({
  day,
  mode,
  sessionCount,
  isSelected,
  isToday,
  isOutsideMonth,
  onPress,
}: CalendarDayProps) {
  const { t } = useTranslation();
  const labelParts = [
    isToday && t('common.today'),
    formatLongDate(day),
    sessionCount !== undefined &&
      t('schedule.sessionCount', { count: sessionCount }),
  ];

  return (
    <Touchable
      role="tab"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.day,
        mode === 'week' && styles.weekDay,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      {mode === 'week' && (
        <AppText
          variant="small"
          tone={isSelected ? 'primary' : 'secondary'}
          maxFontSizeMultiplier={1.15}
        >
          {formatWeekday(getISODay(day))}
        </AppText>
      )}
      <AppText
        variant={
          isOutsideMonth ? 'body' : mode === 'week' ? 'heading' : 'bodyStrong'
        }
        tone={isOutsideMonth ? 'muted' : 'primary'}
        maxFontSizeMultiplier={1.3}
      >
        {day.getDate()}
      </AppText>
      <View style={styles.dots}>
        {Array.from(
          { length: Math.min(sessionCount ?? 0, MAX_DOT_COUNT) },
          (_, index) => (
            <View
              key={index}
              style={[styles.dot, isSelected && styles.selectedDot]}
            />
          )
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.field,
  },
  weekDay: { minHeight: 68, backgroundColor: colors.card },
  today: { borderColor: colors.accentText },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  dots: { height: 4, flexDirection: 'row', gap: 3, marginTop: 2 },
  dot: { width: 4, borderRadius: 2, backgroundColor: colors.accentText },
  selectedDot: { backgroundColor: colors.white },
});
