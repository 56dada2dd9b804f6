import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ConfirmationSheet,
  TextField,
} from '../../../components/ui';
import { MAX_NOTE_LENGTH } from '../../../schemas/limits';
import { formatDate } from '../../../utils/dates';
import { DietTotalsCard } from './DietTotalsCard';
import { DietWarnings } from './DietWarnings';
import { MealListEditor } from './MealListEditor';
import type { DietEditor } from './useDietEditor';

function StatusBanner({ editor }: { editor: DietEditor }) {
  const { t } = useTranslation();
  const { diet, firstName: name } = editor;

  if (diet.isReadOnly) {
    return (
      <Banner
        tone="neutral"
        icon="lock-closed"
        title={t('diet.builder.readOnly')}
      />
    );
  }
  if (!diet.signed?.signedAt) {
    return null;
  }
  const date = formatDate(diet.signed.signedAt);
  return editor.signedPlan ? (
    <Banner
      tone="success"
      title={t('diet.builder.signedNotice', { date })}
      message={t('diet.builder.signedMessage', { name })}
    />
  ) : (
    <Banner
      tone="neutral"
      icon="eye-off"
      title={t('diet.builder.revisionTitle')}
      message={t('diet.builder.revisionNotice', { name, date })}
    />
  );
}

export function DietPlanEditor({ editor }: { editor: DietEditor }) {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { isReadOnly } = editor.diet;
  const discardLabel = t(
    editor.isDirty ? 'diet.builder.discardChanges' : 'diet.builder.discardDraft'
  );

  return (
    <>
      <StatusBanner editor={editor} />
      <DietTotalsCard editor={editor} />
      <DietWarnings editor={editor} />
      <MealListEditor editor={editor} />
      <TextField
        label={t('diet.builder.planNote', { name: editor.firstName })}
        value={editor.note}
        isDisabled={isReadOnly}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={editor.setNote}
      />
      {!isReadOnly && !editor.signedPlan && (
        <Button
          label={discardLabel}
          variant="text"
          onPress={() => setIsDiscarding(true)}
        />
      )}
      <ConfirmationSheet
        isVisible={isDiscarding}
        title={t(
          editor.isDirty
            ? 'diet.builder.discardChangesTitle'
            : 'diet.builder.discardTitle'
        )}
        message={
          editor.diet.signed ? t('diet.builder.discardMessage') : undefined
        }
        confirmLabel={t('diet.builder.discard')}
        isDestructive
        isLoading={editor.isWriting}
        onConfirm={() => editor.discard(() => setIsDiscarding(false))}
        onClose={() => setIsDiscarding(false)}
      />
    </>
  );
}
