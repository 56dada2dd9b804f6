import { i18n } from '../../i18n';
import type { PrescribedExercise, PrescribedSet } from '../../types/programs';
import { formatDuration, formatTimer } from '../durations';
import { joinDetails } from '../text';
import { formatWeight, formatWeightValue } from '../weight';
import { countWorkingSets, estimateDayMinutes } from './programStats';
import {
  convertToPercent,
  getSetLoadKg,
  type PrescriptionLookup,
} from './setLoads';

export const LOAD_SIGNS = {
  weight: '',
  timed: '',
  bodyweight: '+',
  assisted: '−',
};

export function getExerciseName(
  exerciseId: string,
  lookup: PrescriptionLookup
) {
  const exercise = lookup.exercisesById.get(exerciseId);
  return exercise?.name ?? i18n.t('programs.exercise.unknown');
}

export function formatPercent(intensity: number): string {
  return `${convertToPercent(intensity)}%`;
}

/** "45 s", "1:30" or "20 min" */
export function formatSetSeconds(seconds: number): string {
  return seconds < 60 || seconds % 60 === 0
    ? formatDuration(seconds)
    : formatTimer(seconds);
}

/** "8", "8–10" or "45 s" */
export function formatSetTarget(set: PrescribedSet): string {
  if (set.type === 'timed') return formatSetSeconds(set.seconds ?? 0);
  const [bottomReps, topReps] = set.repRange ?? [set.reps, set.reps];
  return bottomReps === topReps ? `${topReps}` : `${bottomReps}–${topReps}`;
}

/** Returns the load, else the percentage that could not be turned into one. */
export function formatSetLoad(
  exerciseId: string,
  set: PrescribedSet,
  lookup: PrescriptionLookup,
  { hasUnit }: { hasUnit: boolean }
): string | null {
  const loadKg = getSetLoadKg(exerciseId, set, lookup);
  if (loadKg === null) {
    return set.pct1RM === null ? null : formatPercent(set.pct1RM);
  }
  const loadType = lookup.exercisesById.get(exerciseId)?.loadType ?? 'weight';
  const formatLoad = hasUnit ? formatWeight : formatWeightValue;
  return `${LOAD_SIGNS[loadType]}${formatLoad(loadKg, lookup.unit)}`;
}

/** "57.5 × 8–10", "– × 8–10", "12 reps" or "45 s" */
export function formatSetChip(
  exerciseId: string,
  set: PrescribedSet,
  lookup: PrescriptionLookup,
  options: { hasUnit: boolean }
): string {
  const target = formatSetTarget(set);
  const isLoadMissing =
    lookup.loads &&
    set.pct1RM !== null &&
    getSetLoadKg(exerciseId, set, lookup) === null;
  const load = isLoadMissing
    ? '–'
    : formatSetLoad(exerciseId, set, lookup, options);
  if (load) return `${load} × ${target}`;
  if (set.type === 'timed') return target;
  return i18n.t('programs.set.reps', {
    count: set.repRange?.[1] ?? set.reps ?? 0,
    target,
  });
}

function formatSpan(values: number[], format: (value: number) => string) {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  return minimum === maximum
    ? format(minimum)
    : `${format(minimum)}–${format(maximum)}`;
}

/** "70% 1RM" or "70%–75% 1RM"; null when no set of `sets` has a percentage. */
export function formatIntensity(sets: PrescribedSet[]): string | null {
  const intensities = sets.flatMap((set) => set.pct1RM ?? []);
  return intensities.length === 0
    ? null
    : i18n.t('programs.exercise.intensity', {
        percent: formatSpan(intensities, formatPercent),
      });
}

/** "70% 1RM · tempo 2-1-1-0 · rest 2:00", from the working sets. */
export function formatExerciseDetails(
  { sets, isSupersetWithNext }: PrescribedExercise,
  { hasIntensity } = { hasIntensity: true }
): string {
  const workingSets = sets.filter((set) => set.kind !== 'warm_up');
  const describedSets = workingSets.length > 0 ? workingSets : sets;
  const tempo = describedSets.find((set) => set.tempo)?.tempo;
  const restTimes = describedSets.map((set) => set.restSec);
  const details = joinDetails([
    hasIntensity && formatIntensity(describedSets),
    tempo && i18n.t('programs.exercise.tempo', { tempo }),
    isSupersetWithNext
      ? i18n.t('programs.exercise.supersetWithNext')
      : restTimes.length > 0 &&
        i18n.t('programs.exercise.rest', {
          time: formatSpan(restTimes, formatTimer),
        }),
  ]);
  return details.charAt(0).toUpperCase() + details.slice(1);
}

export function listSetNotes({ sets }: PrescribedExercise): string[] {
  return [...new Set(sets.map((set) => set.note).filter(Boolean))];
}

export function formatDayHeading(dayIndex: number, title: string): string {
  return i18n.t('programs.day.heading', { number: dayIndex + 1, title });
}

/** "8 sets · about 30 min" */
export function formatDaySummary(exercises: PrescribedExercise[]): string {
  if (exercises.length === 0) return i18n.t('programs.day.empty');
  return i18n.t('programs.day.summary', {
    count: countWorkingSets(exercises),
    duration: formatDuration(estimateDayMinutes(exercises) * 60),
  });
}
