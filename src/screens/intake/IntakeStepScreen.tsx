import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components/layout';
import { Banner, Button, useSnackbar } from '../../components/ui';
import { useIntake, useSaveIntake } from '../../hooks/queries/intake';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import { intakeSchema, type IntakeValues } from '../../schemas/intakeForm';
import { DiscardChangesGuard } from '../fields/DiscardChangesGuard';
import { IntakeStepFields } from './IntakeStepFields';

/** Edits one topic of an intake that the previous screen has loaded. */
export function IntakeStepScreen({
  navigation,
  route,
}: RootScreenProps<'IntakeStep'>) {
  const { t } = useTranslation();
  const { userId, step } = route.params;
  const showSnackbar = useSnackbar();
  const saveIntake = useSaveIntake(userId);
  const form = useForm<IntakeValues>({
    resolver: zodResolver(intakeSchema),
    defaultValues: useIntake(userId).data ?? undefined,
  });

  useEffect(() => {
    if (saveIntake.isSuccess) {
      showSnackbar(t('intake.saved'));
      navigation.goBack();
    }
  }, [navigation, saveIntake.isSuccess, showSnackbar, t]);

  const footer = (
    <>
      {saveIntake.error && (
        <Banner tone="danger" title={getErrorMessage(saveIntake.error)} />
      )}
      <Button
        label={t('common.save')}
        isLoading={saveIntake.isPending}
        onPress={form.handleSubmit((values) => saveIntake.mutate(values))}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={<StackHeader onBack={navigation.goBack} />}
        footer={footer}
      >
        <IntakeStepFields step={step} />
      </Screen>
      <DiscardChangesGuard
        isDirty={form.formState.isDirty && !saveIntake.isSuccess}
      />
    </FormProvider>
  );
}
