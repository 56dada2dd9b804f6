import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Row, useSnackbar } from '../../../components/ui';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { hasErrorCode } from '../../../utils/apiError';
import { useShareDietPlan } from '../useShareDietPlan';
import { isReferralError } from './DietReferralSheets';
import { DietSigningSheet } from './DietSigningSheet';
import type { DietEditor } from './useDietEditor';

type DietBuilderFooterProps = { editor: DietEditor; onGenerate: () => void };

export function DietBuilderFooter({
  editor,
  onGenerate,
}: DietBuilderFooterProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const sharePlan = useShareDietPlan();
  const [isSigning, setIsSigning] = useState(false);
  const { diet, error, signedPlan } = editor;
  const confirmSave = () => showSnackbar(t('diet.builder.saved'));

  function renderActions() {
    if (signedPlan) {
      return (
        <Button
          icon="logo-whatsapp"
          label={t('diet.shareOnWhatsApp')}
          onPress={() => sharePlan(signedPlan)}
        />
      );
    }
    if (diet.isReadOnly) {
      return null;
    }
    if (!editor.hasPlan) {
      return (
        <>
          {diet.profile && (
            <Button
              label={t('diet.builder.generate')}
              isLoading={editor.isGenerating}
              onPress={onGenerate}
            />
          )}
          <Button
            label={t('diet.builder.buildByHand')}
            variant={diet.profile ? 'secondary' : 'primary'}
            isDisabled={editor.isWriting}
            onPress={editor.startFromScratch}
          />
        </>
      );
    }
    return (
      <Row>
        <Button
          label={t('common.save')}
          variant="secondary"
          isLoading={editor.isSaving && !isSigning}
          isDisabled={!editor.isDirty}
          onPress={() => editor.save(confirmSave)}
        />
        <Button
          icon="create-outline"
          label={t('diet.builder.sign')}
          isFlexible
          isDisabled={editor.isWriting}
          onPress={() => setIsSigning(true)}
        />
      </Row>
    );
  }

  return (
    <>
      {error && !isReferralError(error) && (
        <Banner
          tone="danger"
          title={getErrorMessage(error)}
          action={
            editor.isDirty && hasErrorCode(error, 'stale_diet_plan')
              ? {
                  label: t('diet.builder.keepMine'),
                  onPress: () => editor.overwriteDraft(confirmSave),
                }
              : { label: t('common.close'), onPress: editor.clearErrors }
          }
        />
      )}
      {renderActions()}
      <DietSigningSheet
        isVisible={isSigning}
        editor={editor}
        onClose={() => setIsSigning(false)}
      />
    </>
  );
}
