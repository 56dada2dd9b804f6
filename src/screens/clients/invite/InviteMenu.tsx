import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton } from '../../../components/ui';
import {
  type Client,
  useReissueInvite,
  useRevokeInvite,
} from '../../../hooks/queries/clients';
import { getFirstName } from '../../../utils/clientNames';
import { MutationConfirmationSheet } from '../MutationConfirmationSheet';

type InviteMenuProps = { client: Client; onOpenClient: () => void };

export function InviteMenu({ client, onOpenClient }: InviteMenuProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'reissue' | 'revoke' | null
  >(null);
  const reissueInvite = useReissueInvite(client.id);
  const revokeInvite = useRevokeInvite(client.id);
  const closeSheet = () => setOpenSheet(null);
  const hasValidCode = client.invite?.isExpired === false;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('clients.invite.options')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          {
            label: t('clients.invite.openClient', {
              name: getFirstName(client.name),
            }),
            icon: 'person-outline',
            onPress: onOpenClient,
          },
          hasValidCode && {
            label: t('clients.invite.reissue'),
            icon: 'refresh-outline',
            onPress: () => setOpenSheet('reissue'),
          },
          hasValidCode && {
            label: t('clients.invite.revoke'),
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('revoke'),
          },
        ]}
      />
      <MutationConfirmationSheet
        isVisible={openSheet === 'reissue'}
        onClose={closeSheet}
        mutation={reissueInvite}
        icon="refresh"
        title={t('clients.invite.reissueTitle')}
        message={t('clients.invite.reissueMessage')}
        confirmLabel={t('clients.invite.reissueConfirm')}
        cancelLabel={t('clients.invite.keep')}
      />
      <MutationConfirmationSheet
        isVisible={openSheet === 'revoke'}
        onClose={closeSheet}
        mutation={revokeInvite}
        isDestructive
        title={t('clients.invite.revokeTitle')}
        message={t('clients.invite.revokeMessage')}
        confirmLabel={t('clients.invite.revokeConfirm')}
        cancelLabel={t('clients.invite.keep')}
      />
    </>
  );
}
