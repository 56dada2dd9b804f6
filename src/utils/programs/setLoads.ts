import type {
  LibraryExercise,
  LoadTable,
  PrescribedExercise,
  PrescribedSet,
} from '../../types/programs';
import { roundHalfUp } from '../numbers';
import type { WeightUnit } from '../weight';

type AthleteLoads = {
  tablesByExerciseId: ReadonlyMap<string, LoadTable>;
  emptyBarKg: number;
  pctCap: number;
};

/** Everything that is needed to word a prescription. */
export type PrescriptionLookup = {
  exercisesById: ReadonlyMap<string, LibraryExercise>;
  unit: WeightUnit;
  /** When absent, each set shows the load that the server stored with it. */
  loads?: AthleteLoads;
};

export type LoadWarning =
  'no_one_rep_max' | 'rounds_to_zero' | 'below_empty_bar';

export function convertToPercent(intensity: number): number {
  return roundHalfUp(intensity * 100, 1);
}

/** Looks a percentage up in the server's table. The app never computes a load. */
export function getSetLoadKg(
  exerciseId: string,
  set: Pick<PrescribedSet, 'pct1RM' | 'loadKg'>,
  { loads }: PrescriptionLookup
): number | null {
  if (set.pct1RM === null || !loads) return set.loadKg;
  const percent = convertToPercent(Math.min(set.pct1RM, loads.pctCap));
  const table = loads.tablesByExerciseId.get(exerciseId);
  return table?.loadsKg[Math.floor(percent) - 1] ?? null;
}

export function getSetLoadWarning(
  exerciseId: string,
  set: Pick<PrescribedSet, 'pct1RM' | 'loadKg'>,
  lookup: PrescriptionLookup
): LoadWarning | null {
  const { loads, exercisesById } = lookup;
  if (!loads) return null;
  const loadKg = getSetLoadKg(exerciseId, set, lookup);
  if (loadKg === null) {
    if (set.pct1RM === null) return null;
    return loads.tablesByExerciseId.has(exerciseId)
      ? 'rounds_to_zero'
      : 'no_one_rep_max';
  }
  const isBarbell = exercisesById.get(exerciseId)?.equipment === 'barbell';
  return isBarbell && loadKg < loads.emptyBarKg ? 'below_empty_bar' : null;
}

export function getExerciseLoadWarning(
  { exerciseId, sets }: PrescribedExercise,
  lookup: PrescriptionLookup
): LoadWarning | null {
  const warnings = sets.map((set) =>
    getSetLoadWarning(exerciseId, set, lookup)
  );
  return warnings.find((warning) => warning !== null) ?? null;
}

/** True when a working set of a weighted lift has no load. */
export function hasBlankLoad(
  { exerciseId, sets }: PrescribedExercise,
  lookup: PrescriptionLookup
): boolean {
  return (
    lookup.exercisesById.get(exerciseId)?.loadType === 'weight' &&
    sets.some(
      (set) =>
        set.kind !== 'warm_up' && getSetLoadKg(exerciseId, set, lookup) === null
    )
  );
}
