import type { PrescribedSet } from '../../types/programs';
import { roundHalfUp } from '../numbers';
import { convertFromKg, convertToKg, type WeightUnit } from '../weight';
import { DEFAULT_HOLD_SECONDS, DEFAULT_INTENSITY } from './defaultSets';
import type { SetEdit, SetEditScope } from './setEdits';
import { convertToPercent } from './setLoads';

const DEFAULT_REPS = 10;

export const PLATE_STEP_BY_UNIT = { kg: 2.5, lb: 5 } as const;

/** The set editor's values. `load` and `weeklyLoadIncrement` are in the athlete's unit. */
export type SetFormValues = Pick<
  PrescribedSet,
  'type' | 'kind' | 'restSec' | 'tempo' | 'note'
> & {
  bottomReps: number;
  topReps: number;
  seconds: number;
  loadMode: 'percent' | 'fixed';
  percent: number;
  load: number | null;
  scope: SetEditScope;
  weeklyPercentIncrement: number;
  weeklyLoadIncrement: number;
};

export function createSetFormValues(
  set: PrescribedSet,
  context: { loadKg: number | null; unit: WeightUnit; scope: SetEditScope }
): SetFormValues {
  const reps = set.reps ?? DEFAULT_REPS;
  const { loadKg, unit, scope } = context;
  return {
    type: set.type,
    kind: set.kind,
    restSec: set.restSec,
    tempo: set.tempo,
    note: set.note,
    bottomReps: set.repRange?.[0] ?? reps,
    topReps: set.repRange?.[1] ?? reps,
    seconds: set.seconds ?? DEFAULT_HOLD_SECONDS,
    loadMode: set.pct1RM === null ? 'fixed' : 'percent',
    percent: convertToPercent(set.pct1RM ?? DEFAULT_INTENSITY),
    load: loadKg === null ? null : convertFromKg(loadKg, unit),
    scope,
    weeklyPercentIncrement: 0,
    weeklyLoadIncrement: 0,
  };
}

export function convertToSetEdit(
  values: SetFormValues,
  unit: WeightUnit
): SetEdit {
  const { type, kind, restSec, bottomReps, topReps, load, scope } = values;
  const isTimed = type === 'timed';
  const isRange = topReps > bottomReps;
  const isPercent = values.loadMode === 'percent';
  return {
    set: {
      type,
      kind,
      reps: isTimed || isRange ? null : bottomReps,
      repRange: !isTimed && isRange ? [bottomReps, topReps] : null,
      seconds: isTimed ? values.seconds : null,
      pct1RM: isPercent ? roundHalfUp(values.percent / 100, 3) : null,
      loadKg: !isPercent && load ? convertToKg(load, unit) : null,
      tempo: values.tempo.trim(),
      restSec,
      note: values.note.trim(),
    },
    scope,
    // Rounding one step to grams would make 15 steps of 5 lb drift from 75 lb.
    weeklyIncrement: isPercent
      ? values.weeklyPercentIncrement / 100
      : convertToKg(values.weeklyLoadIncrement * 1000, unit) / 1000,
  };
}
