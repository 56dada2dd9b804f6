import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  RowGroup,
  SwitchRow,
} from '../../../components/ui';
import { CuisineField, type CuisineSelection } from './CuisineField';
import type { DietEditor } from './useDietEditor';

type RegenerationSheetProps = CuisineSelection & {
  isVisible: boolean;
  editor: DietEditor;
  onClose: () => void;
};

export function RegenerationSheet({
  isVisible,
  editor,
  onClose,
  ...selection
}: RegenerationSheetProps) {
  const { t } = useTranslation();
  const [isVaried, setIsVaried] = useState(false);
  const [lastVariation, setLastVariation] = useState(0);

  function generate() {
    const variation = isVaried ? lastVariation + 1 : 0;
    setLastVariation(variation);
    editor.generate({ cuisine: selection.cuisine, variation }, onClose);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('diet.builder.generateAgain')}
      subtitle={t('diet.builder.replaceMessage')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('diet.builder.generate')}
            isLoading={editor.isGenerating}
            onPress={generate}
          />
          <Button
            label={t('diet.builder.startByHand')}
            variant="secondary"
            isDisabled={editor.isWriting}
            onPress={() => {
              editor.startFromScratch();
              onClose();
            }}
          />
        </>
      }
    >
      <CuisineField name={editor.firstName} {...selection} />
      <RowGroup isInset>
        <SwitchRow
          title={t('diet.builder.otherDishes')}
          subtitle={t('diet.builder.otherDishesHint')}
          value={isVaried}
          onChange={setIsVaried}
        />
      </RowGroup>
    </BottomSheet>
  );
}
