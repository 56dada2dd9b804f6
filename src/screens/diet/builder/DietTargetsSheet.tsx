import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BottomSheet,
  Button,
  Column,
  FormNumberField,
  ListRow,
  Row,
  RowGroup,
  SectionLabel,
} from '../../../components/ui';
import type { DietProfile } from '../../../hooks/queries/diet';
import {
  createDietTargetsSchema,
  MAX_TARGET_KCAL,
  PROTEIN_TARGET_RANGE,
} from '../../../schemas/dietPlan';
import { formatNumber } from '../../../utils/numbers';
import { formatGrams } from '../../../utils/servings';
import type { DietEditor } from './useDietEditor';

/** The lowest floor that any intake gives. */
const MIN_FLOOR_KCAL = 1200;

type DietTargetsSheetProps = {
  isVisible: boolean;
  editor: DietEditor;
  onClose: () => void;
};

function TargetCalculation({ profile }: { profile: DietProfile }) {
  const { t } = useTranslation();
  const formatKcal = (kcal: number) =>
    t('diet.kcal', { kcal: formatNumber(kcal) });
  const percent = profile.goalAdjustmentPercent;
  const steps = [
    {
      title: t('diet.targets.bmr'),
      subtitle: t('diet.targets.bmrDetail', {
        weight: formatNumber(profile.weightKg, 1),
        height: formatNumber(profile.heightCm),
        age: profile.ageYears,
      }),
      value: formatKcal(profile.bmr),
    },
    {
      title: t('diet.targets.activity'),
      subtitle: t('diet.targets.activityDetail', { days: profile.daysPerWeek }),
      value: `× ${formatNumber(profile.activityFactor, 3)}`,
    },
    {
      title: t('diet.targets.goal'),
      subtitle: t(`enums.goal.${profile.goal}`),
      value:
        percent === 0
          ? t('diet.targets.noAdjustment')
          : `${percent > 0 ? '+' : '−'}${Math.abs(percent)}%`,
    },
    {
      title: t('diet.energy'),
      subtitle: t(
        profile.isFloorApplied
          ? 'diet.targets.floorApplied'
          : 'diet.targets.floorDetail',
        {
          floor: formatKcal(profile.floorKcal),
        }
      ),
      value: formatKcal(profile.targets.kcal),
    },
    {
      title: t('diet.protein'),
      subtitle: t('diet.targets.proteinDetail'),
      value: formatGrams(profile.targets.proteinG),
    },
  ];

  return (
    <RowGroup isInset>
      {steps.map(({ value, ...step }) => (
        <ListRow
          key={step.title}
          {...step}
          trailing={<AppText variant="bodyStrong">{value}</AppText>}
        />
      ))}
    </RowGroup>
  );
}

export function DietTargetsSheet({
  isVisible,
  editor,
  onClose,
}: DietTargetsSheetProps) {
  const { t } = useTranslation();
  const { profile, isReadOnly } = editor.diet;
  const floorKcal = profile?.floorKcal ?? MIN_FLOOR_KCAL;
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(createDietTargetsSchema(floorKcal)),
    values: editor.targets,
  });
  const submit = handleSubmit((targets) => {
    if (
      targets.kcal !== editor.targets.kcal ||
      targets.proteinG !== editor.targets.proteinG
    ) {
      editor.setTargets(targets);
    }
    onClose();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('diet.targets.title')}
      footer={
        !isReadOnly && (
          <Button
            label={t('diet.targets.apply')}
            onPress={() => void submit()}
          />
        )
      }
      onClose={onClose}
      onDismissed={() => reset(editor.targets)}
    >
      {!isReadOnly && (
        <Row align="flex-start">
          <Column isFlexible>
            <FormNumberField
              control={control}
              name="kcal"
              label={t('diet.targets.energyField')}
              unit={t('diet.kcalUnit')}
              invalidMessage={t('diet.targets.energyInvalid', {
                min: formatNumber(floorKcal),
                max: formatNumber(MAX_TARGET_KCAL),
              })}
              isInteger
            />
          </Column>
          <Column isFlexible>
            <FormNumberField
              control={control}
              name="proteinG"
              label={t('diet.targets.proteinField')}
              unit={t('diet.gramUnit')}
              invalidMessage={t(
                'diet.targets.proteinInvalid',
                PROTEIN_TARGET_RANGE
              )}
              isInteger
            />
          </Column>
        </Row>
      )}
      {profile && (
        <>
          <SectionLabel
            title={t('diet.targets.link')}
            action={
              isReadOnly
                ? undefined
                : {
                    label: t('diet.targets.reset'),
                    onPress: () => reset(profile.targets),
                  }
            }
          />
          <TargetCalculation profile={profile} />
        </>
      )}
    </BottomSheet>
  );
}
