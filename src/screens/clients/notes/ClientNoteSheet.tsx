import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  BottomSheet,
  Button,
  FormTextField,
  IconButton,
} from '../../../components/ui';
import {
  type NoteDraft,
  useDeleteClientNote,
  useSaveClientNote,
} from '../../../hooks/queries/clientNotes';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { clientNoteSchema } from '../../../schemas/clients';
import { MAX_NOTE_LENGTH } from '../../../schemas/limits';
import { DiscardChangesSheet } from '../../fields/DiscardChangesGuard';
import { MutationConfirmationSheet } from '../MutationConfirmationSheet';

type ClientNoteSheetProps = {
  clientId: string;
  draft: NoteDraft;
};

/** Opens when it mounts, and closes itself. */
export function ClientNoteSheet({ clientId, draft }: ClientNoteSheetProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const [confirmation, setConfirmation] = useState<'discard' | 'delete' | null>(
    null
  );
  const form = useForm({
    resolver: zodResolver(clientNoteSchema),
    defaultValues: { text: draft.text },
  });
  const saveNote = useSaveClientNote(clientId);
  const deleteNote = useDeleteClientNote(clientId, draft.noteId);
  const { isDirty } = form.formState;
  const submit = form.handleSubmit(({ text }) =>
    saveNote.mutate({ ...draft, text }, { onSuccess: closeSheet })
  );

  function closeSheet() {
    setConfirmation(null);
    setIsVisible(false);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={() => (isDirty ? setConfirmation('discard') : closeSheet())}
      title={t(
        draft.isNew ? 'clients.notes.newTitle' : 'clients.notes.editTitle'
      )}
      subtitle={t('clients.notes.privacy')}
      trailing={
        !draft.isNew && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('clients.notes.delete')}
            onPress={() => setConfirmation('delete')}
          />
        )
      }
      footer={
        <>
          {saveNote.isError && (
            <Banner tone="danger" title={getErrorMessage(saveNote.error)} />
          )}
          <Button
            label={t('common.save')}
            isLoading={saveNote.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('clients.notes.label')}
        isLabelHidden
        invalidMessage={t('clients.notes.textError')}
        autoFocus={draft.isNew}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <DiscardChangesSheet
        isVisible={confirmation === 'discard'}
        onClose={() => setConfirmation(null)}
        onDiscard={closeSheet}
      />
      <MutationConfirmationSheet
        isVisible={confirmation === 'delete'}
        onClose={() => setConfirmation(null)}
        mutation={deleteNote}
        onSuccess={closeSheet}
        isDestructive
        title={t('clients.notes.deleteTitle')}
        message={t('clients.notes.deleteWarning')}
        confirmLabel={t('common.delete')}
      />
    </BottomSheet>
  );
}
