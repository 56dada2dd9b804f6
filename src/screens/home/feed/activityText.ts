import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { getISODay } from 'date-fns/getISODay';

import type { ActivityEvent } from '../../../hooks/queries/activity';
import { i18n } from '../../../i18n';
import {
  formatDate,
  formatWeekday,
  formatWeekdayDate,
  parseDate,
} from '../../../utils/dates';
import { formatDuration } from '../../../utils/durations';
import { joinDetails } from '../../../utils/text';
import { formatWeight, type WeightUnit } from '../../../utils/weight';
import { describeReason } from '../../clients/clientStatus';

type Values = ActivityEvent['values'];

/** "Now", "20 min", "3 h", a weekday within the last week, and then a date. */
export function formatEventAge(at: string, now = new Date()): string {
  const date = parseDate(at);
  const minutes = differenceInMinutes(now, date);
  if (minutes < 1) {
    return i18n.t('home.activity.justNow');
  }
  if (minutes < 60) {
    return i18n.t('common.duration.minutes', { minutes });
  }
  if (minutes < 24 * 60) {
    return i18n.t('common.duration.hours', { hours: Math.floor(minutes / 60) });
  }
  return differenceInCalendarDays(now, date) < 7
    ? formatWeekday(getISODay(date))
    : formatDate(date);
}

function describeSets(
  done?: number | null,
  prescribed?: number | null
): string | null {
  if (done == null) {
    return null;
  }
  return prescribed
    ? i18n.t('home.activity.setsOfPrescribed', { done, prescribed })
    : i18n.t('home.activity.setCount', { count: done });
}

function describeRecordSet(
  { weightKg, reps, seconds }: Values,
  unit: WeightUnit
): string | null {
  if (seconds) {
    return formatDuration(seconds);
  }
  if (!reps) {
    return null;
  }
  return weightKg
    ? i18n.t('home.activity.weightAndReps', {
        weight: formatWeight(weightKg, unit),
        reps,
      })
    : i18n.t('home.activity.reps', { count: reps });
}

function describeBodyWeight(
  { weightKg, weightChangeKg }: Values,
  unit: WeightUnit
): string | null {
  if (!weightKg) {
    return null;
  }
  const weight = formatWeight(weightKg, unit, 1);
  if (!weightChangeKg) {
    return weight;
  }
  return i18n.t(
    weightChangeKg > 0 ? 'home.activity.weightUp' : 'home.activity.weightDown',
    {
      weight,
      change: formatWeight(Math.abs(weightChangeKg), unit, 1),
    }
  );
}

export function getEventTitle(
  { type, values }: ActivityEvent,
  name: string
): string {
  return type === 'workout' && values.title
    ? i18n.t('home.activity.titledWorkout', { name, title: values.title })
    : i18n.t(`home.activity.titles.${type}`, { name });
}

export function describeRecord(values: Values, unit: WeightUnit): string {
  return joinDetails([values.exerciseName, describeRecordSet(values, unit)]);
}

export function getEventDetail(
  { type, values }: ActivityEvent,
  unit: WeightUnit
): string | null | undefined {
  switch (type) {
    case 'joined':
    case 'left':
      return null;
    case 'intake':
      return values.isFlagged == null
        ? null
        : i18n.t(
            `clients.detail.tags.${values.isFlagged ? 'healthFlagged' : 'healthClear'}`
          );
    case 'health_change':
      return i18n.t('home.activity.healthChangeDetail');
    case 'workout':
      return joinDetails([
        describeSets(values.setCount, values.prescribedSetCount),
        values.note &&
          i18n.t('home.activity.quotedNote', { note: values.note }),
      ]);
    case 'record':
      return describeRecord(values, unit);
    case 'check_in':
      return describeBodyWeight(values, unit);
    case 'missed_session':
      return values.date && formatWeekdayDate(values.date);
    case 'compliance_alert':
      return (
        values.reason &&
        describeReason({ code: values.reason, value: values.value ?? 0 })
      );
    case 'program_ending':
      return joinDetails([
        values.title,
        values.endDate &&
          i18n.t('home.activity.lastDay', { date: formatDate(values.endDate) }),
      ]);
    case 'renewal_due':
      return values.renewalDate && formatWeekdayDate(values.renewalDate);
    case 'weekly_summary':
      return describeSets(values.setsDone, values.setsPrescribed);
  }
}
