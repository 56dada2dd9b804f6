import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, TextField } from '../../../components/ui';
import { useSaveSessionText } from '../../../hooks/queries/sessions';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { MAX_NOTE_LENGTH } from '../../../schemas/limits';

type SessionTextSheetProps = {
  sessionId: string;
  kind: 'note' | 'reply';
  title: string;
  savedText: string;
  isVisible: boolean;
  onClose: () => void;
};

/** Closing keeps the unsaved text, which is there again when the sheet reopens. */
export function SessionTextSheet({
  sessionId,
  kind,
  savedText,
  ...sheetProps
}: SessionTextSheetProps) {
  const { t } = useTranslation();
  const saveText = useSaveSessionText(sessionId, kind);
  const [draft, setDraft] = useState<string | null>(null);
  const text = draft ?? savedText;

  function submitText() {
    saveText.mutate(text, {
      onSuccess() {
        sheetProps.onClose();
        setDraft(null);
      },
    });
  }

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <Button
          label={t('common.save')}
          isLoading={saveText.isPending}
          onPress={submitText}
        />
      }
    >
      <TextField
        label={t(`session.detail.${kind}`)}
        isLabelHidden
        multiline
        autoFocus
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={setDraft}
        error={saveText.error ? getErrorMessage(saveText.error) : undefined}
      />
    </BottomSheet>
  );
}
