import { useMemo } from 'react';

import { useExerciseLibrary } from '../../../hooks/queries/exercises';
import { useLoadTables } from '../../../hooks/queries/programs';
import type { PrescriptionLookup } from '../../../utils/programs/setLoads';
import type { WeightUnit } from '../../../utils/weight';

type LiveLoadOptions = { athleteId: string | null; pctCap: number };

/**
 * Returns the exercise library's query, with a lookup as its data. With `liveLoads`, loads
 * follow the athlete's current 1RMs instead of those stored with the program.
 */
export function usePrescriptionLookup(
  unit: WeightUnit,
  liveLoads?: LiveLoadOptions
) {
  const library = useExerciseLibrary();
  const exercisesById = library.data?.byId;
  const tables = useLoadTables(liveLoads?.athleteId ?? null).data;
  const pctCap = liveLoads?.pctCap;

  const data = useMemo((): PrescriptionLookup | undefined => {
    if (!exercisesById) return undefined;
    if (!tables || pctCap === undefined) return { exercisesById, unit };
    const tablesByExerciseId = new Map(
      tables.items.map((table) => [table.exerciseId, table])
    );
    return {
      exercisesById,
      unit: tables.unit,
      loads: { tablesByExerciseId, emptyBarKg: tables.emptyBarKg, pctCap },
    };
  }, [exercisesById, tables, unit, pctCap]);

  const { isError, isFetching, refetch } = library;
  return { data, isError, isFetching, refetch };
}
