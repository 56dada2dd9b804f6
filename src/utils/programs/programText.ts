import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { i18n } from '../../i18n';
import type { LoadTable, Program, ProgramSummary } from '../../types/programs';
import {
  formatDate,
  formatWeekday,
  formatWeekdayDate,
  parseDate,
} from '../dates';
import { joinDetails } from '../text';
import { formatWeight, type WeightUnit } from '../weight';

/** "8 weeks · 4 days a week" */
export function formatProgramSize({
  weeks,
  daysPerWeek,
}: Pick<ProgramSummary, 'weeks' | 'daysPerWeek'>): string {
  return joinDetails([
    i18n.t('programs.weekCount', { count: weeks }),
    daysPerWeek > 0 && i18n.t('programs.daysPerWeek', { count: daysPerWeek }),
  ]);
}

export function formatWeekdays(weekdays: number[]): string {
  return weekdays.map((weekday) => formatWeekday(weekday)).join(', ');
}

/** Returns the published programs that start after the active one, which the API lists first. */
export function listUpcomingPrograms(programs: ProgramSummary[]) {
  return programs.filter(({ status }) => status === 'published').slice(1);
}

export function isProgramComplete(program: ProgramSummary): boolean {
  return (program.currentWeek ?? 0) > program.weeks;
}

/** Returns the index of the week that is being trained, or of the nearest one. */
export function getCurrentWeekIndex({ currentWeek, weeks }: ProgramSummary) {
  return Math.min(Math.max(currentWeek ?? 1, 1), weeks) - 1;
}

export function listTrainingDays({ days }: Program, week: number) {
  return days.filter((day) => day.week === week && day.exercises.length > 0);
}

export function getElapsedFraction({ startDate, weeks }: ProgramSummary) {
  if (!startDate) return 0;
  const dayCount =
    differenceInCalendarDays(new Date(), parseDate(startDate)) + 1;
  return dayCount / (weeks * 7);
}

/** "Week 3 of 8", "Starts Mon, 18 Jan" or "Finished" */
export function formatProgramPosition(program: ProgramSummary): string {
  const { currentWeek, startDate, weeks } = program;
  if (isProgramComplete(program)) return i18n.t('programs.position.finished');
  if (!currentWeek && startDate) {
    return i18n.t('programs.position.starts', {
      date: formatWeekdayDate(startDate),
    });
  }
  return i18n.t('programs.position.week', { week: currentWeek ?? 1, weeks });
}

export function getDraftKind({ isTemplate, revisionOfId }: ProgramSummary) {
  if (isTemplate) return 'template';
  return revisionOfId ? 'revision' : 'draft';
}

/** "1RM 84 kg, estimated 4 Jan" */
export function formatOneRepMax(table: LoadTable, unit: WeightUnit): string {
  return i18n.t(`programs.set.oneRepMax.${table.source}`, {
    weight: formatWeight(table.oneRepMaxKg, unit, 1),
    date: formatDate(table.date),
  });
}
