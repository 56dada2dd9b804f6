import type {
  PrescribedSet,
  RowValues,
  SessionEntry,
  SetRow,
} from '../../types/liveSession';

const DEFAULT_REPS = 8;
const DEFAULT_SECONDS = 30;
const DEFAULT_REST_SEC = 90;

export function getPrescribedSet(
  entry: SessionEntry,
  row: SetRow
): PrescribedSet | undefined {
  return row.prescribedSetIndex === null
    ? undefined
    : entry.prescribedSets[row.prescribedSetIndex];
}

export function getRestSec(entry: SessionEntry, row?: SetRow): number {
  const prescribedSet =
    (row && getPrescribedSet(entry, row)) ?? entry.prescribedSets.at(-1);
  return entry.restSec ?? prescribedSet?.restSec ?? DEFAULT_REST_SEC;
}

/** Failure sets are working sets; warm-ups and drop sets each form their own group. */
function isSameGroup(first: SetRow['kind'], second: SetRow['kind']): boolean {
  const getGroup = (kind: SetRow['kind']) =>
    kind === 'failure' ? 'working' : kind;
  return getGroup(first) === getGroup(second);
}

function getGroupRows(entry: SessionEntry, row: SetRow): SetRow[] {
  return entry.rows.filter(({ kind }) => isSameGroup(kind, row.kind));
}

/** Returns the set that had the position of `row` within its group in the last session. */
export function getPreviousSet(entry: SessionEntry, row: SetRow) {
  return entry.lastValues?.sets.filter(({ kind }) =>
    isSameGroup(kind, row.kind)
  )[getGroupRows(entry, row).indexOf(row)];
}

function clampToPrescription(reps: number, prescribedSet?: PrescribedSet) {
  if (prescribedSet?.repRange) {
    const [bottomReps, topReps] = prescribedSet.repRange;
    return Math.min(Math.max(reps, bottomReps), topReps);
  }
  return prescribedSet?.reps ?? reps;
}

/**
 * Returns the logged values of `row`, else its prefill: the prescribed load,
 * else the suggestion, else last time, else the row above. RPE is never prefilled.
 */
export function getRowValues(entry: SessionEntry, row: SetRow): RowValues {
  if (row.loggedSet) {
    const { weightKg, reps, seconds, rpe } = row.loggedSet;
    return { weightKg, reps, seconds, rpe };
  }
  const groupRows = getGroupRows(entry, row);
  const groupIndex = groupRows.indexOf(row);
  const rowAbove = groupRows[groupIndex - 1];
  const valuesAbove = rowAbove && getRowValues(entry, rowAbove);
  const prescribedSet = getPrescribedSet(entry, row);
  const previousSet = getPreviousSet(entry, row);
  const suggestion = isSameGroup(row.kind, 'working')
    ? entry.lastValues?.suggestion
    : null;

  const prescribedKg =
    suggestion && entry.isSuggestionApplied ? null : prescribedSet?.loadKg;
  const suggestedKg = suggestion?.weightsKg[groupIndex];
  const isLoadOptional = entry.exercise.loadType !== 'weight';
  const weightKg =
    prescribedKg ??
    suggestedKg ??
    previousSet?.weightKg ??
    valuesAbove?.weightKg ??
    (isLoadOptional && entry.exercise.loadType !== 'assisted' ? 0 : null);

  const isTimed = prescribedSet
    ? prescribedSet.type === 'timed'
    : entry.exercise.loadType === 'timed' || Boolean(valuesAbove?.seconds);
  if (isTimed) {
    const seconds =
      prescribedSet?.seconds ??
      previousSet?.seconds ??
      valuesAbove?.seconds ??
      DEFAULT_SECONDS;
    return { weightKg, reps: 0, seconds, rpe: null, ...row.overrides };
  }

  // The suggested reps belong to the suggested weight, not to another prescribed load.
  const isSuggestedWeight = weightKg === suggestedKg;
  const suggestedReps = isSuggestedWeight ? suggestion?.targetReps : undefined;
  const fallbackReps =
    prescribedSet?.repRange?.[0] ??
    previousSet?.reps ??
    valuesAbove?.reps ??
    DEFAULT_REPS;
  const reps =
    entry.isSuggestionApplied && suggestedReps
      ? suggestedReps
      : clampToPrescription(suggestedReps ?? fallbackReps, prescribedSet);
  return { weightKg, reps, seconds: null, rpe: null, ...row.overrides };
}
