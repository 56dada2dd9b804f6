import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../../components/layout';
import { FullScreenModal } from '../../../components/ui';
import type { Food } from '../../../utils/servings';
import { FoodBrowser } from '../foods/FoodBrowser';
import type { DietEditor } from './useDietEditor';

type FoodPickerModalProps = {
  isVisible: boolean;
  mealName: string;
  editor: DietEditor;
  onSelect: (food: Food) => void;
  onClose: () => void;
};

export function FoodPickerModal({
  isVisible,
  mealName,
  editor,
  onSelect,
  onClose,
}: FoodPickerModalProps) {
  const { t } = useTranslation();

  return (
    <FullScreenModal isVisible={isVisible} onClose={onClose}>
      <Screen
        isScrollable={false}
        header={
          <StackHeader
            backKind="close"
            title={t('diet.builder.addFoodTo', { meal: mealName })}
            subtitle={
              editor.diet.profile
                ? t('diet.builder.pickerSubtitle', { name: editor.firstName })
                : undefined
            }
            onBack={onClose}
          />
        }
      >
        <FoodBrowser clientId={editor.clientId} onPress={onSelect} />
      </Screen>
    </FullScreenModal>
  );
}
