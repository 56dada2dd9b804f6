import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components/ui';
import { useDeleteProgramDraft } from '../../../hooks/queries/programs';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { setBuilderDraft } from '../../../store/builderDraftStore';
import type { Program } from '../../../types/programs';
import { getDraftKind } from '../../../utils/programs/programText';

type DeleteDraftSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  program: Program;
  onDeleted: () => void;
};

export function DeleteDraftSheet({
  program,
  onDeleted,
  ...sheetProps
}: DeleteDraftSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteProgramDraft(program.id);
  const kind = getDraftKind(program);

  function leaveBuilder() {
    setBuilderDraft(program.id, null);
    onDeleted();
    sheetProps.onClose();
    navigation.goBack();
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      isDestructive
      icon="trash"
      title={t(`programs.delete.${kind}.title`)}
      message={t(`programs.delete.${kind}.message`)}
      confirmLabel={t(`programs.delete.${kind}.action`)}
      isLoading={deletion.isPending}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: leaveBuilder })}
    />
  );
}
