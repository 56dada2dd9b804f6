import { useLastValues } from '../../hooks/queries/lastValues';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { createId } from '../../services/ids';
import type { SessionEntry, SessionExercise } from '../../types/liveSession';
import { createEntry } from '../../utils/session/entryEdits';

/** Returns a function that builds an unplanned entry, prefilled with the athlete's last values. */
export function useEntryBuilder(athleteId: string) {
  const { defaultRestSec } = useCurrentUser();
  const lastValues = useLastValues(athleteId).data?.items;

  // A library exercise has further fields, which the stored session does not need.
  return ({
    id,
    name,
    primaryMuscle,
    secondaryMuscles,
    equipment,
    loadType,
  }: SessionExercise): SessionEntry => ({
    ...createEntry(
      createId(),
      { id, name, primaryMuscle, secondaryMuscles, equipment, loadType },
      lastValues?.find(({ exerciseId }) => exerciseId === id) ?? null
    ),
    restSec: defaultRestSec,
  });
}
