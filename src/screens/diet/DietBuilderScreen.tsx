import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '../../components/layout';
import { useClientDiet } from '../../hooks/queries/diet';
import type { RootScreenProps } from '../../navigation/types';
import { DietBuilder } from './builder/DietBuilder';
import { DietPlanSkeleton } from './DietPlanSkeleton';

export function DietBuilderScreen({
  navigation,
  route,
}: RootScreenProps<'DietBuilder'>) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const query = useClientDiet(clientId);

  if (query.data) {
    return (
      <DietBuilder
        clientId={clientId}
        diet={query.data}
        onRefresh={query.refetch}
      />
    );
  }
  return (
    <Screen
      header={
        <StackHeader title={t('diet.title')} onBack={navigation.goBack} />
      }
    >
      <QueryState query={query} skeleton={<DietPlanSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
