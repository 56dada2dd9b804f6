import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components/layout';
import {
  Banner,
  Button,
  EmptyState,
  FieldFrame,
  SectionLabel,
  SegmentedControl,
  useSnackbar,
} from '../../components/ui';
import { useConfirmImport } from '../../hooks/queries/imports';
import { useWeightUnitOptions } from '../../hooks/useWeightUnitOptions';
import type { RootScreenProps } from '../../navigation/types';
import { formatNumber } from '../../utils/numbers';
import type { WeightUnit } from '../../utils/weight';
import { DiscardChangesGuard } from '../fields/DiscardChangesGuard';
import { ExerciseMatchList, type MatchCorrections } from './ExerciseMatchList';
import { getImportErrorMessage } from './importErrorMessage';
import { ImportTotals } from './ImportTotals';
import { SkippedRowsNotice } from './SkippedRowsNotice';
import { UploadProgress } from './UploadProgress';

export function ImportPreviewScreen({
  navigation,
  route,
}: RootScreenProps<'ImportPreview'>) {
  const { t } = useTranslation();
  const { options, preview } = route.params;
  const showSnackbar = useSnackbar();
  const unitOptions = useWeightUnitOptions();
  const confirmImport = useConfirmImport();
  const [unit, setUnit] = useState<WeightUnit>();
  const [corrections, setCorrections] = useState<MatchCorrections>(new Map());
  const importedCount = confirmImport.data?.workoutCount;

  useEffect(() => {
    if (importedCount !== undefined) {
      showSnackbar(
        t('imports.done', {
          count: importedCount,
          total: formatNumber(importedCount),
        })
      );
      navigation.goBack();
    }
  }, [importedCount, navigation, showSnackbar, t]);

  function startImport() {
    const exerciseMatches = Object.fromEntries(
      [...corrections].map(([name, exercise]) => [name, exercise?.id ?? null])
    );
    confirmImport.mutate({ ...options, unit, exerciseMatches });
  }

  const header = (
    <StackHeader
      title={t('imports.preview.title')}
      subtitle={options.file.name}
      onBack={navigation.goBack}
    />
  );
  const notices = (
    <>
      {preview.duplicateWorkoutCount > 0 && (
        <Banner
          tone="neutral"
          icon="copy"
          title={t('imports.preview.duplicates', {
            count: preview.duplicateWorkoutCount,
          })}
        />
      )}
      <SkippedRowsNotice preview={preview} />
    </>
  );

  if (preview.workoutCount === 0) {
    return (
      <Screen header={header}>
        {notices}
        <EmptyState
          icon="checkmark-done"
          title={t('imports.preview.nothingTitle')}
          message={t('imports.preview.nothingMessage')}
          action={{
            label: t('imports.chooseAnother'),
            onPress: navigation.goBack,
          }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {confirmImport.isPending && (
        <UploadProgress
          uploadedFraction={confirmImport.uploadedFraction}
          processingLabel={t('imports.saving')}
        />
      )}
      {confirmImport.error && (
        <Banner
          tone="danger"
          title={getImportErrorMessage(confirmImport.error)}
        />
      )}
      {preview.isUnitRequired && (
        <FieldFrame label={t('imports.preview.unit')}>
          <SegmentedControl
            role="radio"
            accessibilityLabel={t('imports.preview.unit')}
            options={unitOptions}
            value={unit}
            onChange={setUnit}
            isDisabled={confirmImport.isPending}
          />
        </FieldFrame>
      )}
      <Button
        label={t('imports.preview.confirm', {
          count: preview.workoutCount,
          total: formatNumber(preview.workoutCount),
        })}
        isDisabled={preview.isUnitRequired && !unit}
        isLoading={confirmImport.isPending}
        onPress={startImport}
      />
    </>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <ExerciseMatchList
        header={
          <>
            <ImportTotals preview={preview} />
            {notices}
            <SectionLabel
              title={t('imports.preview.matches')}
              detail={t('imports.preview.matchesHint')}
            />
          </>
        }
        matches={preview.exercises}
        corrections={corrections}
        onCorrect={(name, exercise) =>
          setCorrections(new Map(corrections).set(name, exercise))
        }
      />
      <DiscardChangesGuard
        isDirty={corrections.size > 0 && !confirmImport.isSuccess}
      />
    </Screen>
  );
}
