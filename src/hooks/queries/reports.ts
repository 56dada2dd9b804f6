import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { device, type LocalFile } from '../../services/device';

const BRANDING_QUERY_KEY = ['branding'];

export type ReportPeriod = { from: string; to: string };

type ReportExport = {
  destination: 'share' | 'print';
  period: ReportPeriod;
  fileName: string;
  /** Saved before rendering. Undefined keeps the stored comment. */
  comment: string | undefined;
};

export type BrandingDraft = Schemas['ReportBrandingRequest'] & {
  /** A new logo, null to remove the stored one, or undefined to keep it. */
  logo?: LocalFile | null;
};

export function useReportBranding() {
  return useQuery({
    queryKey: BRANDING_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me/branding', { signal }),
  });
}

export function useSaveReportBranding() {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ logo, ...body }: BrandingDraft) {
      if (logo) {
        await api.put('/me/branding/logo', { form: { file: logo } });
      } else if (logo === null) {
        await api.delete('/me/branding/logo');
      }
      return api.put('/me/branding', { body });
    },
    onSuccess: (branding) =>
      queryClient.setQueryData(BRANDING_QUERY_KEY, branding),
  });
}

export function useReportComment(clientId: string) {
  return useQuery({
    queryKey: ['reportComments', clientId],
    queryFn: ({ signal }) =>
      api.get('/reports/{clientId}/comment', { path: { clientId }, signal }),
  });
}

export function useExportReport(clientId: string) {
  const queryClient = useQueryClient();
  const path = { clientId };
  return useMutation({
    async mutationFn({ destination, period, fileName, comment }: ReportExport) {
      if (comment !== undefined) {
        queryClient.setQueryData(
          ['reportComments', clientId],
          await api.put('/reports/{clientId}/comment', {
            path,
            body: { text: comment },
          })
        );
      }
      const file = await api.download('/reports/{clientId}.pdf', {
        path,
        query: period,
        saveAs: { name: fileName, mimeType: 'application/pdf' },
      });
      await (destination === 'share'
        ? device.sharing.shareFile(file)
        : device.sharing.printFile(file));
    },
  });
}
