import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, ScreenList } from '../../../components/layout';
import {
  Column,
  EmptyState,
  IconButton,
  ListRow,
  PillTabs,
  Row,
  RowGroupItem,
  SearchField,
  SkeletonRows,
  Tag,
} from '../../../components/ui';
import {
  type FoodFilters,
  type LibraryFood,
  useFoods,
} from '../../../hooks/queries/foods';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { Schemas } from '../../../services/api/types';
import {
  createDefaultServing,
  formatServingSummary,
} from '../../../utils/servings';
import { getRoleOptions } from '../dietOptions';
import { CustomFoodModal } from './CustomFoodModal';
import { DietMark } from './DietMark';

type Category = 'all' | 'mine' | Schemas['FoodRole'];

type FoodBrowserProps = {
  /** Lists only the foods that suit this client. */
  clientId?: string;
  onPress: (food: LibraryFood) => void;
};

function getCategoryFilters(category: Category): FoodFilters {
  if (category === 'mine') {
    return { origin: 'custom' };
  }
  return category === 'all' ? {} : { role: category };
}

function FoodRow({
  food,
  onPress,
}: {
  food: LibraryFood;
  onPress: () => void;
}) {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<DietMark dietTags={food.dietTags} />}
      title={food.name}
      subtitle={formatServingSummary(createDefaultServing(food))}
      trailing={
        food.ownerId && <Tag label={t('diet.foods.custom')} tone="accent" />
      }
      onPress={onPress}
    />
  );
}

export function FoodBrowser({ clientId, onPress }: FoodBrowserProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<Category>('all');
  const [isCreating, setIsCreating] = useState(false);
  const searchQuery = useDebouncedValue(searchText.trim());
  const query = useFoods({
    query: searchQuery,
    clientId,
    ...getCategoryFilters(category),
  });
  const emptyKind =
    category === 'mine' && !searchQuery ? 'noCustom' : 'noMatch';

  return (
    <>
      <Row gap="sm">
        <Column isFlexible>
          <SearchField
            label={t('diet.foods.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Column>
        <IconButton
          icon="add"
          label={t('diet.foods.add')}
          onPress={() => setIsCreating(true)}
        />
      </Row>
      <PillTabs<Category>
        accessibilityLabel={t('diet.foods.category')}
        options={[
          { value: 'all', label: t('diet.foods.all') },
          { value: 'mine', label: t('diet.foods.mine') },
          ...getRoleOptions(),
        ]}
        value={category}
        onChange={setCategory}
      />
      <QueryState query={query} skeleton={<SkeletonRows count={6} />}>
        {(foods) => (
          <ScreenList
            key={`${category} ${searchQuery}`}
            data={foods}
            keyExtractor={({ id }) => id}
            onRefresh={query.refetch}
            onEndReached={() => {
              if (query.hasNextPage && !query.isFetching) {
                void query.fetchNextPage();
              }
            }}
            ListEmptyComponent={
              <EmptyState
                icon="restaurant"
                title={t(`diet.foods.${emptyKind}Title`)}
                message={t(`diet.foods.${emptyKind}Message`)}
                action={{
                  label: t('diet.foods.add'),
                  onPress: () => setIsCreating(true),
                }}
              />
            }
            renderItem={({ item, index }) => (
              <RowGroupItem index={index} count={foods.length}>
                <FoodRow food={item} onPress={() => onPress(item)} />
              </RowGroupItem>
            )}
          />
        )}
      </QueryState>
      <CustomFoodModal
        isVisible={isCreating}
        initialName={searchText}
        onSaved={({ name }) => {
          setCategory('all');
          setSearchText(name);
        }}
        onClose={() => setIsCreating(false)}
      />
    </>
  );
}
