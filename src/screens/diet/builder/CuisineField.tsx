import { useTranslation } from 'react-i18next';

import { Chip, FieldFrame, Row } from '../../../components/ui';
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
    { value: null, label: t('diet.builder.usualCuisine') },
    ...getCuisineOptions(),
  ];

  return (
    <FieldFrame
      label={t('diet.builder.cuisine')}
      hint={t('diet.builder.cuisineHint', { name })}
    >
      <Row gap="xs" isWrapping>
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={value === cuisine}
            onPress={() => onCuisineChange(value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
