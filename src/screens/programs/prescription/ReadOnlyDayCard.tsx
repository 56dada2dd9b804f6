import { type ReactNode, useState } from 'react';

import type { BuilderDay } from '../../../utils/programs/builderDocument';
import type { PrescriptionLookup } from '../../../utils/programs/setLoads';
import { DayCardFrame } from './DayCardFrame';
import { PrescribedExerciseRow } from './PrescribedExerciseRow';

type ReadOnlyDayCardProps = {
  day: BuilderDay;
  dayIndex: number;
  lookup: PrescriptionLookup;
  isInitiallyExpanded: boolean;
  onOpenExercise?: (exerciseId: string) => void;
  isInset?: boolean;
  badge?: ReactNode;
  footer?: ReactNode;
};

export function ReadOnlyDayCard({
  lookup,
  isInitiallyExpanded,
  onOpenExercise,
  footer,
  ...frameProps
}: ReadOnlyDayCardProps) {
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const isExpanded = isExpandedByUser ?? isInitiallyExpanded;
  const { day } = frameProps;

  return (
    <DayCardFrame
      {...frameProps}
      isExpanded={isExpanded}
      onToggle={() => setIsExpandedByUser(!isExpanded)}
    >
      {day.exercises.map((row, rowIndex) => (
        <PrescribedExerciseRow
          key={row.id}
          row={row}
          lookup={lookup}
          isSupersetWithPrevious={
            day.exercises[rowIndex - 1]?.isSupersetWithNext ?? false
          }
          onPress={onOpenExercise && (() => onOpenExercise(row.exerciseId))}
        />
      ))}
      {footer}
    </DayCardFrame>
  );
}
