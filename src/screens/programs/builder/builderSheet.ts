import type {
  BuilderWeek,
  DayAddress,
  ExerciseAddress,
  WeekAddress,
} from '../../../utils/programs/builderDocument';
import type { SetAddress } from '../../../utils/programs/setEdits';
import type { PrescriptionLookup } from '../../../utils/programs/setLoads';

export type BuilderSheet =
  | { type: 'programMenu' | 'details' | 'publish' | 'conflict' }
  | { type: 'delete' | 'assign' | 'referral' }
  | { type: 'weekMenu'; address: WeekAddress }
  | { type: 'dayMenu' | 'renameDay' | 'addExercises'; address: DayAddress }
  | { type: 'exerciseMenu'; address: ExerciseAddress }
  | {
      type: 'replaceExercise';
      address: ExerciseAddress;
      scope: 'day' | 'program';
    }
  | { type: 'set'; address: SetAddress };

export type EditWeeks = (
  transform: (weeks: BuilderWeek[]) => BuilderWeek[]
) => void;

/** The props of each sheet that edits the part of a program at `address`. */
export type EditSheetProps<Address> = {
  isVisible: boolean;
  onClose: () => void;
  address: Address;
  weeks: BuilderWeek[];
  lookup: PrescriptionLookup;
  editWeeks: EditWeeks;
  openSheet: (sheet: BuilderSheet) => void;
};
