import type { enums } from '../../i18n/en/enums';

type FoodPreferencePickerProps = {
  dietType: keyof typeof enums.dietType;
  allergens: (keyof typeof enums.allergen)[];
  confirmedFoodIds: string[];
  excludedFoodIds: string[];
  onChange: (preferences: {
    confirmedFoodIds: string[];
    excludedFoodIds: string[];
  }) => void;
};

export function FoodPreferencePicker(_props: FoodPreferencePickerProps) {
  return null;
}
