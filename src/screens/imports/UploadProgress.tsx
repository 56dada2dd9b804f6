import { useTranslation } from 'react-i18next';

import { AppText, Column, ProgressBar } from '../../components/ui';

// The end of the bar stands for the server's work, which reports no progress.
const UPLOAD_SHARE = 0.8;

type UploadProgressProps = {
  uploadedFraction: number;
  processingLabel: string;
};

export function UploadProgress({
  uploadedFraction,
  processingLabel,
}: UploadProgressProps) {
  const { t } = useTranslation();

  return (
    <Column gap="sm">
      <AppText aria-live="polite" variant="small" tone="secondary">
        {uploadedFraction < 1
          ? t('imports.uploading', {
              percent: Math.floor(uploadedFraction * 100),
            })
          : processingLabel}
      </AppText>
      <ProgressBar
        label={t('imports.progress')}
        progress={uploadedFraction * UPLOAD_SHARE}
      />
    </Column>
  );
}
