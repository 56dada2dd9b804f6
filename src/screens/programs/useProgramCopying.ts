import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/ui';
import {
  type ProgramCopyRequest,
  useCopyProgram,
} from '../../hooks/queries/programs';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootNavigation } from '../../navigation/types';
import { createId } from '../../services/ids';
import type { Program } from '../../types/programs';

/** Copies a program or a starter plan into a new draft, and reports a failure. */
export function useProgramCopying() {
  const showSnackbar = useSnackbar();
  const { mutateAsync, isPending, variables } = useCopyProgram();
  // Repeating a request reuses its id, so a lost response leaves no second draft.
  const unfinishedIds = useRef(new Map<string, string>());

  function copyProgram(
    request: ProgramCopyRequest,
    onCopied: (program: Program) => void
  ) {
    if (isPending) return;
    const requestKey = JSON.stringify(request);
    const id = unfinishedIds.current.get(requestKey) ?? createId();
    unfinishedIds.current.set(requestKey, id);
    mutateAsync({ ...request, id }).then(
      (program) => {
        unfinishedIds.current.delete(requestKey);
        onCopied(program);
      },
      (error: unknown) => showSnackbar(getErrorMessage(error))
    );
  }

  return { copyProgram, pendingRequest: isPending ? variables : undefined };
}

export function useTemplateSaving(programId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const showSnackbar = useSnackbar();
  const { copyProgram } = useProgramCopying();

  return () =>
    copyProgram({ source: { programId }, isTemplate: true }, (template) =>
      showSnackbar(t('programs.copy.templateSaved'), {
        action: {
          label: t('programs.copy.open'),
          onPress: () =>
            navigation.push('ProgramBuilder', { programId: template.id }),
        },
      })
    );
}
