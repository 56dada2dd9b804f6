import { useTranslation } from 'react-i18next';

import { FieldFrame, SegmentedControl } from '../../../components/ui';
import type { Schemas } from '../../../services/api/types';
import { getCuisineOptions } from '../dietOptions';

export type CuisineSelection = {
  /** Null leaves the choice to the generator. */
  cuisine: Schemas['Cuisine'] | null;
  onCuisineChange: (cuisine: Schemas['Cuisine'] | null) => void;
};

export function CuisineField({
  name,
  cuisine,
  onCuisineChange,
}: CuisineSelection & { name: string }) {
  const { t } = useTranslation();
  const options = [
    { value: 'auto' as const, label: t('diet.builder.usualCuisine') },
    ...getCuisineOptions(),
  ];

  return (
    <FieldFrame
      label={t('diet.builder.cuisine')}
      hint={t('diet.builder.cuisineHint', { name })}
    >
      <SegmentedControl
        accessibilityLabel={t('diet.builder.cuisine')}
        options={options}
        value={cuisine ?? 'auto'}
        onChange={(value) => onCuisineChange(value === 'auto' ? null : value)}
      />
    </FieldFrame>
  );
}
