import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Banner,
  Column,
  FeaturedCard,
  Icon,
  Row,
  Tag,
} from '../../components/ui';
import { spacing } from '../../theme';
import {
  type DietConflict,
  type DietPlan,
  findConflict,
  formatConflict,
  formatSignature,
  listRowConflicts,
  type MealItem,
  resolveMeals,
} from '../../utils/dietPlans';
import { formatDailyTotals } from '../../utils/dietPlanText';
import { formatPortion, formatServing } from '../../utils/servings';
import { MealCard } from './MealCard';

type SignedItemRowProps = { item: MealItem; conflict?: DietConflict };

function SignedItemRow({ item, conflict }: SignedItemRowProps) {
  const { t } = useTranslation();

  return (
    <Column gap="xxs" style={styles.row}>
      <Row>
        <AppText
          variant="bodyStrong"
          tone={conflict ? 'muted' : 'primary'}
          style={[styles.name, conflict && styles.ruledOut]}
        >
          {item.food.name}
        </AppText>
        <AppText variant="bodyStrong" tone={conflict ? 'muted' : 'accent'}>
          {formatPortion(item)}
        </AppText>
      </Row>
      {conflict && (
        <Row>
          <Tag
            icon="alert-circle"
            tone="danger"
            label={formatConflict(conflict)}
          />
        </Row>
      )}
      {item.swaps.map((swap) => (
        <AppText key={swap.food.id} variant="small" tone="secondary">
          {t('diet.alternatives', { servings: formatServing(swap) })}
        </AppText>
      ))}
    </Column>
  );
}

export function SignedDietPlan({ plan }: { plan: DietPlan }) {
  const { t } = useTranslation();
  const meals = resolveMeals(plan);

  return (
    <>
      <FeaturedCard>
        <AppText variant="headline">{formatDailyTotals(plan)}</AppText>
        <Row gap="sm">
          <Icon name="checkmark-circle" size={18} />
          <AppText variant="small" style={styles.name}>
            {formatSignature(plan)}
          </AppText>
        </Row>
      </FeaturedCard>
      {listRowConflicts(plan.conflicts, meals).length > 0 && (
        <Banner
          tone="danger"
          title={t('diet.viewer.conflictTitle')}
          message={t('diet.viewer.conflictMessage')}
        />
      )}
      {plan.note ? (
        <Banner
          tone="neutral"
          icon="chatbubble"
          title={t('diet.viewer.coachNote')}
          message={plan.note}
        />
      ) : null}
      {meals.map((meal, mealIndex) => (
        <MealCard key={mealIndex} meal={meal}>
          {meal.items.map((item, itemIndex) => (
            <SignedItemRow
              key={itemIndex}
              item={item}
              conflict={findConflict(plan.conflicts, item.food.id)}
            />
          ))}
        </MealCard>
      ))}
      <AppText variant="small" tone="muted">
        {t('diet.viewer.katoriHint')}
      </AppText>
      <AppText variant="small" tone="muted">
        {t('diet.disclaimer')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: spacing.md },
  name: { flex: 1 },
  ruledOut: { textDecorationLine: 'line-through' },
});
