import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { useClients } from '../../hooks/queries/clients';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Draws nothing unless the coach's tier has lapsed. */
export function LapsedTierBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tierStatus } = useCurrentUser();
  const readOnlyClients = useClients().data?.items.filter(
    ({ isReadOnly, status }) => isReadOnly && status !== 'archived'
  );

  return (
    tierStatus === 'lapsed' && (
      <Banner
        icon="lock-closed"
        title={t('tiers.lapsed.title')}
        message={t('tiers.lapsed.readOnly', {
          count: readOnlyClients?.length ?? 0,
        })}
        onPress={() => navigation.navigate('TierPlan')}
      />
    )
  );
}
