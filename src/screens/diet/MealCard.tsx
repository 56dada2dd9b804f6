import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  Icon,
  type IconName,
  Row,
  RowGroup,
} from '../../components/ui';
import { sizes, spacing } from '../../theme';
import type { Meal } from '../../utils/dietPlans';
import { formatNumber } from '../../utils/numbers';
import { sumNutrients } from '../../utils/servings';

const MEAL_ICONS: Record<Meal['kind'], IconName> = {
  breakfast: 'partly-sunny',
  morning_snack: 'nutrition',
  lunch: 'sunny',
  evening_snack: 'cafe',
  dinner: 'moon',
  other: 'restaurant',
};

type MealCardProps = {
  meal: Meal;
  /** A control at the end of the heading. */
  action?: ReactNode;
  /** The rows. */
  children: ReactNode;
};

export function MealCard({ meal, action, children }: MealCardProps) {
  const { t } = useTranslation();
  const { kcal, proteinG } = sumNutrients(meal.items);

  return (
    <RowGroup>
      <Column gap="none" style={styles.heading}>
        <Row gap="sm" style={styles.titleLine}>
          <Icon name={MEAL_ICONS[meal.kind]} size={20} tone="accent" />
          <AppText role="heading" variant="heading" style={styles.title}>
            {meal.name}
          </AppText>
          <AppText variant="small" tone="secondary">
            {t('diet.mealNutrients', {
              kcal: formatNumber(kcal),
              protein: proteinG,
            })}
          </AppText>
          {action ? <Row style={styles.action}>{action}</Row> : null}
        </Row>
        {meal.note ? (
          <AppText variant="small" tone="secondary" style={styles.note}>
            {meal.note}
          </AppText>
        ) : null}
      </Column>
      {children}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 14, paddingVertical: spacing.xs },
  titleLine: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
  action: { marginHorizontal: -spacing.xs },
  note: { paddingBottom: spacing.sm },
});
