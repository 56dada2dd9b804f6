import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DateBadge, Icon, ListRow, Row, Tag } from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import type { Schemas } from '../../../services/api/types';
import { formatRelativeDate } from '../../../utils/dates';
import {
  formatMeasure,
  formatMeasureChange,
  getLengthMeasure,
  getWeightMeasure,
} from '../../../utils/measures';
import { joinDetails } from '../../../utils/text';

type CheckIn = Schemas['CheckInResponse'];
type CheckInRowProps = { checkIn: CheckIn; previous: CheckIn | undefined };

export function CheckInRow({ checkIn, previous }: CheckInRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { id, date, weightKg, waistCm, photoIds, note } = checkIn;
  const weightMeasure = getWeightMeasure(units);
  const weight = formatMeasure(weightKg, weightMeasure);
  const change =
    previous &&
    formatMeasureChange(weightKg - previous.weightKg, weightMeasure);
  const waist =
    waistCm !== null &&
    `${t('progress.metrics.waist')} ${formatMeasure(waistCm, getLengthMeasure(units))}`;
  const hasPhotos = photoIds.length > 0;

  return (
    <ListRow
      leading={<DateBadge date={date} />}
      title={weight}
      subtitle={waist || note}
      subtitleLineCount={1}
      accessibilityLabel={joinDetails([
        formatRelativeDate(date),
        weight,
        change,
        waist,
        hasPhotos && t('progress.photos.count', { count: photoIds.length }),
        note,
      ])}
      trailing={
        <Row gap="sm">
          {hasPhotos && <Icon name="image" size={15} tone="muted" />}
          {note ? <Icon name="chatbubble" size={15} tone="muted" /> : null}
          {change ? <Tag label={change} /> : null}
        </Row>
      }
      onPress={() => navigation.navigate('CheckInDetail', { checkInId: id })}
    />
  );
}
