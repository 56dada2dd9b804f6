import { useTranslation } from 'react-i18next';

import { Icon, ListRow, RowGroup } from '../../components/ui';
import type { HealthReview } from '../../hooks/queries/healthReviews';
import { formatDate } from '../../utils/dates';

type HealthRiskListProps = { risks: HealthReview['risks']; isInset?: boolean };

export function HealthRiskList({ risks, isInset = true }: HealthRiskListProps) {
  const { t } = useTranslation();

  return (
    <RowGroup isInset={isInset}>
      {risks.map(({ questionId, createdAt, withdrawnAt }) => (
        <ListRow
          key={questionId}
          leading={<Icon name="alert-circle" tone="warning" />}
          title={t(`drafts.risk.${questionId}`)}
          subtitle={
            withdrawnAt
              ? t('drafts.riskWithdrawn', {
                  date: formatDate(createdAt),
                  withdrawnDate: formatDate(withdrawnAt),
                })
              : t('drafts.riskAnswered', { date: formatDate(createdAt) })
          }
        />
      ))}
    </RowGroup>
  );
}
