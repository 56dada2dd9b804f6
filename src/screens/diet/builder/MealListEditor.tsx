import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useSnackbar } from '../../../components/ui';
import { MAX_MEAL_COUNT } from '../../../schemas/dietPlan';
import type { Meal, MealItem } from '../../../utils/dietPlans';
import { createDefaultServing, type Food } from '../../../utils/servings';
import { EditableMealCard, type MealSheet } from './EditableMealCard';
import { FoodPickerModal } from './FoodPickerModal';
import { MealDetailsSheet } from './MealDetailsSheet';
import { type ItemPosition, spliceItems, spliceList } from './mealEdits';
import { ServingSheet } from './ServingSheet';
import { SwapSheet } from './SwapSheet';
import type { DietEditor } from './useDietEditor';

const NEW_MEAL: Meal = { name: '', kind: 'other', note: '', items: [] };

type OpenSheet = ItemPosition & { name: MealSheet };

export function MealListEditor({ editor }: { editor: DietEditor }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { meals, editMeals } = editor;
  const position = sheet ?? { mealIndex: meals.length, itemIndex: 0 };
  const { mealIndex, itemIndex } = position;
  // A position past the last meal stands for the meal that is being added.
  const meal = meals[mealIndex] ?? NEW_MEAL;
  const item = meal.items[itemIndex] ?? null;
  const closeSheet = () => setSheet(null);

  function replaceItem(nextItem: MealItem) {
    editMeals((current) => spliceItems(current, position, 1, nextItem));
  }

  function addFood(food: Food) {
    const newItem = { ...createDefaultServing(food), swaps: [] };
    editMeals((current) => spliceItems(current, position, 0, newItem));
    setSheet({ ...position, name: 'serving' });
  }

  function removeItem(removedItem: MealItem) {
    closeSheet();
    editMeals((current) => spliceItems(current, position, 1));
    showSnackbar(t('diet.builder.removed', { name: removedItem.food.name }), {
      onUndo: () =>
        editMeals((current) => spliceItems(current, position, 0, removedItem)),
    });
  }

  function placeMeal(nextMeal: Meal, index: number) {
    closeSheet();
    editMeals((current) =>
      spliceList(spliceList(current, mealIndex, 1), index, 0, nextMeal)
    );
  }

  function removeMeal() {
    closeSheet();
    editMeals((current) => spliceList(current, mealIndex, 1));
    showSnackbar(t('diet.builder.removed', { name: meal.name }), {
      onUndo: () =>
        editMeals((current) => spliceList(current, mealIndex, 0, meal)),
    });
  }

  return (
    <>
      {meals.map((listedMeal, index) => (
        <EditableMealCard
          key={index}
          meal={listedMeal}
          editor={editor}
          onOpenSheet={(name, rowIndex) =>
            setSheet({ name, mealIndex: index, itemIndex: rowIndex })
          }
        />
      ))}
      {!editor.diet.isReadOnly && meals.length < MAX_MEAL_COUNT && (
        <Button
          icon="add"
          label={t('diet.builder.addMeal')}
          variant="secondary"
          onPress={() =>
            setSheet({ name: 'details', mealIndex: meals.length, itemIndex: 0 })
          }
        />
      )}
      <FoodPickerModal
        isVisible={sheet?.name === 'picker'}
        mealName={meal.name}
        editor={editor}
        onSelect={addFood}
        onClose={closeSheet}
      />
      <ServingSheet
        item={sheet?.name === 'serving' ? item : null}
        dayTotals={editor.totals}
        onChange={replaceItem}
        onRemove={removeItem}
        onClose={closeSheet}
      />
      <SwapSheet
        item={sheet?.name === 'swaps' ? item : null}
        meal={meal}
        editor={editor}
        onChange={replaceItem}
        onClose={closeSheet}
      />
      <MealDetailsSheet
        isVisible={sheet?.name === 'details'}
        meal={meal}
        index={mealIndex}
        mealCount={meals.length}
        onApply={placeMeal}
        onRemove={removeMeal}
        onClose={closeSheet}
      />
    </>
  );
}
