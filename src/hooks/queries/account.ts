import { useMutation } from '@tanstack/react-query';

import { clearAllStorageOfUser } from '../../services/accountStorage';
import { api } from '../../services/api/client';
import { device } from '../../services/device';
import { closeAccount } from '../../store/authStore';
import { getTodayIsoDate } from '../../utils/dates';
import { useCurrentUser } from '../useCurrentUser';

const EXPORT_FORMATS = {
  csv: { path: '/me/export.csv', baseName: 'kasrat-log', mimeType: 'text/csv' },
  json: {
    path: '/me/export.json',
    baseName: 'kasrat-account',
    mimeType: 'application/json',
  },
} as const;

export type ExportFormat = keyof typeof EXPORT_FORMATS;

/** Downloads the export and opens the share sheet on it. */
export function useExportData() {
  return useMutation({
    async mutationFn(format: ExportFormat) {
      const { path, baseName, mimeType } = EXPORT_FORMATS[format];
      const name = `${baseName}-${getTodayIsoDate()}.${format}`;
      await device.sharing.shareFile(
        await api.download(path, { saveAs: { name, mimeType } })
      );
    },
  });
}

/** Clears the device only after the server has confirmed the deletion. */
export function useDeleteAccount(onDeleted: () => void) {
  const userId = useCurrentUser().id;
  return useMutation({
    async mutationFn() {
      await api.delete('/me');
      await closeAccount();
      await clearAllStorageOfUser(userId);
    },
    onSuccess: onDeleted,
  });
}
