import { useNavigation } from '@react-navigation/native';
import { addDays } from 'date-fns/addDays';
import { isSameMonth } from 'date-fns/isSameMonth';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, Row, Touchable } from '../../../components/ui';
import type { Schemas } from '../../../services/api/types';
import { colors, radii, sizes, spacing } from '../../../theme';
import {
  formatDate,
  formatIsoDate,
  formatLongDate,
  formatWeekday,
  ISO_WEEKDAYS,
  parseDate,
} from '../../../utils/dates';

const DAY_SIZE = 34;

type TrainingCalendar = Schemas['TrainingCalendarResponse'];

/** A month whose trained days are filled, and whose streak weeks are outlined. */
export function TrainingDayGrid({ calendar }: { calendar: TrainingCalendar }) {
  const { t } = useTranslation();

  return (
    <Column gap="xs" style={styles.grid}>
      <Row aria-hidden gap="none">
        {ISO_WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            tone="muted"
            align="center"
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'narrow')}
          </AppText>
        ))}
      </Row>
      {calendar.weeks.map(({ weekStart, isMet }) => (
        <Row key={weekStart} gap="none">
          {isMet && (
            <View
              accessible
              role="img"
              aria-label={t('progress.history.weekMet', {
                date: formatDate(weekStart),
              })}
              style={[StyleSheet.absoluteFill, styles.metWeek]}
            />
          )}
          {ISO_WEEKDAYS.map((weekday) => (
            <DayCell
              key={weekday}
              day={addDays(parseDate(weekStart), weekday - 1)}
              calendar={calendar}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

function DayCell({ day, calendar }: { day: Date; calendar: TrainingCalendar }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = formatIsoDate(day);
  const sessionId = calendar.days.find((item) => item.date === date)?.sessionId;

  if (!isSameMonth(day, parseDate(calendar.month))) {
    return <View style={styles.cell} />;
  }
  const dayNumber = (
    <View
      style={[
        styles.day,
        sessionId !== undefined && styles.trainedDay,
        date === calendar.today && styles.today,
      ]}
    >
      <AppText
        variant={sessionId ? 'bodyStrong' : 'body'}
        tone={date > calendar.today ? 'muted' : 'primary'}
        maxFontSizeMultiplier={1.2}
      >
        {day.getDate()}
      </AppText>
    </View>
  );
  if (!sessionId) {
    return <View style={styles.cell}>{dayNumber}</View>;
  }
  return (
    <Touchable
      aria-label={t('progress.history.openWorkout', {
        date: formatLongDate(day),
      })}
      onPress={() => navigation.navigate('SessionDetail', { sessionId })}
      style={styles.cell}
    >
      {dayNumber}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.sm },
  weekday: { flex: 1 },
  metWeek: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  cell: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DAY_SIZE / 2,
  },
  trainedDay: { backgroundColor: colors.accent },
  today: { borderWidth: 1.5, borderColor: colors.white },
});
