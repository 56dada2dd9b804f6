import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/layout';
import { AppText, SkeletonRows } from '../../components/ui';
import { useHealthReview } from '../../hooks/queries/healthReviews';
import { HealthRiskList } from './HealthRiskList';

export function FlaggingAnswers({
  clientId,
  isInset,
}: {
  clientId: string;
  isInset?: boolean;
}) {
  const { t } = useTranslation();
  const query = useHealthReview(clientId);

  return (
    <QueryState isCompact query={query} skeleton={<SkeletonRows count={1} />}>
      {({ risks }) => (
        <>
          <HealthRiskList risks={risks} isInset={isInset} />
          {risks.some((risk) => risk.withdrawnAt) && (
            <AppText variant="small" tone="muted" align="center">
              {t('drafts.referral.review')}
            </AppText>
          )}
        </>
      )}
    </QueryState>
  );
}
