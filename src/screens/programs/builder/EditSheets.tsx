import { createId } from '../../../services/ids';
import type { Program } from '../../../types/programs';
import { findExercise } from '../../../utils/programs/builderDocument';
import {
  addExercises,
  replaceExercise,
} from '../../../utils/programs/exerciseEdits';
import { ExercisePicker } from '../../library/ExercisePicker';
import { PrescribedSetSheet } from '../setEditor/PrescribedSetSheet';
import type { BuilderSheet, EditSheetProps } from './builderSheet';
import { DayMenu } from './DayMenu';
import { ExerciseMenu } from './ExerciseMenu';
import { RenameDaySheet } from './RenameDaySheet';
import { WeekMenu, type WeekSelection } from './WeekMenu';

type EditSheetsProps = Omit<EditSheetProps<never>, 'address'> &
  WeekSelection & {
    sheet: Extract<BuilderSheet, { address: unknown }>;
    program: Program;
  };

/** Renders the sheet that edits a week, a day, an exercise or a set. */
export function EditSheets({ sheet, program, ...props }: EditSheetsProps) {
  const { isVisible, onClose, weeks, lookup, editWeeks } = props;
  const athleteId = program.athleteId ?? undefined;
  const pickerProps = { isVisible, onClose, userId: athleteId };

  switch (sheet.type) {
    case 'weekMenu':
      return <WeekMenu {...props} address={sheet.address} />;
    case 'dayMenu':
      return <DayMenu {...props} address={sheet.address} />;
    case 'renameDay':
      return <RenameDaySheet {...props} address={sheet.address} />;
    case 'exerciseMenu':
      return (
        <ExerciseMenu
          {...props}
          address={sheet.address}
          athleteId={athleteId}
        />
      );
    case 'set':
      return (
        <PrescribedSetSheet
          {...props}
          address={sheet.address}
          program={program}
        />
      );
    case 'addExercises':
      return (
        <ExercisePicker
          {...pickerProps}
          mode="multiple"
          onSelect={(exercises) => {
            editWeeks((current) =>
              addExercises(current, sheet.address, exercises, createId)
            );
            onClose();
          }}
        />
      );
    case 'replaceExercise': {
      const { address, scope } = sheet;
      const exerciseId = findExercise(weeks, address)?.exerciseId;
      const previous = lookup.exercisesById.get(exerciseId ?? '');
      return (
        <ExercisePicker
          {...pickerProps}
          mode="single"
          initialMuscle={previous?.primaryMuscle}
          onSelect={([next]) => {
            if (previous && next) {
              editWeeks((current) =>
                replaceExercise(current, address, { previous, next, scope })
              );
            }
            onClose();
          }}
        />
      );
    }
  }
}
