import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  RowGroup,
  SwitchRow,
} from '../../../components/ui';
import { formatNumber } from '../../../utils/numbers';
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
  const [usesIntakeTargets, setUsesIntakeTargets] = useState(false);
  const intakeTargets = editor.diet.profile?.targets;
  const haveTargetsDiverged =
    intakeTargets &&
    (intakeTargets.kcal !== editor.targets.kcal ||
      intakeTargets.proteinG !== editor.targets.proteinG);

  function generateDraft() {
    const variation = isVaried ? lastVariation + 1 : 0;
    setLastVariation(variation);
    const targets =
      haveTargetsDiverged && usesIntakeTargets ? intakeTargets : editor.targets;
    editor.generate(
      { cuisine: selection.cuisine, variation, targets },
      onClose
    );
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
            onPress={generateDraft}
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
        {haveTargetsDiverged && (
          <SwitchRow
            title={t('diet.builder.intakeTargets')}
            subtitle={t('diet.builder.intakeTargetsHint', {
              kcal: formatNumber(intakeTargets.kcal),
              protein: intakeTargets.proteinG,
              currentKcal: formatNumber(editor.targets.kcal),
              currentProtein: editor.targets.proteinG,
            })}
            value={usesIntakeTargets}
            onChange={setUsesIntakeTargets}
          />
        )}
      </RowGroup>
    </BottomSheet>
  );
}
