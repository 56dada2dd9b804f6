import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteProgramDraft } from '../../../hooks/queries/programs';
import { setBuilderDraft } from '../../../store/builderDraftStore';
import type { Program } from '../../../types/programs';
import { getDraftKind } from '../../../utils/programs/programText';
import { MutationConfirmationSheet } from '../../clients/MutationConfirmationSheet';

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
    navigation.goBack();
  }

  return (
    <MutationConfirmationSheet
      {...sheetProps}
      isDestructive
      icon="trash"
      title={t(`programs.delete.${kind}.title`)}
      message={t(`programs.delete.${kind}.message`)}
      confirmLabel={t(`programs.delete.${kind}.action`)}
      mutation={deletion}
      onSuccess={leaveBuilder}
    />
  );
}
