import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Column, Row } from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import type { Schemas } from '../../../services/api/types';
import { formatDate } from '../../../utils/dates';
import {
  formatMeasure,
  formatMeasureChange,
  getWeightMeasure,
} from '../../../utils/measures';
import { photoStyles, StoredPhoto } from './StoredPhoto';

export type DatedPhoto = Schemas['CheckInPhotoResponse'];

export function PhotoPair({
  before,
  after,
}: {
  before: DatedPhoto;
  after: DatedPhoto;
}) {
  const measure = getWeightMeasure(useUnits());
  const change = formatMeasureChange(after.weightKg - before.weightKg, measure);

  return (
    <Row gap="sm" align="flex-start">
      <CaptionedPhoto
        photo={before}
        caption={formatMeasure(before.weightKg, measure)}
      />
      <CaptionedPhoto
        photo={after}
        caption={`${formatMeasure(after.weightKg, measure)} (${change})`}
      />
    </Row>
  );
}

function CaptionedPhoto({
  photo,
  caption,
}: {
  photo: DatedPhoto;
  caption: string;
}) {
  const { t } = useTranslation();
  const date = formatDate(photo.date);

  return (
    <Column gap="sm" isFlexible>
      <View style={photoStyles.frame}>
        <StoredPhoto
          checkInId={photo.checkInId}
          photoId={photo.id}
          size="full"
          label={t('progress.photos.label', { date })}
        />
      </View>
      <View>
        <AppText variant="bodyStrong" align="center">
          {date}
        </AppText>
        <AppText variant="small" tone="secondary" align="center">
          {caption}
        </AppText>
      </View>
    </Column>
  );
}
