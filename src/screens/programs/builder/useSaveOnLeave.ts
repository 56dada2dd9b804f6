import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components/ui';
import { useDeleteProgramDraft } from '../../../hooks/queries/programs';
import { getBuilderDraft } from '../../../store/builderDraftStore';
import type { Program } from '../../../types/programs';

/**
 * Saves the edits when the builder closes, and deletes a blank draft that was never edited.
 * Returns a function that turns both off, for a draft that no longer exists.
 */
export function useSaveOnLeave(program: Program, save: () => Promise<unknown>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { mutate: deleteDraft } = useDeleteProgramDraft(program.id);
  const isEnabled = useRef(true);
  const isBlank = program.version === 1 && program.daysPerWeek === 0;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!isEnabled.current) return;
        if (getBuilderDraft(program.id)) {
          save().then(
            () => showSnackbar(t('programs.builder.saved')),
            () => showSnackbar(t('programs.builder.keptOnDevice'))
          );
        } else if (isBlank) {
          deleteDraft();
        }
      }),
    [navigation, program.id, isBlank, save, deleteDraft, showSnackbar, t]
  );

  return () => {
    isEnabled.current = false;
  };
}
