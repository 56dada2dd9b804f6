import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../../components/layout';
import {
  Banner,
  Button,
  FormNumberField,
  FormTextField,
  ListRow,
  Row,
  RowGroup,
  SectionHeading,
} from '../../../components/ui';
import { useBodyTrends } from '../../../hooks/queries/progress';
import { useUnits } from '../../../hooks/useCurrentUser';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { MAX_NOTE_LENGTH } from '../../../schemas/limits';
import type { Schemas } from '../../../services/api/types';
import { spacing } from '../../../theme';
import { getTodayIsoDate } from '../../../utils/dates';
import { formatMeasureValue } from '../../../utils/measures';
import { joinDetails } from '../../../utils/text';
import { DateTimeField } from '../../fields/DateTimeField';
import { DiscardChangesGuard } from '../../fields/DiscardChangesGuard';
import { PhotoField } from '../photos/PhotoField';
import { getBodyMeasure } from '../trends/trendViews';
import { useCheckInForm } from './useCheckInForm';

const TAPE_METRICS = ['waist', 'neck', 'hip'] as const;

type FormMetric = 'weight' | (typeof TAPE_METRICS)[number];

type CheckInFormProps = {
  header: ReactNode;
  userId: string;
  /** The check-in to edit; undefined for a new one. */
  checkIn: Schemas['CheckInResponse'] | undefined;
};

export function CheckInForm({ header, userId, checkIn }: CheckInFormProps) {
  const { t } = useTranslation();
  const units = useUnits();
  const form = useCheckInForm(userId, checkIn);
  const trends = useBodyTrends(userId).data?.items;
  const { control, saveError, photoErrors } = form;

  function describeLastValue(metric: FormMetric) {
    const measure = getBodyMeasure(metric, units);
    const latest = checkIn
      ? undefined
      : trends?.find((trend) => trend.metric === metric)?.latest;
    return (
      latest &&
      t('progress.checkIn.lastValue', {
        value: formatMeasureValue(latest.value, measure),
      })
    );
  }

  function getFieldProps(metric: FormMetric) {
    return {
      control,
      name: metric,
      label: t(`progress.metrics.${metric}`),
      unit: getBodyMeasure(metric, units).unitLabel,
    };
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {saveError && (
            <Banner tone="danger" title={getErrorMessage(saveError)} />
          )}
          {photoErrors.length > 0 && (
            <Banner
              title={t('progress.checkIn.photosFailed', {
                count: photoErrors.length,
              })}
              message={getErrorMessage(photoErrors[0])}
            />
          )}
          <Button
            label={t('progress.checkIn.save')}
            isLoading={form.isSaving}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Row align="flex-start">
        <FormNumberField
          {...getFieldProps('weight')}
          placeholder={describeLastValue('weight')}
          isFlexible
        />
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DateTimeField
              mode="date"
              label={t('progress.checkIn.date')}
              value={field.value}
              onChange={field.onChange}
              maximumDate={getTodayIsoDate()}
              isFlexible
            />
          )}
        />
      </Row>
      <SectionHeading
        title={t('progress.checkIn.tapeHeading')}
        detail={t('progress.checkIn.optional')}
      />
      <RowGroup>
        {TAPE_METRICS.map((metric) => (
          <ListRow
            key={metric}
            title={joinDetails([
              t(`progress.metrics.${metric}`),
              describeLastValue(metric),
            ])}
            subtitle={t(`progress.checkIn.hints.${metric}`)}
            subtitleLineCount={0}
            action={
              <View style={styles.tapeField}>
                <FormNumberField {...getFieldProps(metric)} isLabelHidden />
              </View>
            }
          />
        ))}
      </RowGroup>
      <FormTextField
        control={control}
        name="note"
        label={t('progress.checkIn.note')}
        placeholder={t('progress.checkIn.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <PhotoField
        checkInId={form.checkInId}
        photos={form.photos}
        onChange={form.changePhotos}
      />
      <DiscardChangesGuard isDirty={form.isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tapeField: { width: 128, paddingVertical: spacing.sm },
});
