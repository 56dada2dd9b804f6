import { useTranslation } from 'react-i18next';

import {
  AppText,
  ConfirmationSheet,
  useSnackbar,
} from '../../../components/ui';
import { useDevice } from '../../../hooks/useDevice';
import { formatNutrients } from '../../../utils/servings';
import { DietWarnings, getMissingKcal } from './DietWarnings';
import type { DietEditor } from './useDietEditor';

type DietSigningSheetProps = {
  isVisible: boolean;
  editor: DietEditor;
  onClose: () => void;
};

export function DietSigningSheet({
  isVisible,
  editor,
  onClose,
}: DietSigningSheetProps) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const showSnackbar = useSnackbar();
  const name = editor.firstName;
  const isBlocked =
    !editor.diet.profile ||
    editor.conflicts.length > 0 ||
    getMissingKcal(editor) > 0;

  function confirmSigning() {
    haptics.playSuccess();
    showSnackbar(t('diet.builder.signedSnackbar', { name }));
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      icon="create"
      title={t('diet.builder.signTitle', { name })}
      message={t('diet.builder.signMessage', { name })}
      confirmLabel={t('diet.builder.signConfirm')}
      isLoading={editor.isWriting}
      isConfirmDisabled={isBlocked}
      onConfirm={() => editor.sign(confirmSigning, onClose)}
      onClose={onClose}
    >
      <AppText variant="bodyStrong" align="center">
        {formatNutrients(editor.totals)}
      </AppText>
      <DietWarnings editor={editor} />
    </ConfirmationSheet>
  );
}
