import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, ListRow } from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import type { Schemas } from '../../../services/api/types';
import { formatRelativeDate } from '../../../utils/dates';
import {
  formatMeasure,
  getLengthMeasure,
  getWeightMeasure,
} from '../../../utils/measures';

export function CheckInRow({
  checkIn,
}: {
  checkIn: Schemas['CheckInResponse'];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { id, date, weightKg, waistCm, photoIds, note } = checkIn;
  const details = [
    waistCm !== null &&
      `${t('progress.metrics.waist')} ${formatMeasure(waistCm, getLengthMeasure(units))}`,
    photoIds.length > 0 &&
      t('progress.photos.count', { count: photoIds.length }),
    note,
  ];

  return (
    <ListRow
      title={formatRelativeDate(date)}
      subtitle={details.filter(Boolean).join(' · ')}
      subtitleLineCount={1}
      trailing={
        <AppText variant="bodyStrong">
          {formatMeasure(weightKg, getWeightMeasure(units))}
        </AppText>
      }
      hasChevron
      onPress={() => navigation.navigate('CheckInDetail', { checkInId: id })}
    />
  );
}
