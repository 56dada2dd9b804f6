import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Column,
  FieldError,
  type IconName,
  OptionCard,
} from '../../../components/ui';
import { intakeSchema, type IntakeValues } from '../../../schemas/intakeForm';

type ChoiceName = 'goal' | 'experience' | 'aiConsent';

type ChoiceFieldProps<Name extends ChoiceName> = {
  name: Name;
  options: {
    value: IntakeValues[Name];
    title: string;
    description: string;
    icon?: IconName;
  }[];
};

function ChoiceField<Name extends ChoiceName>({
  name,
  options,
}: ChoiceFieldProps<Name>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<IntakeValues, ChoiceName>({
    name,
  });

  return (
    <Column role="radiogroup">
      <FieldError message={fieldState.error && t('intake.chooseOne')} />
      {options.map(({ value, ...option }) => (
        <OptionCard
          key={String(value)}
          {...option}
          isSelected={field.value === value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </Column>
  );
}

const GOAL_ICONS = {
  fat_loss: 'flame',
  gain: 'trending-up',
  strength: 'barbell',
  maintain: 'heart',
} as const;

export function GoalStep() {
  const { t } = useTranslation();
  const options = intakeSchema.shape.goal.options.map((value) => ({
    value,
    icon: GOAL_ICONS[value],
    title: t(`enums.goal.${value}`),
    description: t(`intake.goalHints.${value}`),
  }));

  return <ChoiceField name="goal" options={options} />;
}

const EXPERIENCE_ICONS = {
  novice: 'leaf',
  intermediate: 'barbell',
  advanced: 'trophy',
} as const;

export function ExperienceStep() {
  const { t } = useTranslation();
  const options = intakeSchema.shape.experience.options.map((value) => ({
    value,
    icon: EXPERIENCE_ICONS[value],
    title: t(`enums.experience.${value}`),
    description: t(`intake.experienceHints.${value}`),
  }));

  return <ChoiceField name="experience" options={options} />;
}

export function ConsentStep() {
  const { t } = useTranslation();

  return (
    <ChoiceField
      name="aiConsent"
      options={[
        {
          value: true,
          icon: 'sparkles',
          title: t('intake.consent.allow'),
          description: t('intake.consent.allowHint'),
        },
        {
          value: false,
          icon: 'create',
          title: t('intake.consent.deny'),
          description: t('intake.consent.denyHint'),
        },
      ]}
    />
  );
}
