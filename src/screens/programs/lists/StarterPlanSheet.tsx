import { useTranslation } from 'react-i18next';

import { QueryState } from '../../../components/layout';
import {
  AppText,
  BottomSheet,
  Button,
  Row,
  SectionLabel,
  Tag,
} from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import type { ProgramTarget, StarterPlan } from '../../../types/programs';
import { formatProgramSize } from '../../../utils/programs/programText';
import { ReadOnlyDayCard } from '../prescription/ReadOnlyDayCard';
import { usePrescriptionLookup } from '../prescription/usePrescriptionLookup';
import { useProgramCopying } from '../useProgramCopying';

export type StarterPlanSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  plan: StarterPlan;
  target: ProgramTarget;
  onCopied: (programId: string) => void;
  /** Adds a button that copies the plan to follow it as it is. */
  onStart?: (programId: string) => void;
};

export function StarterPlanSheet({
  plan,
  target,
  onCopied,
  onStart,
  ...sheetProps
}: StarterPlanSheetProps) {
  const { t } = useTranslation();
  const lookupQuery = usePrescriptionLookup(useUnits());
  const { copyProgram, pendingRequest } = useProgramCopying();

  function copyPlan(onSuccess: (programId: string) => void) {
    copyProgram({ ...target, source: { planId: plan.id } }, ({ id }) => {
      sheetProps.onClose();
      onSuccess(id);
    });
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={plan.title}
      subtitle={formatProgramSize({
        weeks: plan.weeks,
        daysPerWeek: plan.firstWeekDays.length,
      })}
      footer={
        <Row>
          {onStart && (
            <Button
              label={t('programs.starter.edit')}
              variant="secondary"
              isDisabled={Boolean(pendingRequest)}
              onPress={() => copyPlan(onCopied)}
            />
          )}
          <Button
            label={t(`programs.starter.${onStart ? 'start' : 'use'}`)}
            isFlexible
            isLoading={Boolean(pendingRequest)}
            onPress={() => copyPlan(onStart ?? onCopied)}
          />
        </Row>
      }
    >
      <AppText tone="secondary">{plan.summary}</AppText>
      <Row gap="sm" isWrapping>
        <Tag tone="accent" label={t(`enums.goal.${plan.goal}`)} />
        {plan.equipment.map((equipment) => (
          <Tag key={equipment} label={t(`enums.equipment.${equipment}`)} />
        ))}
        {plan.equipment.length === 0 && (
          <Tag label={t('programs.starter.noEquipment')} />
        )}
      </Row>
      <SectionLabel title={t('programs.week.title', { number: 1 })} />
      <QueryState query={lookupQuery} isCompact>
        {(lookup) =>
          plan.firstWeekDays.map((day, dayIndex) => (
            <ReadOnlyDayCard
              key={day.id}
              isInset
              day={day}
              dayIndex={dayIndex}
              lookup={lookup}
              isInitiallyExpanded={false}
            />
          ))
        }
      </QueryState>
    </BottomSheet>
  );
}
