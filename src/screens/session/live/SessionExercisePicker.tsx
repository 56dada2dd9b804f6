import { useIntake } from '../../../hooks/queries/intake';
import { useLastValues } from '../../../hooks/queries/lastValues';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { createId } from '../../../services/ids';
import type { SessionEntry, SessionExercise } from '../../../types/liveSession';
import {
  addEntries,
  createEntry,
  swapEntry,
} from '../../../utils/session/entryEdits';
import { ExercisePicker } from '../../library/ExercisePicker';
import { useSessionControls } from './liveSessionContext';

type SessionExercisePickerProps = {
  mode: 'single' | 'multiple';
  /** The entry to swap. Without it, the selection is added. */
  replacedEntry?: SessionEntry;
  isVisible: boolean;
  onClose: () => void;
};

export function SessionExercisePicker({
  replacedEntry,
  ...pickerProps
}: SessionExercisePickerProps) {
  const { athleteId, editSession } = useSessionControls();
  const { defaultRestSec } = useCurrentUser();
  const lastValues = useLastValues(athleteId).data?.items;
  const availableEquipment = useIntake(athleteId).data?.equipment;

  function selectExercises(exercises: SessionExercise[]) {
    const entries = exercises.map(
      ({ id, name, primaryMuscle, secondaryMuscles, equipment, loadType }) => ({
        ...createEntry(
          createId(),
          { id, name, primaryMuscle, secondaryMuscles, equipment, loadType },
          lastValues?.find(({ exerciseId }) => exerciseId === id) ?? null
        ),
        restSec: defaultRestSec,
      })
    );
    const [substitute] = entries;
    editSession((session) =>
      replacedEntry && substitute
        ? swapEntry(session, replacedEntry.id, substitute)
        : addEntries(session, entries)
    );
    pickerProps.onClose();
  }

  return (
    <ExercisePicker
      {...pickerProps}
      userId={athleteId}
      initialMuscle={replacedEntry?.exercise.primaryMuscle}
      availableEquipment={replacedEntry && availableEquipment}
      onSelect={selectExercises}
    />
  );
}
