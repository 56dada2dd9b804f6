import { useTranslation } from 'react-i18next';

import { QueryState } from '../../../components/layout';
import { ListRow, RowGroup } from '../../../components/ui';
import { useStarterPlans } from '../../../hooks/queries/programs';
import type { StarterPlan } from '../../../types/programs';
import { joinDetails } from '../../../utils/text';
import { useSheetState } from '../useSheetState';
import { MainMuscleThumbnail } from './MainMuscleThumbnail';
import {
  StarterPlanSheet,
  type StarterPlanSheetProps,
} from './StarterPlanSheet';

type StarterPlanRowsProps = Pick<
  StarterPlanSheetProps,
  'target' | 'onCopied' | 'onStart'
>;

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
                  <MainMuscleThumbnail
                    exercises={plan.firstWeekDays.flatMap(
                      (day) => day.exercises
                    )}
                  />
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
