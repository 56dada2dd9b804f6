import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '../../components/layout';
import {
  Banner,
  Button,
  SkeletonBlock,
  SkeletonRows,
  useSnackbar,
} from '../../components/ui';
import {
  usePurchaseTier,
  useRestoreTier,
  useStoreTier,
  useTier,
} from '../../hooks/queries/tier';
import { useDevice } from '../../hooks/useDevice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import type { BillingPlan } from '../../services/device';
import { radii } from '../../theme';
import { CurrentTierCard, isPaidAndActive } from './CurrentTierCard';
import { BillingPlanOptions, TierBenefits } from './TierOffer';

export function TierPlanScreen({ navigation }: RootScreenProps<'TierPlan'>) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const { isAvailable } = useDevice().billing;
  const query = useTier();
  const isOwnedInStore = useStoreTier().data?.tier === 'paid';
  const purchase = usePurchaseTier();
  const restore = useRestoreTier();
  const [plan, setPlan] = useState<BillingPlan>('monthly');
  const hasLimit = query.data !== undefined && !isPaidAndActive(query.data);
  const canPurchase = hasLimit && isAvailable && !isOwnedInStore;
  const error = purchase.error ?? restore.error;

  function startPurchase() {
    restore.reset();
    purchase.mutate(plan, {
      onSuccess: (isPaid) => isPaid && showSnackbar(t('tiers.purchased')),
    });
  }

  function startRestore() {
    purchase.reset();
    restore.mutate(undefined, {
      onSuccess: (isPaid) =>
        showSnackbar(t(isPaid ? 'tiers.purchased' : 'tiers.nothingToRestore')),
    });
  }

  const footer = (
    <>
      {error && <Banner tone="danger" title={getErrorMessage(error)} />}
      {canPurchase && (
        <Button
          label={t(
            query.data?.tierStatus === 'lapsed'
              ? 'tiers.renew'
              : 'tiers.upgrade'
          )}
          isLoading={purchase.isPending}
          isDisabled={!isOnline || restore.isPending}
          onPress={startPurchase}
        />
      )}
      <Button
        label={t('tiers.restore')}
        variant={canPurchase ? 'text' : 'primary'}
        isLoading={restore.isPending}
        isDisabled={!isOnline || purchase.isPending}
        onPress={startRestore}
      />
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('tiers.title')}
          onBack={() => navigation.goBack()}
        />
      }
      footer={hasLimit && isAvailable && footer}
      onRefresh={query.refetch}
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <SkeletonBlock height={140} radius={radii.featured} />
            <SkeletonRows count={2} />
          </>
        }
      >
        {(details) => (
          <>
            <CurrentTierCard details={details} />
            {hasLimit && !isAvailable && (
              <Banner
                tone="neutral"
                title={t('tiers.unavailableTitle')}
                message={t('tiers.unavailableMessage')}
              />
            )}
            {hasLimit && isOwnedInStore && (
              <Banner
                tone="success"
                title={t('tiers.unclaimedTitle')}
                message={t('tiers.unclaimedMessage')}
              />
            )}
            <TierBenefits limit={details.freeClientLimit} />
            {canPurchase && (
              <BillingPlanOptions value={plan} onChange={setPlan} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
