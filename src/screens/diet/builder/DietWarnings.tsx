import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { getProteinShortfall } from '../../../utils/dietPlans';
import { formatNumber } from '../../../utils/numbers';
import type { DietEditor } from './useDietEditor';

/** Returns how far the plan's energy is below the floor. */
export function getMissingKcal({ diet, totals }: DietEditor): number {
  return Math.max(0, (diet.profile?.floorKcal ?? 0) - totals.kcal);
}

export function DietWarnings({ editor }: { editor: DietEditor }) {
  const { t } = useTranslation();
  const { conflicts, diet, firstName: name } = editor;
  const missingKcal = getMissingKcal(editor);
  const shortfallG = getProteinShortfall(
    editor.totals.proteinG,
    editor.targets.proteinG
  );

  return (
    <>
      {!diet.profile && !diet.isReadOnly && (
        <Banner
          title={t('diet.builder.noIntakeTitle', { name })}
          message={t('diet.builder.noIntakeMessage')}
        />
      )}
      {conflicts.length > 0 && (
        <Banner
          tone="danger"
          title={t('diet.builder.conflictTitle', {
            count: conflicts.length,
            name,
          })}
          message={t('diet.builder.conflictMessage', {
            foods: conflicts.map(({ foodName }) => foodName).join(', '),
          })}
        />
      )}
      {diet.profile && missingKcal > 0 && (
        <Banner
          title={t('diet.builder.belowFloorTitle', {
            floor: formatNumber(diet.profile.floorKcal),
          })}
          message={t('diet.builder.belowFloorMessage', {
            kcal: formatNumber(missingKcal),
          })}
        />
      )}
      {diet.profile && missingKcal === 0 && shortfallG > 0 && (
        <Banner
          title={t('diet.builder.shortfallTitle', { grams: shortfallG })}
          message={t('diet.builder.shortfallMessage')}
        />
      )}
    </>
  );
}
