import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { useHealthReview } from '../../hooks/queries/healthReviews';
import { HealthChangeSheet } from './HealthChangeSheet';
import { useClientFirstName } from './useClientFirstName';

export function HealthChangeCard({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const name = useClientFirstName(clientId);
  const review = useHealthReview(clientId).data;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (!review) {
    return null;
  }
  const { changes } = review;
  const hasConflict =
    changes !== null &&
    [
      changes.newRisks,
      changes.exerciseConflicts,
      changes.conflictingFoodNames,
    ].some((items) => items.length > 0);

  return (
    <>
      {changes && (
        <Banner
          icon="medkit"
          title={t('drafts.healthChange.title', { name })}
          message={t(
            hasConflict
              ? 'drafts.healthChange.conflictSummary'
              : 'drafts.healthChange.withdrawnSummary'
          )}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <HealthChangeSheet
        clientId={clientId}
        review={review}
        isVisible={isSheetVisible && changes !== null}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
