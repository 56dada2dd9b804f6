import { useTranslation } from 'react-i18next';

import {
  AppText,
  Column,
  FeaturedCard,
  ProgressBar,
  Row,
  Tag,
} from '../../components/ui';
import type { TierDetails } from '../../hooks/queries/tier';
import { formatFullDate } from '../../utils/dates';

export function isPaidAndActive({ tier, tierStatus }: TierDetails): boolean {
  return tier === 'paid' && tierStatus === 'active';
}

export function CurrentTierCard({ details }: { details: TierDetails }) {
  const { t } = useTranslation();
  const { clientCount, freeClientLimit, readOnlyClientCount, expiresAt } =
    details;
  const isPaid = isPaidAndActive(details);
  const usage = isPaid
    ? t('tiers.paidUsage', { count: clientCount })
    : t('tiers.freeUsage', {
        used: Math.min(clientCount, freeClientLimit),
        limit: freeClientLimit,
      });

  return (
    <FeaturedCard>
      <Column gap="xs">
        <Row justify="space-between">
          <AppText variant="label">{t('tiers.currentPlan')}</AppText>
          {details.tierStatus === 'lapsed' && (
            <Tag tone="warning" label={t('tiers.lapsedTag')} />
          )}
        </Row>
        <AppText variant="title">
          {t(isPaid ? 'tiers.names.paid' : 'tiers.names.free')}
        </AppText>
        <AppText>{usage}</AppText>
      </Column>
      {!isPaid && (
        <ProgressBar
          label={usage}
          progress={clientCount / freeClientLimit}
          segmentCount={freeClientLimit}
        />
      )}
      {readOnlyClientCount > 0 && (
        <AppText variant="smallStrong" tone="warning">
          {t('tiers.readOnlyCount', { count: readOnlyClientCount })}
        </AppText>
      )}
      {isPaid && expiresAt && (
        <AppText variant="small" tone="secondary">
          {t('tiers.paidUntil', { date: formatFullDate(expiresAt) })}
        </AppText>
      )}
    </FeaturedCard>
  );
}
