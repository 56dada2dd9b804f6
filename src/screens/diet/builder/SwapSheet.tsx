import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryState } from '../../../components/layout';
import {
  AppText,
  BottomSheet,
  Button,
  EmptyState,
  Icon,
  ListRow,
  RowGroup,
  Touchable,
} from '../../../components/ui';
import { useDietSwaps } from '../../../hooks/queries/diet';
import { MAX_SWAP_COUNT } from '../../../schemas/dietPlan';
import { radii, sizes } from '../../../theme';
import type { Meal, MealItem } from '../../../utils/dietPlans';
import {
  formatServing,
  formatServingSummary,
  type Serving,
} from '../../../utils/servings';
import { changeServing, toggleSwap } from './mealEdits';
import type { DietEditor } from './useDietEditor';

type SwapSheetProps = {
  item: MealItem | null;
  meal: Meal;
  editor: DietEditor;
  onChange: (item: MealItem) => void;
  onClose: () => void;
};

function SwapList({
  item,
  meal,
  editor,
  onChange,
  onClose,
}: SwapSheetProps & { item: MealItem }) {
  const { t } = useTranslation();
  const query = useDietSwaps(editor.clientId, {
    foodId: item.food.id,
    unit: item.unit,
    qty: item.qty,
    mealFoodIds: meal.items.map(({ food }) => food.id).join(','),
    cuisine: editor.cuisine ?? undefined,
  });
  const findOffered = (swap: Serving) =>
    item.swaps.find(({ food }) => food.id === swap.food.id);

  function renderSwap(swap: Serving) {
    const isOffered = Boolean(findOffered(swap));
    const isAtLimit = !isOffered && item.swaps.length >= MAX_SWAP_COUNT;
    return (
      <ListRow
        key={swap.food.id}
        title={swap.food.name}
        subtitle={formatServingSummary(swap)}
        accessibilityLabel={t('diet.swaps.use', {
          serving: formatServing(swap),
        })}
        onPress={() => {
          onChange(changeServing(item, swap));
          onClose();
        }}
        action={
          <Touchable
            role="checkbox"
            aria-checked={isOffered}
            aria-label={t('diet.swaps.offer', { food: swap.food.name })}
            disabled={isAtLimit}
            style={[styles.checkbox, isAtLimit && styles.disabled]}
            onPress={() => onChange(toggleSwap(item, swap))}
          >
            <Icon
              name={isOffered ? 'checkbox' : 'square-outline'}
              size={24}
              tone={isOffered ? 'accent' : 'muted'}
            />
          </Touchable>
        }
      />
    );
  }

  return (
    <QueryState
      query={query}
      isCompact
      isEmpty={(swaps) => swaps.length + item.swaps.length === 0}
      empty={
        <EmptyState
          icon="swap-horizontal"
          title={t('diet.swaps.emptyTitle')}
          message={t('diet.swaps.emptyMessage')}
          isCompact
        />
      }
    >
      {(swaps) => (
        <>
          <AppText variant="small" tone="secondary">
            {t('diet.swaps.hint', {
              count: MAX_SWAP_COUNT,
              name: editor.firstName,
            })}
          </AppText>
          <RowGroup isInset>
            {item.swaps
              .filter((offered) =>
                swaps.every(({ food }) => food.id !== offered.food.id)
              )
              .map(renderSwap)}
            {swaps.map((swap) => renderSwap(findOffered(swap) ?? swap))}
          </RowGroup>
        </>
      )}
    </QueryState>
  );
}

export function SwapSheet({ item, ...props }: SwapSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      isVisible={item !== null}
      title={item ? t('diet.swaps.title', { food: item.food.name }) : undefined}
      subtitle={item ? formatServingSummary(item) : undefined}
      footer={
        <Button
          label={t('common.done')}
          variant="secondary"
          onPress={props.onClose}
        />
      }
      onClose={props.onClose}
    >
      {item && <SwapList item={item} {...props} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.4 },
});
