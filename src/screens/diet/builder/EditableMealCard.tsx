import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Icon,
  IconButton,
  ListRow,
  Tag,
  Touchable,
} from '../../../components/ui';
import { MAX_MEAL_ITEM_COUNT } from '../../../schemas/dietPlan';
import { sizes, spacing } from '../../../theme';
import {
  findConflict,
  formatConflict,
  type Meal,
  type MealItem,
} from '../../../utils/dietPlans';
import {
  formatGrams,
  formatPortion,
  getServingGrams,
} from '../../../utils/servings';
import { MealCard } from '../MealCard';
import type { DietEditor } from './useDietEditor';

export type MealSheet = 'details' | 'picker' | 'serving' | 'swaps';

type EditableMealCardProps = {
  meal: Meal;
  editor: DietEditor;
  onOpenSheet: (sheet: MealSheet, itemIndex: number) => void;
};

export function EditableMealCard({
  meal,
  editor,
  onOpenSheet,
}: EditableMealCardProps) {
  const { t } = useTranslation();
  const { isReadOnly, profile } = editor.diet;

  function describeItem(item: MealItem) {
    const grams = formatGrams(getServingGrams(item));
    const isUsual = profile?.confirmedFoodIds.includes(item.food.id);
    const summary = isUsual ? t('diet.builder.usualFood', { grams }) : grams;
    const servings = item.swaps.map(({ food }) => food.name).join(', ');
    return servings
      ? `${summary}\n${t('diet.alternatives', { servings })}`
      : summary;
  }

  function renderItem(item: MealItem, index: number) {
    const food = item.food.name;
    const portion = formatPortion(item);
    const conflict = findConflict(editor.conflicts, item.food.id);
    return (
      <ListRow
        key={index}
        title={food}
        subtitle={conflict ? formatConflict(conflict) : describeItem(item)}
        subtitleLineCount={0}
        subtitleTone={conflict ? 'danger' : 'secondary'}
        trailing={isReadOnly && <Tag label={portion} isLarge />}
        action={
          !isReadOnly && (
            <>
              <Tag
                label={portion}
                accessibilityLabel={t('diet.builder.editServing', {
                  food,
                  portion,
                })}
                onPress={() => onOpenSheet('serving', index)}
              />
              <IconButton
                icon="swap-horizontal"
                label={t('diet.builder.swapFood', { food })}
                variant="plain"
                tone="accent"
                onPress={() => onOpenSheet('swaps', index)}
              />
            </>
          )
        }
      />
    );
  }

  return (
    <MealCard
      meal={meal}
      action={
        !isReadOnly && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('diet.builder.editMeal', { meal: meal.name })}
            variant="plain"
            tone="muted"
            onPress={() => onOpenSheet('details', 0)}
          />
        )
      }
    >
      {meal.items.map(renderItem)}
      {!isReadOnly && meal.items.length < MAX_MEAL_ITEM_COUNT && (
        <Touchable
          aria-label={t('diet.builder.addFoodTo', { meal: meal.name })}
          style={styles.addFood}
          onPress={() => onOpenSheet('picker', meal.items.length)}
        >
          <Icon name="add" size={18} tone="accent" />
          <AppText variant="bodyStrong" tone="accent">
            {t('diet.builder.addFood')}
          </AppText>
        </Touchable>
      )}
    </MealCard>
  );
}

const styles = StyleSheet.create({
  addFood: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
