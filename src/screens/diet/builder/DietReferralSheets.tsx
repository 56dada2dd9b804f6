import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components/ui';
import { hasErrorCode } from '../../../utils/apiError';
import { HealthReferralSheet } from '../../drafts/HealthReferralSheet';
import type { DietEditor } from './useDietEditor';

export function isReferralError(error: unknown): boolean {
  return (
    hasErrorCode(error, 'health_flagged') ||
    hasErrorCode(error, 'underweight_fat_loss')
  );
}

export function DietReferralSheets({ editor }: { editor: DietEditor }) {
  const { t } = useTranslation();
  const name = editor.firstName;

  return (
    <>
      <HealthReferralSheet
        clientId={editor.clientId}
        isVisible={hasErrorCode(editor.error, 'health_flagged')}
        onBuildManually={editor.startFromScratch}
        onClose={editor.clearErrors}
      />
      <ConfirmationSheet
        isVisible={hasErrorCode(editor.error, 'underweight_fat_loss')}
        icon="medkit"
        tone="warning"
        title={t('diet.builder.underweightTitle', { name })}
        message={t('diet.builder.underweightMessage', { name })}
        confirmLabel={t('diet.builder.buildByHand')}
        cancelLabel={t('common.close')}
        onConfirm={editor.startFromScratch}
        onClose={editor.clearErrors}
      />
    </>
  );
}
