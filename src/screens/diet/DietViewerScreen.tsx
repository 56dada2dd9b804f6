import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '../../components/layout';
import { EmptyState, IconButton } from '../../components/ui';
import { useSignedDietPlans } from '../../hooks/queries/diet';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/types';
import { MedicalDisclaimerGate } from '../intake/MedicalDisclaimerGate';
import { DietPlanSkeleton } from './DietPlanSkeleton';
import { SignedDietPlan } from './SignedDietPlan';
import { useShareDietPlan } from './useShareDietPlan';

export function DietViewerScreen({
  navigation,
  route,
}: RootScreenProps<'DietViewer'>) {
  const { t } = useTranslation();
  const query = useSignedDietPlans(useCurrentUser().id);
  const sharePlan = useShareDietPlan();
  // A revision that the coach signs while this screen is open has a new id, and is the newest.
  const plan =
    query.data?.find(({ id }) => id === route.params.dietPlanId) ??
    query.data?.[0];

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <StackHeader
          title={t('diet.title')}
          onBack={navigation.goBack}
          trailing={
            plan && (
              <IconButton
                icon="logo-whatsapp"
                label={t('diet.shareOnWhatsApp')}
                onPress={() => sharePlan(plan)}
              />
            )
          }
        />
      }
    >
      <QueryState query={query} skeleton={<DietPlanSkeleton />}>
        {() =>
          plan ? (
            <MedicalDisclaimerGate>
              <SignedDietPlan plan={plan} />
            </MedicalDisclaimerGate>
          ) : (
            <EmptyState
              icon="restaurant"
              title={t('diet.viewer.emptyTitle')}
              message={t('diet.viewer.emptyMessage')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
