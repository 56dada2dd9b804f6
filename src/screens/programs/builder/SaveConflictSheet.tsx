import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BottomSheet,
  Button,
  FieldError,
  useSnackbar,
} from '../../../components/ui';
import {
  useReloadProgram,
  useSaveAsRevision,
} from '../../../hooks/queries/programs';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { RootScreenProps } from '../../../navigation/types';
import type { Program } from '../../../types/programs';
import type { BuilderDocumentState } from './useBuilderDocument';

type SaveConflictSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  program: Program;
  builder: BuilderDocumentState;
};

export function SaveConflictSheet({
  program,
  builder,
  ...sheetProps
}: SaveConflictSheetProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const navigation =
    useNavigation<RootScreenProps<'ProgramBuilder'>['navigation']>();
  const reloadProgram = useReloadProgram(program);
  const saveAsRevision = useSaveAsRevision();

  /** Resolves to the program that the builder shows next. */
  async function resolveConflict(choice: 'mine' | 'theirs') {
    const current = await reloadProgram.mutateAsync();
    if (choice === 'theirs') {
      builder.discardEdits();
      return current;
    }
    if (current.status === 'draft') {
      await builder.save(current.version);
      return current;
    }
    const revision = await saveAsRevision.mutateAsync({
      programId: current.id,
      document: builder.document,
    });
    builder.discardEdits();
    return revision;
  }

  const resolution = useMutation({
    mutationFn: resolveConflict,
    onSuccess: ({ id, status }, choice) => {
      sheetProps.onClose();
      navigation.setParams({ programId: id, isPublishSheetOpen: false });
      const outcome = status === 'draft' ? choice : 'published';
      showSnackbar(t(`programs.conflict.resolved.${outcome}`));
    },
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={t('programs.conflict.title')}
      footer={(['mine', 'theirs'] as const).map((choice) => (
        <Button
          key={choice}
          variant={choice === 'mine' ? 'primary' : 'secondary'}
          label={t(`programs.conflict.${choice}`)}
          isLoading={resolution.isPending && resolution.variables === choice}
          isDisabled={resolution.isPending && resolution.variables !== choice}
          onPress={() => resolution.mutate(choice)}
        />
      ))}
    >
      <AppText tone="secondary">{t('programs.conflict.message')}</AppText>
      {resolution.error && (
        <FieldError message={getErrorMessage(resolution.error)} />
      )}
    </BottomSheet>
  );
}
