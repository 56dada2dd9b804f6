import { i18n } from '../i18n';
import {
  type DietPlan,
  findConflict,
  formatConflict,
  formatSignature,
  type MealItem,
  resolveMeals,
} from './dietPlans';
import { formatNumber } from './numbers';
import { formatServing } from './servings';

/** "or Rice, 1½ katori / Jowar roti, 2 roti" */
function formatSwaps({ swaps }: MealItem): string {
  return swaps.length > 0
    ? i18n.t('diet.alternatives', {
        servings: swaps.map(formatServing).join(' / '),
      })
    : '';
}

export function formatDailyTotals({ totals }: DietPlan): string {
  return i18n.t('diet.viewer.daily', {
    kcal: formatNumber(totals.kcal),
    protein: formatNumber(totals.proteinG),
  });
}

function joinLines(lines: string[], separator = '\n'): string {
  return lines.filter(Boolean).join(separator);
}

/** Returns a signed plan as a message in WhatsApp's markup. */
export function buildDietPlanText(plan: DietPlan): string {
  function formatItem(item: MealItem) {
    const conflict = findConflict(plan.conflicts, item.food.id);
    const warning = conflict ? ` *(${formatConflict(conflict)})*` : '';
    const swaps = formatSwaps(item);
    return joinLines([
      `• ${formatServing(item)}${warning}`,
      swaps && `   _${swaps}_`,
    ]);
  }

  return joinLines(
    [
      joinLines([
        `*${i18n.t('diet.title')}*`,
        formatSignature(plan),
        formatDailyTotals(plan),
      ]),
      ...resolveMeals(plan).map((meal) =>
        joinLines([`*${meal.name}*`, ...meal.items.map(formatItem), meal.note])
      ),
      plan.note,
      `${i18n.t('diet.viewer.katoriHint')} ${i18n.t('diet.disclaimer')}`,
    ],
    '\n\n'
  );
}
