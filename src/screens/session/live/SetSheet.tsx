import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ConfirmationSheet,
  FieldFrame,
  IconButton,
  Row,
  SegmentedControl,
  Stepper,
  useSnackbar,
} from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import { MAX_REPS } from '../../../schemas/limits';
import { getMaxWeight, MAX_SET_SECONDS } from '../../../schemas/loggedSet';
import { createId } from '../../../services/ids';
import type { SessionEntry, SetRow } from '../../../types/liveSession';
import { formatNumber } from '../../../utils/numbers';
import { getPreviousSet } from '../../../utils/session/prefill';
import { deleteRow, restoreRow } from '../../../utils/session/rowEdits';
import {
  formatSetName,
  formatSetValues,
} from '../../../utils/session/sessionText';
import { joinDetails } from '../../../utils/text';
import { formatWeight } from '../../../utils/weight';
import { type SetField, useSessionControls } from './liveSessionContext';
import { RpeSelector } from './RpeSelector';
import { useSetForm } from './useSetForm';

const SET_KINDS = ['working', 'warm_up', 'drop', 'failure'] as const;
const WEIGHT_STEPS = { kg: 2.5, lb: 5 };
const SECONDS_STEP = 5;

type SetSheetProps = {
  entry: SessionEntry;
  row: SetRow;
  focusedField?: SetField;
  isVisible: boolean;
  onClose: () => void;
};

/** Edits one row above the keyboard, wherever that row is in the list. */
export function SetSheet({
  entry,
  row,
  focusedField,
  isVisible,
  onClose,
}: SetSheetProps) {
  const { t } = useTranslation();
  const unit = useUnits();
  const showSnackbar = useSnackbar();
  const { editSession } = useSessionControls();
  const form = useSetForm(entry, row, onClose);
  const { name: exercise, loadType } = entry.exercise;
  const previousSet = getPreviousSet(entry, row);
  const subtitle = [
    formatSetName(entry, row),
    previousSet &&
      t('session.set.previous', {
        values: formatSetValues(previousSet, loadType, unit),
      }),
  ];

  function deleteSet() {
    editSession((session) => deleteRow(session, row.id));
    onClose();
    showSnackbar(t('session.set.deleted'), {
      onUndo: () =>
        editSession((session) => restoreRow(session, entry, row, createId())),
    });
  }

  function renderStepper(
    name: SetField,
    label: string,
    step: number,
    min: number,
    max: number
  ) {
    return (
      <Controller
        control={form.control}
        name={name}
        render={({ field, fieldState }) => (
          <Stepper
            {...{ label, step, min, max }}
            value={field.value}
            onChange={field.onChange}
            onType={field.onChange}
            isInteger={name === 'amount'}
            autoFocus={name === focusedField}
            error={
              fieldState.error &&
              t('session.set.outOfRange', { min, max: formatNumber(max) })
            }
            isFlexible
          />
        )}
      />
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={form.close}
      title={exercise}
      subtitle={joinDetails(subtitle)}
      trailing={
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('session.set.delete')}
          onPress={deleteSet}
        />
      }
      footer={
        <Button
          label={t(row.loggedSet ? 'common.save' : 'session.set.log')}
          icon="checkmark"
          onPress={form.submit}
        />
      }
    >
      <Row gap="sm" align="flex-start">
        {renderStepper(
          'weight',
          t(`session.set.weight.${loadType}`, { unit }),
          WEIGHT_STEPS[unit],
          0,
          getMaxWeight(unit)
        )}
        {form.isTimed
          ? renderStepper(
              'amount',
              t('session.set.seconds'),
              SECONDS_STEP,
              1,
              MAX_SET_SECONDS
            )
          : renderStepper('amount', t('session.columns.reps'), 1, 1, MAX_REPS)}
      </Row>
      <Controller
        control={form.control}
        name="rpe"
        render={({ field }) => (
          <RpeSelector value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={form.control}
        name="kind"
        render={({ field }) => (
          <FieldFrame label={t('session.set.kind')}>
            <SegmentedControl
              role="radio"
              accessibilityLabel={t('session.set.kind')}
              options={SET_KINDS.map((kind) => ({
                value: kind,
                label: t(`enums.setKind.${kind}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </FieldFrame>
        )}
      />
      <ConfirmationSheet
        isVisible={form.unconfirmedWeightKg !== undefined}
        onClose={form.rejectWeight}
        tone="warning"
        title={t('session.set.implausibleTitle', {
          weight: formatWeight(form.unconfirmedWeightKg ?? 0, unit),
        })}
        message={t('session.set.implausibleMessage', { exercise })}
        confirmLabel={t('session.set.implausibleConfirm')}
        cancelLabel={t('session.set.implausibleCancel')}
        onConfirm={form.confirmWeight}
      />
    </BottomSheet>
  );
}
