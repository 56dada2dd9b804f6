import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../../components/layout';
import {
  Column,
  FullScreenModal,
  Row,
  Touchable,
} from '../../../components/ui';
import type { Schemas } from '../../../services/api/types';
import { formatDate } from '../../../utils/dates';
import { photoStyles, StoredPhoto } from './StoredPhoto';

/** A check-in's thumbnails. Each opens its photo on the whole screen. */
export function PhotoGallery({
  checkIn,
}: {
  checkIn: Schemas['CheckInResponse'];
}) {
  const { t } = useTranslation();
  const [viewer, setViewer] = useState({ photoId: '', isVisible: false });
  const label = t('progress.photos.label', { date: formatDate(checkIn.date) });

  function closeViewer() {
    setViewer({ ...viewer, isVisible: false });
  }

  return (
    <>
      <Row isWrapping>
        {checkIn.photoIds.map((photoId, index) => (
          <Touchable
            key={photoId}
            aria-label={t('progress.photos.open', { number: index + 1 })}
            onPress={() => setViewer({ photoId, isVisible: true })}
            style={[photoStyles.frame, photoStyles.gridCell]}
          >
            <StoredPhoto
              checkInId={checkIn.id}
              photoId={photoId}
              size="thumbnail"
            />
          </Touchable>
        ))}
      </Row>
      <FullScreenModal isVisible={viewer.isVisible} onClose={closeViewer}>
        <Screen
          isScrollable={false}
          header={
            <StackHeader title={label} backKind="close" onBack={closeViewer} />
          }
        >
          <Column isFlexible>
            <StoredPhoto
              checkInId={checkIn.id}
              photoId={viewer.photoId}
              size="full"
              label={label}
              resizeMode="contain"
            />
          </Column>
        </Screen>
      </FullScreenModal>
    </>
  );
}
