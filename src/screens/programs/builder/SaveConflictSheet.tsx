import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BottomSheet,
  Button,
  FieldError,
  useSnackbar,
} from '../../../components/ui';
import { useReloadProgram } from '../../../hooks/queries/programs';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { BuilderDocumentState } from './useBuilderDocument';

type SaveConflictSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  programId: string;
  builder: BuilderDocumentState;
};

export function SaveConflictSheet({
  programId,
  builder,
  ...sheetProps
}: SaveConflictSheetProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const reloadProgram = useReloadProgram(programId);
  const resolution = useMutation({
    mutationFn: async (choice: 'mine' | 'theirs') => {
      const { version } = await reloadProgram.mutateAsync();
      if (choice === 'mine') await builder.save(version);
      else builder.discardEdits();
    },
    onSuccess: (_, choice) => {
      sheetProps.onClose();
      showSnackbar(t(`programs.conflict.resolved.${choice}`));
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
