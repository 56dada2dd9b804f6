import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components/ui';
import { useDeleteProgramDraft } from '../../../hooks/queries/programs';
import { getBuilderDraft } from '../../../store/builderDraftStore';
import type { Program } from '../../../types/programs';
import { isSaveConflict } from '../../../utils/programs/saveConflicts';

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

  function reportSaveFailure(error: unknown) {
    if (!isSaveConflict(error, program)) {
      showSnackbar(t('programs.builder.keptOnDevice'));
      return;
    }
    // A draft that was published elsewhere is in no list, so this leads back to its edits.
    showSnackbar(t('programs.conflict.notSaved'), {
      action: {
        label: t('programs.conflict.review'),
        onPress: () =>
          navigation.navigate('ProgramBuilder', { programId: program.id }),
      },
    });
  }

  const handleLeave = useEffectEvent(() => {
    if (!isEnabled.current) return;
    if (getBuilderDraft(program.id)) {
      save().then(
        () => showSnackbar(t('programs.builder.saved')),
        reportSaveFailure
      );
    } else if (isBlank) {
      deleteDraft();
    }
  });
  useEffect(
    () => navigation.addListener('beforeRemove', () => handleLeave()),
    [navigation]
  );

  return () => {
    isEnabled.current = false;
  };
}
