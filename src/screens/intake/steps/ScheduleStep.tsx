import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  FeaturedCard,
  FieldFrame,
  Row,
  StatFigure,
  Stepper,
  Touchable,
} from '../../../components/ui';
import type { IntakeValues } from '../../../schemas/intakeForm';
import { colors, radii } from '../../../theme';
import { formatDuration } from '../../../utils/durations';

const DAY_COUNTS = [2, 3, 4, 5, 6];

export function ScheduleStep() {
  const { t } = useTranslation();
  const days = useController<IntakeValues, 'daysPerWeek'>({
    name: 'daysPerWeek',
  }).field;
  const minutes = useController<IntakeValues, 'sessionMinutes'>({
    name: 'sessionMinutes',
  }).field;

  return (
    <Column gap="lg">
      <FieldFrame label={t('intake.schedule.days')}>
        <Row gap="sm" role="radiogroup" aria-label={t('intake.schedule.days')}>
          {DAY_COUNTS.map((dayCount) => {
            const isSelected = dayCount === days.value;
            return (
              <Touchable
                key={dayCount}
                role="radio"
                aria-checked={isSelected}
                onPress={() => days.onChange(dayCount)}
                style={[styles.option, isSelected && styles.selected]}
              >
                <AppText
                  variant="figure"
                  tone={isSelected ? 'primary' : 'secondary'}
                >
                  {dayCount}
                </AppText>
              </Touchable>
            );
          })}
        </Row>
      </FieldFrame>
      <Stepper
        label={t('intake.schedule.minutes')}
        min={15}
        max={180}
        step={15}
        formatValue={String}
        value={minutes.value}
        onChange={minutes.onChange}
      />
      <FeaturedCard>
        <StatFigure
          label={t('intake.schedule.weeklyTime')}
          value={formatDuration(days.value * minutes.value * 60)}
        />
        <AppText variant="small" tone="secondary">
          {t('intake.schedule.streakHint', { days: days.value })}
        </AppText>
      </FeaturedCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent },
});
