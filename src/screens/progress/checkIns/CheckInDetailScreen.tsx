import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '../../../components/layout';
import {
  AppText,
  Button,
  Card,
  Column,
  ConfirmationSheet,
  ListRow,
  Row,
  RowGroup,
  SectionHeading,
  SkeletonBlock,
  SkeletonRows,
  StatFigure,
  Tag,
  useSnackbar,
} from '../../../components/ui';
import { useCheckIn, useDeleteCheckIn } from '../../../hooks/queries/checkIns';
import { useUnits } from '../../../hooks/useCurrentUser';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { RootScreenProps } from '../../../navigation/types';
import type { Schemas } from '../../../services/api/types';
import { formatWeekdayDate } from '../../../utils/dates';
import {
  formatMeasure,
  formatMeasureChange,
  formatMeasureValue,
  getWeightMeasure,
} from '../../../utils/measures';
import { PhotoGallery } from '../photos/PhotoGallery';
import { getBodyMeasure } from '../trends/trendViews';

export function CheckInDetailScreen({
  navigation,
  route,
}: RootScreenProps<'CheckInDetail'>) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { checkInId } = route.params;
  const query = useCheckIn(checkInId);
  const deletion = useDeleteCheckIn();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteCheckIn() {
    deletion.mutate(checkInId, {
      onSuccess() {
        setIsConfirming(false);
        navigation.goBack();
        showSnackbar(t('progress.checkIn.deleted'));
      },
    });
  }

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <StackHeader
          title={t('progress.checkIn.action')}
          subtitle={query.data && formatWeekdayDate(query.data.date)}
          onBack={navigation.goBack}
        />
      }
      footer={
        query.data?.canEdit && (
          <Row>
            <Button
              label={t('common.delete')}
              variant="danger"
              isFlexible
              onPress={() => setIsConfirming(true)}
            />
            <Button
              label={t('common.edit')}
              variant="secondary"
              isFlexible
              onPress={() => navigation.navigate('CheckInForm', { checkInId })}
            />
          </Row>
        )
      }
    >
      <QueryState
        query={{ ...query, isError: query.isError && !deletion.isSuccess }}
        errorMessage={getErrorMessage(query.error)}
        skeleton={
          <>
            <SkeletonBlock height={96} />
            <SkeletonRows />
          </>
        }
      >
        {(checkIn) => <CheckInContent checkIn={checkIn} />}
      </QueryState>
      <ConfirmationSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('progress.checkIn.deleteTitle')}
        message={t('progress.checkIn.deleteWarning')}
        confirmLabel={t('progress.checkIn.deleteAction')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={deleteCheckIn}
      />
    </Screen>
  );
}

function CheckInContent({
  checkIn,
}: {
  checkIn: Schemas['CheckInDetailResponse'];
}) {
  const { t } = useTranslation();
  const units = useUnits();
  const weightMeasure = getWeightMeasure(units);
  const measurements = [
    ['waist', checkIn.waistCm],
    ['neck', checkIn.neckCm],
    ['hip', checkIn.hipCm],
    ['body_fat', checkIn.bodyFatPct],
  ] as const;

  return (
    <>
      <Card>
        <Row justify="space-between" align="flex-end" isWrapping>
          <StatFigure
            label={t('progress.metrics.weight')}
            value={formatMeasureValue(checkIn.weightKg, weightMeasure)}
            unit={weightMeasure.unitLabel}
            isLarge
          />
          {checkIn.weightChangeKg !== null && (
            <Column>
              <Tag
                label={t('progress.checkIn.sincePrevious', {
                  change: formatMeasureChange(
                    checkIn.weightChangeKg,
                    weightMeasure
                  ),
                })}
              />
            </Column>
          )}
        </Row>
      </Card>
      <RowGroup>
        {measurements.map(
          ([metric, value]) =>
            value !== null && (
              <ListRow
                key={metric}
                title={t(`progress.metrics.${metric}`)}
                subtitle={
                  metric === 'body_fat'
                    ? t('progress.body.bodyFatCaveat')
                    : null
                }
                trailing={
                  <AppText variant="bodyStrong">
                    {formatMeasure(value, getBodyMeasure(metric, units))}
                  </AppText>
                }
              />
            )
        )}
      </RowGroup>
      {checkIn.note !== '' && (
        <>
          <SectionHeading title={t('progress.checkIn.note')} />
          <Card>
            <AppText>{checkIn.note}</AppText>
          </Card>
        </>
      )}
      {checkIn.photoIds.length > 0 && (
        <>
          <SectionHeading title={t('progress.photos.title')} />
          <PhotoGallery checkIn={checkIn} />
        </>
      )}
    </>
  );
}
