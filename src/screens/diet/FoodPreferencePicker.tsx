import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/layout';
import {
  AppText,
  ChipGroup,
  Column,
  PillTabs,
  SearchField,
  SectionLabel,
  SegmentedControl,
} from '../../components/ui';
import { type LibraryFood, useFoods } from '../../hooks/queries/foods';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Schemas } from '../../services/api/types';
import { FOOD_ROLES, getCuisineOptions } from './dietOptions';

type FoodPreferences = {
  confirmedFoodIds: string[];
  excludedFoodIds: string[];
};

type FoodPreferencePickerProps = FoodPreferences & {
  dietType: Schemas['DietType'];
  allergens: Schemas['Allergen'][];
  onChange: (preferences: FoodPreferences) => void;
};

const LIST_KINDS = ['confirmed', 'excluded'] as const;
/** One page of the food list. */
const MAX_NAMED_FOOD_COUNT = 80;

export function FoodPreferencePicker({
  dietType,
  allergens,
  confirmedFoodIds,
  excludedFoodIds,
  onChange,
}: FoodPreferencePickerProps) {
  const { t } = useTranslation();
  const [listKind, setListKind] =
    useState<(typeof LIST_KINDS)[number]>('confirmed');
  const [cuisine, setCuisine] = useState<Schemas['Cuisine']>('north');
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());
  const query = useFoods({
    origin: 'catalog',
    dietType,
    allergens: allergens.join(','),
    ...(searchQuery ? { query: searchQuery } : { dailyCuisine: cuisine }),
  });
  const idsByKind = { confirmed: confirmedFoodIds, excluded: excludedFoodIds };
  const selectedIds = idsByKind[listKind];
  const hiddenIds = selectedIds
    .filter((id) => query.data?.every((food) => food.id !== id))
    .slice(-MAX_NAMED_FOOD_COUNT);
  const hiddenFoods = useFoods(
    { ids: hiddenIds.join(',') },
    hiddenIds.length > 0
  ).data?.filter(({ id }) => hiddenIds.includes(id));

  /** A food is on at most one of the two lists. */
  function changeSelection(ids: string[]) {
    const getList = (kind: typeof listKind) =>
      kind === listKind
        ? ids
        : idsByKind[kind].filter((id) => !ids.includes(id));
    onChange({
      confirmedFoodIds: getList('confirmed'),
      excludedFoodIds: getList('excluded'),
    });
  }

  function renderGroup(title: string, foods: LibraryFood[] = []) {
    return (
      foods.length > 0 && (
        <Column key={title} gap="sm">
          <SectionLabel title={title} />
          <ChipGroup
            options={foods.map(({ id, name }) => ({ value: id, label: name }))}
            values={selectedIds}
            onChange={changeSelection}
          />
        </Column>
      )
    );
  }

  return (
    <Column>
      <SegmentedControl
        accessibilityLabel={t('diet.preferences.mode')}
        options={LIST_KINDS.map((value) => ({
          value,
          label: t(`diet.preferences.${value}`, {
            count: idsByKind[value].length,
          }),
        }))}
        value={listKind}
        onChange={setListKind}
      />
      <SearchField
        label={t('diet.foods.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {!searchQuery && (
        <PillTabs
          accessibilityLabel={t('diet.builder.cuisine')}
          options={getCuisineOptions()}
          value={cuisine}
          onChange={setCuisine}
        />
      )}
      <QueryState
        query={query}
        isCompact
        isEmpty={(foods) => foods.length === 0}
        empty={
          <AppText tone="secondary">{t('diet.preferences.noMatch')}</AppText>
        }
      >
        {(foods) =>
          // Search results keep their ranking; suggestions follow the order of a day.
          (searchQuery
            ? [...new Set(foods.map(({ role }) => role))]
            : FOOD_ROLES
          ).map((role) =>
            renderGroup(
              t(`diet.roles.${role}`),
              foods.filter((food) => food.role === role)
            )
          )
        }
      </QueryState>
      {renderGroup(t('diet.preferences.otherChoices'), hiddenFoods)}
    </Column>
  );
}
