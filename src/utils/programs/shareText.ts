import { i18n } from '../../i18n';
import type { PrescribedExercise, Program } from '../../types/programs';
import { formatWeekdayDate } from '../dates';
import { groupIntoRuns } from '../runs';
import { joinDetails } from '../text';
import { type BuilderWeek, groupDaysByWeek } from './builderDocument';
import {
  formatDayHeading,
  formatExerciseDetails,
  formatSetLoad,
  formatSetTarget,
  getExerciseName,
  listSetNotes,
} from './prescriptionText';
import { formatProgramSize, formatWeekdays } from './programText';
import type { PrescriptionLookup } from './setLoads';

function formatSets(row: PrescribedExercise, lookup: PrescriptionLookup) {
  const setTexts = row.sets.map((set) => {
    const load = formatSetLoad(row.exerciseId, set, lookup, { hasUnit: true });
    const kind = i18n.t(`enums.setKind.${set.kind}`).toLowerCase();
    return [
      formatSetTarget(set),
      load && `@ ${load}`,
      set.kind !== 'working' && `(${kind})`,
    ]
      .filter(Boolean)
      .join(' ');
  });
  return groupIntoRuns(setTexts)
    .map(({ item: text, count }) => `${count} × ${text}`)
    .join(', ');
}

function formatExercise(
  row: PrescribedExercise,
  index: number,
  lookup: PrescriptionLookup
) {
  const name = getExerciseName(row.exerciseId, lookup);
  return [
    `${index + 1}. ${name}: ${formatSets(row, lookup)}`,
    formatExerciseDetails(row, { hasIntensity: false }),
    ...listSetNotes(row),
  ].join('\n    ');
}

function formatWeek(days: BuilderWeek, lookup: PrescriptionLookup): string {
  const dayTexts = days
    .filter((day) => day.exercises.length > 0)
    .map((day, dayIndex) =>
      [
        `*${formatDayHeading(dayIndex, day.title)}*`,
        ...day.exercises.map((row, index) =>
          formatExercise(row, index, lookup)
        ),
      ].join('\n')
    );
  return dayTexts.join('\n\n') || i18n.t('programs.week.rest');
}

/**
 * Returns the program, or the week at `weekIndex`, with WhatsApp's `*bold*` markup.
 * Consecutive equal weeks are written once.
 */
export function formatProgramMessage(
  program: Program,
  lookup: PrescriptionLookup,
  weekIndex?: number
): string {
  const weeks = groupDaysByWeek(program.days, program.weeks);
  const sharedWeeks =
    weekIndex === undefined ? weeks : weeks.slice(weekIndex, weekIndex + 1);
  const weekSections = groupIntoRuns(
    sharedWeeks.map((days) => formatWeek(days, lookup))
  ).map(({ item: text, firstIndex, count }) => {
    const first = (weekIndex ?? 0) + firstIndex + 1;
    const heading = i18n.t('programs.share.weeks', {
      count,
      first,
      last: first + count - 1,
    });
    return `*${heading}*\n\n${text}`;
  });
  const schedule = joinDetails([
    program.startDate &&
      i18n.t('programs.share.from', {
        date: formatWeekdayDate(program.startDate),
      }),
    formatWeekdays(program.weekdays),
  ]);
  return [
    `*${program.title}*\n${formatProgramSize(program)}\n${schedule}`,
    ...weekSections,
    i18n.t('programs.share.footer'),
  ].join('\n\n');
}
