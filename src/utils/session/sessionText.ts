import { i18n } from '../../i18n';
import type { Schemas } from '../../services/api/types';
import type {
  PrescribedSet,
  SessionEntry,
  SessionExercise,
  SetRow,
  SetValues,
  WorkoutSession,
} from '../../types/liveSession';
import { formatLongDate } from '../dates';
import { formatDuration } from '../durations';
import {
  formatSetSeconds,
  formatSetTarget,
  LOAD_SIGNS,
} from '../programs/prescriptionText';
import { groupIntoRuns } from '../runs';
import { joinDetails } from '../text';
import { formatWeight, formatWeightValue, type WeightUnit } from '../weight';
import { getSetNumber } from './setOrder';
import { listTrainedExercises } from './trainedExercises';

export function formatSessionTitle(title: string | null): string {
  return title ?? i18n.t('session.untitled');
}

type SessionTimes = Pick<WorkoutSession, 'startedAt' | 'finishedAt'>;

export function getSessionMinutes({
  startedAt,
  finishedAt,
}: SessionTimes): number {
  const endMs = finishedAt ? Date.parse(finishedAt) : Date.now();
  return Math.max(1, Math.round((endMs - Date.parse(startedAt)) / 60_000));
}

/** "52 min · 15 sets · 4,820 kg" */
export function formatSessionTotals(
  session: Schemas['SessionHistoryItem'],
  unit: WeightUnit
): string {
  return joinDetails([
    formatDuration(getSessionMinutes(session) * 60),
    i18n.t('session.setCount', { count: session.workingSetCount }),
    session.volumeKg > 0 && formatWeight(session.volumeKg, unit, 0),
  ]);
}

/** "Set 2", "Warm-up set" or "Drop set" */
export function formatSetName(entry: SessionEntry, row: SetRow): string {
  return i18n.t(`session.set.name.${row.kind}`, {
    number: getSetNumber(entry, row),
  });
}

/** "60 kg × 10", "+5 kg × 8", "12 reps" or "45 s". `isCompact` leaves out the weight's unit. */
export function formatSetValues(
  { weightKg, reps, seconds }: Omit<SetValues, 'rpe'>,
  loadType: SessionExercise['loadType'],
  unit: WeightUnit,
  isCompact = false
): string {
  if (weightKg === 0) {
    return seconds
      ? formatSetSeconds(seconds)
      : i18n.t('session.set.reps', { count: reps });
  }
  const weight = (isCompact ? formatWeightValue : formatWeight)(weightKg, unit);
  return `${LOAD_SIGNS[loadType]}${weight} × ${seconds ? formatSetSeconds(seconds) : reps}`;
}

/** "60 kg × 8–10", or the target alone when no load is prescribed. */
export function formatPrescribedSet(
  set: PrescribedSet,
  loadType: SessionExercise['loadType'],
  unit: WeightUnit
): string {
  const target = formatSetTarget(set);
  if (set.loadKg)
    return `${LOAD_SIGNS[loadType]}${formatWeight(set.loadKg, unit)} × ${target}`;
  return set.type === 'timed'
    ? target
    : i18n.t('session.set.repTarget', { target });
}

/** "3 × 8–10", or "3 sets" when the working sets differ. */
export function formatSetScheme(sets: PrescribedSet[]): string {
  const workingSets = sets.filter(({ kind }) => kind !== 'warm_up');
  const targets = (workingSets.length > 0 ? workingSets : sets).map(
    formatSetTarget
  );
  return new Set(targets).size === 1
    ? `${targets.length} × ${targets[0]}`
    : i18n.t('session.setCount', { count: targets.length });
}

/** "3 sets of 60 kg × 10, 60 kg × 8" */
export function formatSetRuns(
  sets: Omit<SetValues, 'rpe'>[],
  loadType: SessionExercise['loadType'],
  unit: WeightUnit
): string {
  return groupIntoRuns(sets.map((set) => formatSetValues(set, loadType, unit)))
    .map(({ item: values, count }) =>
      i18n.t('session.set.run', { count, values })
    )
    .join(', ');
}

/** A heavier load "drops" the reps only when `previousSets` had more of them. */
export function formatSuggestion(
  { action, stepKg, targetReps }: Schemas['SuggestionResponse'],
  previousSets: Pick<Schemas['PreviousSetResponse'], 'kind' | 'reps'>[],
  unit: WeightUnit
): string {
  const isRepDrop = previousSets.some(
    ({ kind, reps }) => kind !== 'warm_up' && reps > targetReps
  );
  return i18n.t(`session.suggestion.${action}`, {
    step: formatWeight(stepKg, unit),
    target: i18n.t(`session.suggestion.${isRepDrop ? 'dropTo' : 'aimFor'}`, {
      reps: targetReps,
    }),
  });
}

export function formatRecord(
  record: Schemas['SessionRecordResponse'],
  loadType: SessionExercise['loadType'],
  unit: WeightUnit
) {
  const { type, gain, e1rmKg } = record;
  const isEstimate = type === 'e1rm';
  const value = isEstimate
    ? formatWeight(e1rmKg ?? 0, unit, 1)
    : formatSetValues(record, loadType, unit);
  const gains = {
    weight: `+${formatWeight(gain, unit)}`,
    e1rm: `+${formatWeight(gain, unit, gain < 0.1 ? 2 : 1)}`,
    assistance: `−${formatWeight(gain, unit)}`,
    reps: `+${i18n.t('session.set.reps', { count: gain })}`,
    seconds: `+${i18n.t('common.duration.seconds', { seconds: gain })}`,
  };
  return {
    description: i18n.t(`session.record.${type}`, { value }),
    gain: gains[type],
  };
}

/** Plain text for WhatsApp or the share sheet, without warm-ups or notes. */
export function formatShareText(
  session: WorkoutSession,
  unit: WeightUnit
): string {
  const lines = listTrainedExercises(session).map(({ exercise, sets }) => {
    const isRecord = session.records.some(
      ({ exerciseId }) => exerciseId === exercise.id
    );
    return i18n.t(`session.share.${isRecord ? 'recordLine' : 'line'}`, {
      exercise: exercise.name,
      sets: sets
        .map((set) => formatSetValues(set, exercise.loadType, unit))
        .join(', '),
    });
  });
  const heading = `${formatSessionTitle(session.title)} · ${formatLongDate(session.localDate)}`;
  return [heading, '', ...lines, '', i18n.t('session.share.footer')].join('\n');
}

/** "2 of 4 days", or "5 days" once the plan is exceeded. */
export function formatWeekProgress({
  trainedDayCount: trained,
  plannedDayCount: count,
}: Schemas['StreakResponse']): string {
  return trained > count
    ? i18n.t('session.today.weekExceeded', { trained })
    : i18n.t('session.today.weekProgress', { trained, count });
}
