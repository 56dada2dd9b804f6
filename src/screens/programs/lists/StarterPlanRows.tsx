import { useTranslation } from 'react-i18next';

import { QueryState } from '../../../components/layout';
import {
  IconBadge,
  type IconName,
  ListRow,
  RowGroup,
} from '../../../components/ui';
import { useStarterPlans } from '../../../hooks/queries/programs';
import type { ProgramTarget, StarterPlan } from '../../../types/programs';
import { joinDetails } from '../../../utils/text';
import { useSheetState } from '../useSheetState';
import { StarterPlanSheet } from './StarterPlanSheet';

const GOAL_ICONS: Record<StarterPlan['goal'], IconName> = {
  strength: 'barbell',
  gain: 'trending-up',
  fat_loss: 'flame',
  maintain: 'fitness',
};

type StarterPlanRowsProps = {
  target: ProgramTarget;
  onCopied: (programId: string) => void;
};

export function StarterPlanRows(props: StarterPlanRowsProps) {
  const { t } = useTranslation();
  const {
    sheet: openPlan,
    key,
    isVisible,
    open,
    close,
  } = useSheetState<StarterPlan>();

  return (
    <>
      <QueryState query={useStarterPlans()} isCompact>
        {(plans) => (
          <RowGroup>
            {plans.map((plan) => (
              <ListRow
                key={plan.id}
                leading={
                  <IconBadge tone="accent" icon={GOAL_ICONS[plan.goal]} />
                }
                title={plan.title}
                subtitle={joinDetails([
                  t(`enums.experience.${plan.experience}`),
                  t('programs.daysPerWeek', {
                    count: plan.firstWeekDays.length,
                  }),
                ])}
                onPress={() => open(plan)}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
      {openPlan && (
        <StarterPlanSheet
          key={key}
          {...props}
          plan={openPlan}
          isVisible={isVisible}
          onClose={close}
        />
      )}
    </>
  );
}
