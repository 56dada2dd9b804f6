import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../navigation/types';
import { InviteView } from './invite/InviteView';

export function ClientInviteScreen({ route }: RootScreenProps<'ClientInvite'>) {
  const { t } = useTranslation();

  return (
    <InviteView
      clientId={route.params.clientId}
      title={t('clients.invite.title')}
    />
  );
}
