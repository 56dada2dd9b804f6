import { useTranslation } from 'react-i18next';

import { useClient } from '../../hooks/queries/clients';
import { getFirstName } from '../../utils/clientNames';

export function useClientFirstName(clientId: string): string {
  const { t } = useTranslation();
  const name = useClient(clientId).data?.name;
  return name ? getFirstName(name) : t('drafts.theClient');
}
