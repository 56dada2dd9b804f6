import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import type { IntakeStep } from '../../schemas/intakeForm';
import { FormIntro } from '../fields/FormIntro';
import { BodyStep } from './steps/BodyStep';
import { ConsentStep, ExperienceStep, GoalStep } from './steps/choiceSteps';
import { DietStep, FoodsStep } from './steps/dietSteps';
import { HealthStep } from './steps/HealthStep';
import { ScheduleStep } from './steps/ScheduleStep';
import { EquipmentStep, InjuriesStep } from './steps/trainingSteps';

const STEP_COMPONENTS: Record<IntakeStep, ComponentType> = {
  goal: GoalStep,
  body: BodyStep,
  experience: ExperienceStep,
  schedule: ScheduleStep,
  equipment: EquipmentStep,
  injuries: InjuriesStep,
  diet: DietStep,
  foods: FoodsStep,
  health: HealthStep,
  consent: ConsentStep,
};

type IntakeStepFieldsProps = { step: IntakeStep };

/** Needs a `FormProvider` with the intake's form. */
export function IntakeStepFields({ step }: IntakeStepFieldsProps) {
  const { t } = useTranslation();
  const StepComponent = STEP_COMPONENTS[step];

  return (
    <>
      <FormIntro title={t(`intake.steps.${step}.title`)}>
        {t(`intake.steps.${step}.hint`)}
      </FormIntro>
      <StepComponent />
    </>
  );
}
