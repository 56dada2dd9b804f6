import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/layout';
import {
  IconBadge,
  ListRow,
  RowGroup,
  SkeletonRows,
  Tag,
} from '../../components/ui';
import { useSignedDietPlans } from '../../hooks/queries/diet';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import {
  formatSignature,
  listRowConflicts,
  resolveMeals,
} from '../../utils/dietPlans';

export function AthleteDietCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const query = useSignedDietPlans(user.id);

  // Only a coach writes a diet plan, so there is nothing to wait for without one.
  if (user.role !== 'client' && !query.data?.length) {
    return null;
  }
  return (
    <QueryState
      query={query}
      skeleton={<SkeletonRows count={1} />}
      isCompact
      isEmpty={(plans) => plans.length === 0}
      empty={
        <RowGroup>
          <ListRow
            title={t('diet.viewer.emptyTitle')}
            subtitle={t('diet.viewer.emptyMessage')}
            leading={<IconBadge icon="restaurant" tone="neutral" />}
          />
        </RowGroup>
      }
    >
      {(plans) => (
        <RowGroup>
          {plans.map((plan) => (
            <ListRow
              key={plan.id}
              title={t('diet.title')}
              subtitle={formatSignature(plan)}
              leading={<IconBadge icon="restaurant" tone="accent" />}
              trailing={
                listRowConflicts(plan.conflicts, resolveMeals(plan)).length >
                  0 && <Tag label={t('diet.row.conflict')} tone="danger" />
              }
              onPress={() =>
                navigation.navigate('DietViewer', { dietPlanId: plan.id })
              }
            />
          ))}
        </RowGroup>
      )}
    </QueryState>
  );
}
