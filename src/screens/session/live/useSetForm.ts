import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useUnits } from '../../../hooks/useCurrentUser';
import {
  createSetFormSchema,
  type SetFormInput,
  type SetFormOutput,
} from '../../../schemas/loggedSet';
import type {
  SessionEntry,
  SetKind,
  SetRow,
  SetValues,
} from '../../../types/liveSession';
import { isImplausibleWeight } from '../../../utils/session/plausibility';
import { getRowValues } from '../../../utils/session/prefill';
import { editRow } from '../../../utils/session/rowEdits';
import { completeRow } from '../../../utils/session/setCompletion';
import { convertFromKg, convertToKg } from '../../../utils/weight';
import { useSessionControls } from './liveSessionContext';

type Submission = { values: SetValues; kind: SetKind; shouldLog: boolean };

export function useSetForm(
  entry: SessionEntry,
  row: SetRow,
  onClose: () => void
) {
  const unit = useUnits();
  const { editSession, logSet } = useSessionControls();
  const [unconfirmed, setUnconfirmed] = useState<Submission | null>(null);
  const initial = getRowValues(entry, row);
  const isTimed = initial.seconds !== null;
  const initialWeight =
    initial.weightKg === null ? null : convertFromKg(initial.weightKg, unit);
  const { control, handleSubmit, formState } = useForm<
    SetFormInput,
    unknown,
    SetFormOutput
  >({
    resolver: zodResolver(createSetFormSchema(unit, isTimed)),
    defaultValues: {
      weight: initialWeight,
      amount: initial.seconds ?? initial.reps,
      rpe: initial.rpe,
      kind: row.kind,
    },
  });
  const { isDirty } = formState;

  function saveSet({ values, kind, shouldLog }: Submission) {
    if (shouldLog) {
      logSet((session, setId, nowMs) =>
        completeRow(
          editRow(session, row.id, values, kind),
          row.id,
          setId,
          nowMs
        )
      );
    } else {
      editSession((session) => editRow(session, row.id, values, kind));
    }
    setUnconfirmed(null);
    onClose();
  }

  function reviewSubmission(
    { weight, amount, rpe, kind }: SetFormOutput,
    shouldLog: boolean
  ) {
    // Converting an unchanged weight back could move it by a gram, which would be a record.
    const unchangedKg = weight === initialWeight ? initial.weightKg : null;
    const weightKg = unchangedKg ?? convertToKg(weight, unit);
    const values = {
      weightKg,
      rpe,
      reps: isTimed ? 0 : amount,
      seconds: isTimed ? amount : null,
    };
    const needsConfirmation =
      unchangedKg === null && isImplausibleWeight(entry, weightKg);
    (needsConfirmation ? setUnconfirmed : saveSet)({ values, kind, shouldLog });
  }

  return {
    control,
    isTimed,
    submit: () =>
      void handleSubmit((output) => reviewSubmission(output, !row.loggedSet))(),
    /** Closing keeps valid changes, without logging the set. */
    close: () =>
      isDirty
        ? void handleSubmit(
            (output) => reviewSubmission(output, false),
            onClose
          )()
        : onClose(),
    unconfirmedWeightKg: unconfirmed?.values.weightKg,
    confirmWeight: () => unconfirmed && saveSet(unconfirmed),
    rejectWeight: () => setUnconfirmed(null),
  };
}
