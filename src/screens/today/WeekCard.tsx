import { getISODay } from 'date-fns/getISODay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  Column,
  Icon,
  Row,
  SectionHeading,
} from '../../components/ui';
import type { Schemas } from '../../services/api/types';
import { colors, radii } from '../../theme';
import { formatWeekday, parseDate } from '../../utils/dates';
import { formatWeekProgress } from '../../utils/session/sessionText';

type WeekCardProps = { today: Schemas['TodayResponse']; currentDate: string };

export function WeekCard({
  today: { weekDays, streak },
  currentDate,
}: WeekCardProps) {
  const { t } = useTranslation();

  return (
    <Card>
      <SectionHeading
        title={t('session.today.thisWeek')}
        detail={formatWeekProgress(streak)}
      />
      <Row gap="none" justify="space-between">
        {weekDays.map(({ localDate, isPlanned, isTrained }) => {
          const weekday = getISODay(parseDate(localDate));
          const isToday = localDate === currentDate;
          const status = isTrained ? 'trained' : isPlanned ? 'planned' : 'rest';
          return (
            <Column
              key={localDate}
              accessible
              role="img"
              aria-label={t(`session.today.dayStatus.${status}`, {
                day: formatWeekday(weekday, 'long'),
              })}
              gap="xs"
              align="center"
            >
              <View
                style={[
                  styles.day,
                  styles[status],
                  isToday && !isTrained && styles.today,
                ]}
              >
                {isTrained && (
                  <Icon name="checkmark" size={18} tone="inverse" />
                )}
                {status === 'planned' && (
                  <Icon
                    name="barbell"
                    size={15}
                    tone={isToday ? 'accent' : 'muted'}
                  />
                )}
              </View>
              <AppText
                variant={isToday ? 'smallStrong' : 'small'}
                tone={isToday ? 'accent' : 'muted'}
              >
                {formatWeekday(weekday, 'narrow')}
              </AppText>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  day: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  trained: { backgroundColor: colors.success },
  planned: { borderWidth: 2, borderColor: colors.line },
  rest: { backgroundColor: colors.field },
  today: { borderWidth: 2, borderColor: colors.accentText },
});
