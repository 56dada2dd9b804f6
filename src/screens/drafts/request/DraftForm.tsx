import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  Column,
  FormTextField,
  Icon,
  Row,
  SkeletonBlock,
  Stepper,
  Tag,
} from '../../../components/ui';
import { useIntake } from '../../../hooks/queries/intake';
import { MAX_NOTE_LENGTH } from '../../../schemas/limits';
import { MAX_WEEK_COUNT } from '../../../utils/programs/builderDocument';
import type { DraftFormValues } from './useDraftRequest';

function IntakeSummary({ userId, name }: { userId: string; name: string }) {
  const { t } = useTranslation();
  const { data: intake, isLoading } = useIntake(userId);

  if (!intake) {
    return isLoading ? <SkeletonBlock height={132} /> : null;
  }
  const equipmentText = intake.equipment
    .map((item) => t(`enums.equipment.${item}`))
    .join(', ');

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('drafts.form.basis', { name })}
      </AppText>
      <Row gap="sm" isWrapping>
        <Tag isLarge tone="accent" label={t(`enums.goal.${intake.goal}`)} />
        <Tag isLarge label={t(`enums.experience.${intake.experience}`)} />
        <Tag
          isLarge
          label={t('drafts.form.schedule', {
            days: intake.daysPerWeek,
            minutes: intake.sessionMinutes,
          })}
        />
        {intake.injuryAreas.map((area) => (
          <Tag
            key={area}
            isLarge
            tone="warning"
            icon="medkit"
            label={t(`enums.injuryArea.${area}`)}
          />
        ))}
      </Row>
      <AppText variant="small" tone="secondary">
        {equipmentText || t('drafts.form.bodyweightOnly')}
      </AppText>
    </Card>
  );
}

type DraftFormProps = {
  control: Control<DraftFormValues>;
  userId: string;
  name: string;
};

export function DraftForm({ control, userId, name }: DraftFormProps) {
  const { t } = useTranslation();

  return (
    <>
      <IntakeSummary userId={userId} name={name} />
      <Controller
        control={control}
        name="weeks"
        render={({ field }) => (
          <Stepper
            label={t('drafts.form.weeks')}
            hint={t('drafts.form.weeksHint')}
            min={1}
            max={MAX_WEEK_COUNT}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="instructions"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        label={t('drafts.form.instructions')}
        placeholder={t('drafts.form.instructionsPlaceholder')}
      />
      <Row gap="sm" align="flex-start">
        <Icon name="lock-closed-outline" size={16} tone="muted" />
        <Column isFlexible>
          <AppText variant="small" tone="muted">
            {t('drafts.form.privacy', { name })}
          </AppText>
        </Column>
      </Row>
    </>
  );
}
