import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  IconBadge,
  type IconName,
  ListRow,
  RowGroup,
} from '../../components/ui';
import { type Intake, useHealthQuestions } from '../../hooks/queries/intake';
import { useUnits } from '../../hooks/useCurrentUser';
import { INTAKE_STEPS, type IntakeStep } from '../../schemas/intakeForm';
import { formatDate } from '../../utils/dates';
import { describeIntake } from './describeIntake';

const STEP_ICONS: Record<IntakeStep, IconName> = {
  goal: 'flag',
  body: 'body',
  experience: 'ribbon',
  schedule: 'calendar',
  equipment: 'barbell',
  injuries: 'bandage',
  diet: 'restaurant',
  foods: 'nutrition',
  health: 'medkit',
  consent: 'sparkles',
};

type IntakeSummaryProps = { intake: Intake; isEditable: boolean };

export function IntakeSummary({ intake, isEditable }: IntakeSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const descriptions = describeIntake(intake, useUnits());
  const questions = useHealthQuestions().data?.items;
  const healthTone = intake.healthFlagged ? 'warning' : 'success';

  return (
    <>
      {intake.healthRisks.map(({ questionId, createdAt, withdrawnAt }) => (
        <Banner
          key={questionId + createdAt}
          tone="warning"
          icon="medkit"
          title={
            questions?.find(({ id }) => id === questionId)?.text ??
            t('intake.steps.health.name')
          }
          message={
            withdrawnAt
              ? t('intake.summary.changedToNo', {
                  date: formatDate(withdrawnAt),
                })
              : t('intake.summary.answeredYes', { date: formatDate(createdAt) })
          }
        />
      ))}
      <RowGroup>
        {INTAKE_STEPS.map((step) => (
          <ListRow
            key={step}
            leading={
              <IconBadge
                icon={STEP_ICONS[step]}
                tone={step === 'health' ? healthTone : 'neutral'}
              />
            }
            title={t(`intake.steps.${step}.name`)}
            subtitle={descriptions[step]}
            subtitleLineCount={0}
            onPress={
              isEditable
                ? () =>
                    navigation.navigate('IntakeStep', {
                      userId: intake.userId,
                      step,
                    })
                : undefined
            }
          />
        ))}
      </RowGroup>
      <AppText variant="small" tone="muted" align="center">
        {t('intake.summary.updated', { date: formatDate(intake.updatedAt) })}
      </AppText>
    </>
  );
}
