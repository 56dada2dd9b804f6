import { useIntake } from '../../../hooks/queries/intake';
import type { SessionEntry, SessionExercise } from '../../../types/liveSession';
import { addEntries, swapEntry } from '../../../utils/session/entryEdits';
import { ExercisePicker } from '../../library/ExercisePicker';
import { useEntryBuilder } from '../useEntryBuilder';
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
  const buildEntry = useEntryBuilder(athleteId);
  const availableEquipment = useIntake(athleteId).data?.equipment;

  function selectExercises(exercises: SessionExercise[]) {
    const entries = exercises.map(buildEntry);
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
