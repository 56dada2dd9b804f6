import { useTranslation } from 'react-i18next';

import {
  AppText,
  IconBadge,
  ListRow,
  OptionCard,
  RowGroup,
  SectionLabel,
} from '../../components/ui';
import type { BillingPlan } from '../../services/device';

const BILLING_PLANS: BillingPlan[] = ['monthly', 'yearly'];

export function TierBenefits({ limit }: { limit: number }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionLabel title={t('tiers.benefits.heading')} />
      <RowGroup>
        <ListRow
          leading={<IconBadge icon="people" />}
          title={t('tiers.benefits.unlimitedTitle')}
          subtitle={t('tiers.benefits.unlimitedMessage', { limit })}
          subtitleLineCount={0}
        />
        <ListRow
          leading={<IconBadge icon="shield-checkmark" tone="success" />}
          title={t('tiers.benefits.historyTitle')}
          subtitle={t('tiers.benefits.historyMessage', { limit })}
          subtitleLineCount={0}
        />
      </RowGroup>
    </>
  );
}

type BillingPlanOptionsProps = {
  value: BillingPlan;
  onChange: (plan: BillingPlan) => void;
};

export function BillingPlanOptions({
  value,
  onChange,
}: BillingPlanOptionsProps) {
  const { t } = useTranslation();

  return (
    <>
      <SectionLabel title={t('tiers.plans.heading')} />
      {BILLING_PLANS.map((plan) => (
        <OptionCard
          key={plan}
          title={t(`tiers.plans.${plan}`)}
          description={t(`tiers.plans.${plan}Description`)}
          isSelected={plan === value}
          onPress={() => onChange(plan)}
        />
      ))}
      <AppText variant="small" tone="muted" align="center">
        {t('tiers.plans.storeNote')}
      </AppText>
    </>
  );
}
