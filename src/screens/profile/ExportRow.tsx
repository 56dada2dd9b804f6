import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, useSnackbar } from '../../components/ui';
import { type ExportFormat, useExportData } from '../../hooks/queries/account';
import { getErrorMessage } from '../../i18n/errorMessages';
import { SettingRow } from './SettingRow';

const FORMATS = [
  { format: 'csv', icon: 'grid-outline' },
  { format: 'json', icon: 'archive-outline' },
] as const;

export function ExportRow() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const exportData = useExportData();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function startExport(format: ExportFormat) {
    exportData.mutate(format, {
      onError: (error) =>
        showSnackbar(getErrorMessage(error), {
          action: {
            label: t('common.retry'),
            onPress: () => startExport(format),
          },
        }),
    });
  }

  return (
    <>
      <SettingRow
        icon="share"
        title={t('profile.export.title')}
        subtitle={t(
          exportData.isPending
            ? 'profile.export.preparing'
            : 'profile.export.subtitle'
        )}
        isDisabled={exportData.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('profile.export.title')}
        actions={FORMATS.map(({ format, icon }) => ({
          icon,
          label: t(`profile.export.${format}`),
          description: t(`profile.export.${format}Hint`),
          onPress: () => startExport(format),
        }))}
      />
    </>
  );
}
