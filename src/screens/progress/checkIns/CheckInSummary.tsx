import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  Column,
  FeaturedCard,
  Row,
  SectionHeading,
  StatFigure,
} from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import type { Schemas } from '../../../services/api/types';
import {
  formatMeasureChange,
  formatMeasureValue,
  getWeightMeasure,
} from '../../../utils/measures';
import { PhotoGallery } from '../photos/PhotoGallery';
import { getBodyMeasure } from '../trends/trendViews';

type CheckInSummaryProps = { checkIn: Schemas['CheckInDetailResponse'] };

export function CheckInSummary({ checkIn }: CheckInSummaryProps) {
  const { t } = useTranslation();
  const units = useUnits();
  const { weightKg, weightChangeKg, bodyFatPct } = checkIn;
  const girths = (['waist', 'neck', 'hip'] as const).flatMap((metric) => {
    const lengthCm = checkIn[`${metric}Cm`];
    return lengthCm === null ? [] : { metric, lengthCm };
  });

  function getFigureProps(
    metric: Parameters<typeof getBodyMeasure>[0],
    storedValue: number
  ) {
    const measure = getBodyMeasure(metric, units);
    return {
      label: t(`progress.metrics.${metric}`),
      value: formatMeasureValue(storedValue, measure),
      unit: measure.unitLabel,
    };
  }

  return (
    <>
      <FeaturedCard>
        <Row align="flex-start">
          <Column gap="xxs" isFlexible>
            <StatFigure {...getFigureProps('weight', weightKg)} isLarge />
            {weightChangeKg !== null && (
              <AppText variant="small" tone="secondary">
                {t('progress.checkIn.sincePrevious', {
                  change: formatMeasureChange(
                    weightChangeKg,
                    getWeightMeasure(units)
                  ),
                })}
              </AppText>
            )}
          </Column>
          {bodyFatPct !== null && (
            <Column gap="xxs" isFlexible>
              <StatFigure {...getFigureProps('body_fat', bodyFatPct)} isLarge />
              <AppText variant="small" tone="secondary">
                {t('progress.body.bodyFatCaveat')}
              </AppText>
            </Column>
          )}
        </Row>
      </FeaturedCard>
      {girths.length > 0 && (
        <Row gap="sm" align="stretch">
          {girths.map(({ metric, lengthCm }) => (
            <StatFigure
              key={metric}
              {...getFigureProps(metric, lengthCm)}
              isCard
            />
          ))}
        </Row>
      )}
      {checkIn.photoIds.length > 0 && (
        <>
          <SectionHeading title={t('progress.photos.title')} />
          <PhotoGallery checkIn={checkIn} />
        </>
      )}
      {checkIn.note !== '' && (
        <>
          <SectionHeading title={t('progress.checkIn.note')} />
          <Card>
            <AppText>{checkIn.note}</AppText>
          </Card>
        </>
      )}
    </>
  );
}
