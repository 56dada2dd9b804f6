import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ExerciseThumbnail,
  FormTextField,
  IconButton,
  Row,
  SegmentedControl,
} from '../../../components/ui';
import { MAX_REST_SECONDS } from '../../../schemas/limits';
import type {
  PrescribedExercise,
  PrescribedSet,
  Program,
} from '../../../types/programs';
import { getFirstName } from '../../../utils/clientNames';
import { formatTimer } from '../../../utils/durations';
import { findExercise } from '../../../utils/programs/builderDocument';
import { getExerciseName } from '../../../utils/programs/prescriptionText';
import { formatOneRepMax } from '../../../utils/programs/programText';
import {
  applySetEdit,
  areSetsUniform,
  deleteSet,
  listSetsOfSameKind,
  type SetAddress,
} from '../../../utils/programs/setEdits';
import {
  convertToSetEdit,
  createSetFormValues,
} from '../../../utils/programs/setForm';
import { getSetLoadKg } from '../../../utils/programs/setLoads';
import { joinDetails } from '../../../utils/text';
import { DiscardChangesSheet } from '../../fields/DiscardChangesGuard';
import { OneRepMaxSheet } from '../../library/OneRepMaxSheet';
import type { EditSheetProps } from '../builder/builderSheet';
import { LoadFields } from './LoadFields';
import { ScopeFields } from './ScopeFields';
import { SetStepper } from './SetStepper';
import { TargetFields } from './TargetFields';

const MAX_TEMPO_LENGTH = 20;
const MAX_SET_NOTE_LENGTH = 500;
const SET_KINDS = ['working', 'warm_up', 'drop', 'failure'] as const;

type PrescribedSetSheetProps = EditSheetProps<SetAddress> & {
  program: Program;
};

export function PrescribedSetSheet(props: PrescribedSetSheetProps) {
  // The row is read once, so that a deleted set stays on the sheet while it closes.
  const [row] = useState(() => findExercise(props.weeks, props.address));
  const set = row?.sets[props.address.setIndex];

  return row && set ? <SetForm {...props} row={row} set={set} /> : null;
}

function SetForm({
  isVisible,
  onClose,
  address,
  weeks,
  lookup,
  editWeeks,
  program: { athleteId, clientName },
  row: { exerciseId, sets },
  set,
}: PrescribedSetSheetProps & { row: PrescribedExercise; set: PrescribedSet }) {
  const { t } = useTranslation();
  const [isOneRepMaxVisible, setIsOneRepMaxVisible] = useState(false);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const { unit } = lookup;
  const similarSets = listSetsOfSameKind(sets, address.setIndex);
  const form = useForm({
    defaultValues: createSetFormValues(set, {
      loadKg: getSetLoadKg(exerciseId, set, lookup),
      unit,
      scope:
        similarSets.length > 1 && areSetsUniform(similarSets)
          ? 'exercise'
          : 'set',
    }),
  });
  const { control } = form;
  const { dirtyFields } = form.formState;
  const hasTypedText = dirtyFields.note || dirtyFields.tempo;
  const table = lookup.loads?.tablesByExerciseId.get(exerciseId);

  const apply = form.handleSubmit((values) => {
    const edit = convertToSetEdit(values, unit);
    editWeeks((current) => applySetEdit(current, address, edit));
    onClose();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={hasTypedText ? () => setIsDiscardVisible(true) : onClose}
      title={getExerciseName(exerciseId, lookup)}
      subtitle={joinDetails([
        t('programs.set.position', {
          number: address.setIndex + 1,
          total: sets.length,
        }),
        table && formatOneRepMax(table, unit),
      ])}
      leading={
        <ExerciseThumbnail
          muscle={lookup.exercisesById.get(exerciseId)?.primaryMuscle}
        />
      }
      trailing={
        <IconButton
          icon="trash-outline"
          label={t('programs.set.delete')}
          onPress={() => {
            editWeeks((current) => deleteSet(current, address));
            onClose();
          }}
        />
      }
      footer={
        <>
          <ScopeFields
            form={form}
            setCount={similarSets.length}
            weekCount={weeks.length}
            unit={unit}
          />
          <Button label={t('programs.set.apply')} onPress={apply} />
        </>
      }
    >
      <TargetFields form={form} />
      <LoadFields
        form={form}
        exerciseId={exerciseId}
        lookup={lookup}
        onEditOneRepMax={() => setIsOneRepMaxVisible(true)}
      />
      <Row align="flex-start">
        <SetStepper
          control={control}
          name="restSec"
          label={t('programs.set.rest')}
          max={MAX_REST_SECONDS}
          step={15}
          formatValue={formatTimer}
        />
        <FormTextField
          isFlexible
          control={control}
          name="tempo"
          label={t('programs.set.tempo')}
          placeholder={t('programs.set.tempoExample')}
          maxLength={MAX_TEMPO_LENGTH}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
      </Row>
      <FormTextField
        control={control}
        name="note"
        isLabelHidden
        icon="chatbubble-outline"
        label={t('programs.set.note')}
        placeholder={
          clientName
            ? t('programs.set.noteFor', { name: getFirstName(clientName) })
            : t('programs.set.note')
        }
        maxLength={MAX_SET_NOTE_LENGTH}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            role="radio"
            accessibilityLabel={t('programs.set.kind')}
            value={field.value}
            onChange={field.onChange}
            options={SET_KINDS.map((value) => ({
              value,
              label: t(`enums.setKind.${value}`),
            }))}
          />
        )}
      />
      <DiscardChangesSheet
        isVisible={isDiscardVisible}
        onClose={() => setIsDiscardVisible(false)}
        onDiscard={() => {
          setIsDiscardVisible(false);
          onClose();
        }}
      />
      {athleteId && (
        <OneRepMaxSheet
          userId={athleteId}
          exerciseId={exerciseId}
          isVisible={isOneRepMaxVisible}
          onClose={() => setIsOneRepMaxVisible(false)}
        />
      )}
    </BottomSheet>
  );
}
