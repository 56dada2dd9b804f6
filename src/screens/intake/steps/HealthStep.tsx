import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../../components/layout';
import {
  AppText,
  Banner,
  Card,
  FieldError,
  SegmentedControl,
} from '../../../components/ui';
import { useHealthQuestions } from '../../../hooks/queries/intake';
import type { IntakeValues } from '../../../schemas/intakeForm';
import type { Schemas } from '../../../services/api/types';

function HealthQuestionCard({ id, text }: Schemas['HealthQuestionResponse']) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<
    IntakeValues,
    `healthAnswers.${typeof id}`
  >({ name: `healthAnswers.${id}` });
  const answer = field.value ? 'yes' : 'no';

  return (
    <Card>
      <AppText>{text}</AppText>
      <SegmentedControl
        role="radio"
        accessibilityLabel={text}
        options={[
          { value: 'no', label: t('intake.health.no') },
          { value: 'yes', label: t('intake.health.yes') },
        ]}
        value={field.value === undefined ? null : answer}
        onChange={(value) => field.onChange(value === 'yes')}
      />
      <FieldError message={fieldState.error && t('intake.health.unanswered')} />
    </Card>
  );
}

export function HealthStep() {
  const { t } = useTranslation();
  const questionsQuery = useHealthQuestions();
  const answers = useWatch<IntakeValues, 'healthAnswers'>({
    name: 'healthAnswers',
  });

  return (
    <>
      <QueryState query={questionsQuery}>
        {({ items }) =>
          items.map((question) => (
            <HealthQuestionCard key={question.id} {...question} />
          ))
        }
      </QueryState>
      {Object.values(answers ?? {}).includes(true) && (
        <Banner
          tone="warning"
          icon="medkit"
          title={t('intake.health.flaggedTitle')}
          message={t('intake.health.flaggedMessage')}
        />
      )}
    </>
  );
}
