import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '../../../components/layout';
import {
  AppText,
  Banner,
  Button,
  IconButton,
  Row,
  SkeletonBlock,
  TextField,
} from '../../../components/ui';
import { useClient } from '../../../hooks/queries/clients';
import {
  type ReportPeriod,
  useExportReport,
  useReportBranding,
  useReportComment,
} from '../../../hooks/queries/reports';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { RootScreenProps } from '../../../navigation/types';
import { MAX_NOTE_LENGTH } from '../../../schemas/limits';
import { formatFullDate, formatIsoDate } from '../../../utils/dates';
import { DiscardChangesGuard } from '../../fields/DiscardChangesGuard';
import { NoProgressState } from '../NoProgressState';
import { PREVIEW_HEIGHT, ReportHeaderPreview } from './ReportHeaderPreview';
import { getPresetPeriod, ReportPeriodField } from './ReportPeriodField';

// Keeps a name in a 3-byte script within the 255 bytes of a file name.
const MAX_FILE_NAME_CHARACTERS = 50;

export function ProgressReportScreen({
  navigation,
  route,
}: RootScreenProps<'ProgressReport'>) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const clientQuery = useClient(clientId);
  const brandingQuery = useReportBranding();
  const commentQuery = useReportComment(clientId);
  const exporting = useExportReport(clientId);
  const [chosenPeriod, setChosenPeriod] = useState<ReportPeriod>();
  const [draftComment, setDraftComment] = useState<string>();

  const client = clientQuery.data;
  const lastDate = formatIsoDate(client?.archivedAt ?? new Date());
  const period = chosenPeriod ?? getPresetPeriod(lastDate);
  const hasNewComment =
    draftComment !== undefined &&
    draftComment.trim() !== commentQuery.data?.text;

  function getExportProps(destination: 'share' | 'print', clientName: string) {
    const fileName = t('progress.report.fileName', {
      name: [...clientName].slice(0, MAX_FILE_NAME_CHARACTERS).join(''),
      date: formatFullDate(period.to),
    });
    const isActive = exporting.variables?.destination === destination;
    return {
      label: t(`progress.report.${destination}`),
      isLoading: exporting.isPending && isActive,
      isDisabled: exporting.isPending && !isActive,
      onPress: () =>
        exporting.mutate({
          destination,
          period,
          fileName,
          comment: hasNewComment ? draftComment : undefined,
        }),
    };
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('progress.report.title')}
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon="color-palette-outline"
              label={t('progress.branding.edit')}
              onPress={() => navigation.navigate('ReportBranding')}
            />
          }
        />
      }
      footer={
        client?.userId && (
          <>
            {exporting.error && (
              <Banner tone="danger" title={getErrorMessage(exporting.error)} />
            )}
            <Row>
              <Button
                {...getExportProps('print', client.name)}
                icon="print-outline"
                variant="secondary"
              />
              <Button
                {...getExportProps('share', client.name)}
                icon="share-social-outline"
                isFlexible
              />
            </Row>
          </>
        )
      }
    >
      <QueryState query={clientQuery}>
        {({ userId, name, isDeleted, isReadOnly }) =>
          userId === null ? (
            <NoProgressState client={{ name, isDeleted }} />
          ) : (
            <>
              <QueryState
                query={brandingQuery}
                skeleton={<SkeletonBlock height={PREVIEW_HEIGHT} />}
                isCompact
              >
                {({ businessName, color, logoDataUrl }) => (
                  <ReportHeaderPreview
                    businessName={businessName}
                    color={color}
                    logoUri={logoDataUrl}
                    clientName={name}
                    periodText={t('progress.report.dateRange', {
                      start: formatFullDate(period.from),
                      end: formatFullDate(period.to),
                    })}
                  />
                )}
              </QueryState>
              <ReportPeriodField
                value={period}
                lastDate={lastDate}
                onChange={setChosenPeriod}
              />
              <QueryState
                query={commentQuery}
                skeleton={<SkeletonBlock height={120} />}
                isCompact
              >
                {({ text }) => (
                  <TextField
                    label={t('progress.report.comment')}
                    hint={t(
                      isReadOnly
                        ? 'progress.report.commentReadOnly'
                        : 'progress.report.commentHint'
                    )}
                    placeholder={
                      isReadOnly
                        ? undefined
                        : t('progress.report.commentPlaceholder')
                    }
                    value={draftComment ?? text}
                    onChangeText={setDraftComment}
                    maxLength={MAX_NOTE_LENGTH}
                    isDisabled={isReadOnly}
                    multiline
                  />
                )}
              </QueryState>
              <AppText variant="small" tone="secondary">
                {t('progress.report.contents')}
              </AppText>
            </>
          )
        }
      </QueryState>
      <DiscardChangesGuard isDirty={hasNewComment} />
    </Screen>
  );
}
