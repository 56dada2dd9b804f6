import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/ui';
import type { PrescribedExercise } from '../../../types/programs';
import { MAX_SETS_PER_EXERCISE } from '../../../utils/programs/builderDocument';
import {
  formatSetChip,
  getExerciseName,
} from '../../../utils/programs/prescriptionText';
import type { PrescriptionLookup } from '../../../utils/programs/setLoads';
import { groupIntoRuns } from '../../../utils/runs';
import { AddSetChip, SetChip } from './SetChip';

type SetChipListProps = { row: PrescribedExercise; lookup: PrescriptionLookup };

export type SetEditing = {
  onEditSet: (setIndex: number) => void;
  onAddSet: () => void;
};

/** One chip for each set, which opens the set editor. */
export function EditableSetChips({
  row: { exerciseId, sets },
  lookup,
  onEditSet,
  onAddSet,
}: SetChipListProps & SetEditing) {
  const { t } = useTranslation();
  const name = getExerciseName(exerciseId, lookup);

  return (
    <Row gap="sm" isWrapping>
      {sets.map((set, setIndex) => (
        <SetChip
          key={setIndex}
          kind={set.kind}
          text={formatSetChip(exerciseId, set, lookup, { hasUnit: false })}
          accessibilityLabel={t('programs.set.label', {
            name,
            number: setIndex + 1,
            kind: t(`enums.setKind.${set.kind}`),
            text: formatSetChip(exerciseId, set, lookup, { hasUnit: true }),
          })}
          onPress={() => onEditSet(setIndex)}
        />
      ))}
      {sets.length < MAX_SETS_PER_EXERCISE && (
        <AddSetChip
          accessibilityLabel={t('programs.set.add', { name })}
          onPress={onAddSet}
        />
      )}
    </Row>
  );
}

/** One chip for each run of equal sets. */
export function GroupedSetChips({
  row: { exerciseId, sets },
  lookup,
}: SetChipListProps) {
  const { t } = useTranslation();
  const runs = groupIntoRuns(
    sets.map((set) => ({
      kind: set.kind,
      text: formatSetChip(exerciseId, set, lookup, { hasUnit: true }),
    })),
    ({ kind, text }) => `${kind} ${text}`
  );

  return (
    <Row gap="sm" isWrapping>
      {runs.map(({ item: { kind, text }, firstIndex, count }) => (
        <SetChip
          key={firstIndex}
          kind={kind}
          prefix={t('programs.setCount', { count })}
          text={text}
          accessibilityLabel={t('programs.set.groupLabel', {
            name: getExerciseName(exerciseId, lookup),
            sets: t('programs.setCount', { count }),
            kind: t(`enums.setKind.${kind}`),
            text,
          })}
        />
      ))}
    </Row>
  );
}
