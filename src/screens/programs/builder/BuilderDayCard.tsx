import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Divider, IconButton } from '../../../components/ui';
import {
  type BuilderDay,
  MAX_EXERCISES_PER_DAY,
  type WeekAddress,
} from '../../../utils/programs/builderDocument';
import { appendSet } from '../../../utils/programs/setEdits';
import type { PrescriptionLookup } from '../../../utils/programs/setLoads';
import { DayCardFrame } from '../prescription/DayCardFrame';
import { PrescribedExerciseRow } from '../prescription/PrescribedExerciseRow';
import type { BuilderSheet, EditWeeks } from './builderSheet';
import { duplicateDayWithNewTitle } from './dayActions';

type BuilderDayCardProps = WeekAddress & {
  day: BuilderDay;
  dayIndex: number;
  canDuplicate: boolean;
  lookup: PrescriptionLookup;
  editWeeks: EditWeeks;
  openSheet: (sheet: BuilderSheet) => void;
};

/** Memoized: an edit keeps the identity of every other day, so those do not re-render. */
export const BuilderDayCard = memo(function BuilderDayCard({
  day,
  dayIndex,
  weekIndex,
  isRepeated,
  canDuplicate,
  lookup,
  editWeeks,
  openSheet,
}: BuilderDayCardProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(
    dayIndex === 0 || day.exercises.length === 0
  );
  const address = { weekIndex, isRepeated, dayId: day.id };
  const name = day.title;

  const actions = (
    <>
      <IconButton
        icon="copy-outline"
        variant="plain"
        tone="secondary"
        label={t('programs.day.duplicateNamed', { name })}
        isDisabled={!canDuplicate}
        onPress={() =>
          editWeeks((weeks) => duplicateDayWithNewTitle(weeks, address))
        }
      />
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        tone="secondary"
        label={t('programs.optionsFor', { name })}
        onPress={() => openSheet({ type: 'dayMenu', address })}
      />
    </>
  );

  return (
    <DayCardFrame
      day={day}
      dayIndex={dayIndex}
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}
      actions={actions}
    >
      {day.exercises.map((row, rowIndex) => {
        const rowAddress = { ...address, rowId: row.id };
        const onEditSet = (setIndex: number) =>
          openSheet({ type: 'set', address: { ...rowAddress, setIndex } });
        const workingSetIndex = row.sets.findIndex(
          (set) => set.kind !== 'warm_up'
        );
        return (
          <PrescribedExerciseRow
            key={row.id}
            row={row}
            lookup={lookup}
            isSupersetWithPrevious={
              day.exercises[rowIndex - 1]?.isSupersetWithNext ?? false
            }
            onPress={() => onEditSet(Math.max(workingSetIndex, 0))}
            editing={{
              onEditSet,
              onAddSet: () =>
                editWeeks((weeks) => appendSet(weeks, rowAddress)),
              onOpenMenu: () =>
                openSheet({ type: 'exerciseMenu', address: rowAddress }),
            }}
          />
        );
      })}
      <Divider />
      <Button
        variant="text"
        icon="add"
        label={t('programs.exercise.add')}
        accessibilityLabel={t('programs.exercise.addTo', { name })}
        isDisabled={day.exercises.length >= MAX_EXERCISES_PER_DAY}
        onPress={() => openSheet({ type: 'addExercises', address })}
      />
    </DayCardFrame>
  );
});
