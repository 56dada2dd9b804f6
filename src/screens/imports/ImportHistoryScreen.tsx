import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components/layout';
import {
  AppText,
  Avatar,
  Banner,
  Button,
  ListRow,
  Row,
  RowGroup,
  useSnackbar,
} from '../../components/ui';
import {
  type ImportOptions,
  usePreviewImport,
} from '../../hooks/queries/imports';
import { useDevice } from '../../hooks/useDevice';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import { hasErrorCode, isTransientError } from '../../utils/apiError';
import { FormIntro } from '../fields/FormIntro';
import { getImportErrorMessage } from './importErrorMessage';
import { PastImports } from './PastImports';
import { UploadProgress } from './UploadProgress';

const SOURCES = ['strong', 'hevy', 'fitNotes'] as const;
const DATE_ORDERS = ['day_first', 'month_first'] as const;

export function ImportHistoryScreen({
  navigation,
}: RootScreenProps<'ImportHistory'>) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const showSnackbar = useSnackbar();
  const previewImport = usePreviewImport();
  const { error, variables: lastOptions } = previewImport;

  function openPreview(options: ImportOptions) {
    previewImport.mutate(options, {
      onSuccess: (preview) =>
        navigation.navigate('ImportPreview', { options, preview }),
    });
  }

  async function pickFile() {
    try {
      const file = await files.pickDocument();
      if (file) {
        openPreview({ file });
      }
    } catch (pickerError) {
      showSnackbar(getErrorMessage(pickerError));
    }
  }

  function renderFailure(options: ImportOptions) {
    if (hasErrorCode(error, 'import_ambiguous_dates')) {
      return (
        <>
          <AppText variant="bodyStrong">
            {t('imports.dateOrder.title', {
              example: error.fields.example ?? '',
            })}
          </AppText>
          <Row>
            {DATE_ORDERS.map((dateOrder) => (
              <Button
                key={dateOrder}
                isFlexible
                label={t(`imports.dateOrder.${dateOrder}`)}
                onPress={() => openPreview({ ...options, dateOrder })}
              />
            ))}
          </Row>
        </>
      );
    }
    return (
      <Banner
        tone="danger"
        title={t('imports.unreadable', { fileName: options.file.name })}
        message={getImportErrorMessage(error)}
        action={
          isTransientError(error)
            ? { label: t('common.retry'), onPress: () => openPreview(options) }
            : undefined
        }
      />
    );
  }

  const footer = (
    <>
      {previewImport.isPending && (
        <UploadProgress
          uploadedFraction={previewImport.uploadedFraction}
          processingLabel={t('imports.reading')}
        />
      )}
      {error && lastOptions && renderFailure(lastOptions)}
      <Button
        icon="document-outline"
        variant={error ? 'secondary' : 'primary'}
        label={t(error ? 'imports.chooseAnother' : 'imports.chooseFile')}
        isLoading={previewImport.isPending}
        onPress={pickFile}
      />
    </>
  );

  return (
    <Screen
      header={
        <StackHeader title={t('imports.title')} onBack={navigation.goBack} />
      }
      footer={footer}
    >
      <FormIntro title={t('imports.intro.title')}>
        {t('imports.intro.hint')}
      </FormIntro>
      <RowGroup>
        {SOURCES.map((source) => {
          const name = t(`imports.sources.${source}.name`);
          return (
            <ListRow
              key={source}
              leading={<Avatar name={name} size={36} />}
              title={name}
              subtitle={t(`imports.sources.${source}.path`)}
            />
          );
        })}
      </RowGroup>
      <PastImports />
    </Screen>
  );
}
