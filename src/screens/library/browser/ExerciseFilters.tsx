import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  AppText,
  BottomSheet,
  Button,
  ChipGroup,
  Column,
  IconButton,
  PillTabs,
  Row,
  SearchField,
  TextLink,
} from '../../../components/ui';
import type { ExerciseFilter } from '../../../utils/exerciseSearch';
import { getEquipmentOptions, getMuscleOptions } from '../exerciseOptions';

const ALL_MUSCLES = 'all' as const;

type ExerciseFiltersProps = {
  filter: ExerciseFilter;
  resultCount: number;
  onChange: (changes: Partial<ExerciseFilter>) => void;
};

export function ExerciseFilters({
  filter,
  resultCount,
  onChange,
}: ExerciseFiltersProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const equipmentLabels = filter.equipment.map((item) =>
    t(`enums.equipment.${item}`)
  );

  return (
    <>
      <Row gap="sm">
        <SearchField
          isFlexible
          label={t('library.browser.search')}
          value={filter.text}
          onChangeText={(text) => onChange({ text })}
        />
        <IconButton
          icon="options-outline"
          label={t('library.browser.equipmentFilter')}
          variant={equipmentLabels.length > 0 ? 'primary' : 'translucent'}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetVisible(true);
          }}
        />
      </Row>
      <PillTabs
        accessibilityLabel={t('library.browser.muscleFilter')}
        options={[
          { value: ALL_MUSCLES, label: t('library.browser.allMuscles') },
          ...getMuscleOptions(),
        ]}
        value={filter.muscle ?? ALL_MUSCLES}
        onChange={(value) =>
          onChange({ muscle: value === ALL_MUSCLES ? null : value })
        }
      />
      {equipmentLabels.length > 0 && (
        <Row>
          <Column isFlexible>
            <AppText variant="small" tone="secondary" numberOfLines={1}>
              {t('library.browser.equipmentApplied', {
                equipment: equipmentLabels.join(', '),
              })}
            </AppText>
          </Column>
          <TextLink
            label={t('library.browser.anyEquipment')}
            onPress={() => onChange({ equipment: [] })}
          />
        </Row>
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('library.browser.equipmentTitle')}
        footer={
          <Button
            label={t('library.browser.showResults', { count: resultCount })}
            onPress={() => setIsSheetVisible(false)}
          />
        }
      >
        <ChipGroup
          options={getEquipmentOptions()}
          values={filter.equipment}
          onChange={(equipment) => onChange({ equipment })}
        />
      </BottomSheet>
    </>
  );
}
