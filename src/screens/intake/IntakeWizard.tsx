import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackButton, Screen } from '../../components/layout';
import {
  AppText,
  Banner,
  Button,
  FieldError,
  ProgressBar,
  Row,
  TextLink,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { getErrorMessage } from '../../i18n/errorMessages';
import { INTAKE_STEPS } from '../../schemas/intakeForm';
import { sizes } from '../../theme';
import { IntakeStepFields } from './IntakeStepFields';
import { useIntakeWizard } from './useIntakeWizard';

type IntakeWizardProps = {
  userId: string;
  /** Called once the intake is saved, or when the user leaves it for later. */
  onExit: () => void;
};

export function IntakeWizard({ userId, onExit }: IntakeWizardProps) {
  const { t } = useTranslation();
  const isOwnIntake = useCurrentUser().id === userId;
  const {
    form,
    step,
    stepNumber,
    isLastStep,
    saveIntake,
    goToNextStep,
    goToPreviousStep,
  } = useIntakeWizard(userId, onExit);
  const foodCount = useWatch({
    control: form.control,
    name: 'confirmedFoodIds',
  }).length;
  const continueLabel =
    step === 'foods' && foodCount > 0
      ? t('intake.continueWithFoods', { count: foodCount })
      : t(isLastStep ? 'intake.finish' : 'common.continue');

  const header = (
    <Row style={styles.header}>
      {goToPreviousStep && <BackButton onPress={goToPreviousStep} />}
      <ProgressBar
        isFlexible
        label={t('intake.progressLabel')}
        progress={stepNumber / INTAKE_STEPS.length}
      />
      <AppText variant="small" tone="secondary">
        {t('intake.progress', { step: stepNumber, total: INTAKE_STEPS.length })}
      </AppText>
      <TextLink label={t('intake.later')} onPress={onExit} />
    </Row>
  );
  const footer = (
    <>
      {step === 'health' && form.formState.errors.healthAnswers && (
        <FieldError message={t('intake.health.incomplete')} />
      )}
      {isLastStep && saveIntake.error && (
        <Banner tone="danger" title={getErrorMessage(saveIntake.error)} />
      )}
      <Button
        label={continueLabel}
        isLoading={saveIntake.isPending}
        onPress={goToNextStep}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      {/* The key returns each step to the top of the screen. */}
      <Screen key={step} header={header} footer={footer}>
        {!isOwnIntake && (
          <Banner tone="neutral" icon="person" title={t('intake.onBehalf')} />
        )}
        <IntakeStepFields step={step} />
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
});
