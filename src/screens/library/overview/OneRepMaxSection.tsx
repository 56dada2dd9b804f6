import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge, RowGroup } from '../../../components/ui';
import { useOneRepMaxes } from '../../../hooks/queries/oneRepMaxes';
import { OneRepMaxRow } from '../OneRepMaxRow';
import { OneRepMaxSheet } from '../OneRepMaxSheet';

type OneRepMaxSectionProps = { userId: string; exerciseId: string };

export function OneRepMaxSection({
  userId,
  exerciseId,
}: OneRepMaxSectionProps) {
  const { t } = useTranslation();
  const items = useOneRepMaxes(userId).data?.items;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (!items) {
    return null;
  }
  return (
    <>
      <RowGroup>
        <OneRepMaxRow
          title={t('library.oneRepMax.singularTitle')}
          leading={<IconBadge icon="barbell" />}
          oneRepMax={items.find((item) => item.exerciseId === exerciseId)}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <OneRepMaxSheet
        userId={userId}
        exerciseId={exerciseId}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
