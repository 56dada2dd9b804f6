import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { useSaveIntake } from '../../hooks/queries/intake';
import {
  INITIAL_INTAKE_VALUES,
  INTAKE_STEP_FIELDS,
  INTAKE_STEPS,
  intakeSchema,
  type IntakeStep,
  type IntakeValues,
} from '../../schemas/intakeForm';
import {
  setIntakeDraft,
  useIntakeDraftStore,
} from '../../store/intakeDraftStore';

/** Walks through the steps, and keeps every answer on the device until the server has it. */
export function useIntakeWizard(userId: string, onSaved: () => void) {
  const [draft] = useState(() => useIntakeDraftStore.getState().drafts[userId]);
  const [step, setStep] = useState<IntakeStep>(draft?.step ?? 'goal');
  const saveIntake = useSaveIntake(userId);
  const form = useForm<IntakeValues>({
    resolver: zodResolver(intakeSchema),
    defaultValues: { ...INITIAL_INTAKE_VALUES, ...draft?.values },
  });
  const stepIndex = INTAKE_STEPS.indexOf(step);
  const previousStep = INTAKE_STEPS[stepIndex - 1];
  const nextStep = INTAKE_STEPS[stepIndex + 1];
  const { getValues, subscribe, trigger, getFieldState } = form;

  useEffect(() => {
    setIntakeDraft(userId, { step, values: getValues() });
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        setIntakeDraft(userId, { step, values });
        // The form revalidates by itself only after a submit, which is the last step.
        void trigger(
          INTAKE_STEP_FIELDS[step].filter((name) => getFieldState(name).invalid)
        );
      },
    });
  }, [getFieldState, getValues, step, subscribe, trigger, userId]);

  useFocusEffect(
    useCallback(() => {
      if (previousStep && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            setStep(previousStep);
            return true;
          }
        );
        return () => subscription.remove();
      }
    }, [previousStep])
  );

  async function goToNextStep() {
    Keyboard.dismiss();
    if (!(await trigger(INTAKE_STEP_FIELDS[step]))) {
      return;
    }
    if (nextStep) {
      setStep(nextStep);
      return;
    }
    saveIntake.mutate(intakeSchema.parse(getValues()), {
      onSuccess() {
        setIntakeDraft(userId, undefined);
        onSaved();
      },
    });
  }

  return {
    form,
    step,
    stepNumber: stepIndex + 1,
    isLastStep: !nextStep,
    saveIntake,
    goToNextStep,
    goToPreviousStep: previousStep && (() => setStep(previousStep)),
  };
}
