import { useTranslation } from 'react-i18next';

import {
  AppText,
  Column,
  FeaturedCard,
  Row,
  StatFigure,
} from '../../components/ui';
import type { ImportPreview } from '../../hooks/queries/imports';
import { formatFullDate } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';

type ImportTotalsProps = { preview: ImportPreview };

export function ImportTotals({ preview }: ImportTotalsProps) {
  const { t } = useTranslation();
  const { firstDate, lastDate } = preview;
  const totals = [
    { key: 'workouts', count: preview.workoutCount },
    { key: 'sets', count: preview.setCount },
    { key: 'exercises', count: preview.exercises.length },
  ] as const;

  return (
    <FeaturedCard>
      {firstDate && lastDate && (
        <AppText variant="label">
          {firstDate === lastDate
            ? formatFullDate(firstDate)
            : t('imports.preview.dates', {
                firstDate: formatFullDate(firstDate),
                lastDate: formatFullDate(lastDate),
              })}
        </AppText>
      )}
      <Row>
        {totals.map(({ key, count }) => (
          <Column key={key} isFlexible>
            <StatFigure
              label={t(`imports.preview.${key}`)}
              value={formatNumber(count)}
            />
          </Column>
        ))}
      </Row>
    </FeaturedCard>
  );
}
