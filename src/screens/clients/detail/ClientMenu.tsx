import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, useSnackbar } from '../../../components/ui';
import {
  type Client,
  useArchiveClient,
  useDeleteDemoClient,
  useUnarchiveClient,
} from '../../../hooks/queries/clients';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { hasErrorCode } from '../../../utils/apiError';
import { getFirstName } from '../../../utils/clientNames';
import { UpgradePromptSheet } from '../../tiers/UpgradePromptSheet';
import { MutationConfirmationSheet } from '../MutationConfirmationSheet';
import { EditClientSheet } from './EditClientSheet';

type MenuSheet = 'menu' | 'edit' | 'archive' | 'delete' | 'upgrade';

export function ClientMenu({ client }: { client: Client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [openSheet, setOpenSheet] = useState<MenuSheet | null>(null);
  const archiveClient = useArchiveClient(client.id);
  const unarchiveClient = useUnarchiveClient(client.id);
  const deleteDemoClient = useDeleteDemoClient(client.id);
  const name = getFirstName(client.name);
  const isArchived = client.status === 'archived';
  const isInvitable =
    !client.isReadOnly &&
    !client.isDemo &&
    (client.status === 'invited' || client.isManaged);
  const getSheetProps = (sheet: MenuSheet) => ({
    isVisible: openSheet === sheet,
    onClose: () => setOpenSheet(null),
  });

  function restoreClient() {
    unarchiveClient.mutate(undefined, {
      onSuccess: () => showSnackbar(t('clients.detail.unarchived', { name })),
      onError: (error) =>
        hasErrorCode(error, 'client_limit_reached')
          ? setOpenSheet('upgrade')
          : showSnackbar(getErrorMessage(error)),
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('clients.detail.options')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        {...getSheetProps('menu')}
        title={client.name}
        actions={[
          !client.isReadOnly && {
            label: t('clients.detail.menu.edit'),
            icon: 'create-outline',
            onPress: () => setOpenSheet('edit'),
          },
          isInvitable && {
            label: t('clients.detail.menu.invite'),
            icon: 'paper-plane-outline',
            onPress: () =>
              navigation.navigate('ClientInvite', { clientId: client.id }),
          },
          !isArchived &&
            !client.isDemo && {
              label: t('clients.detail.menu.archive'),
              icon: 'archive-outline',
              onPress: () => setOpenSheet('archive'),
            },
          isArchived &&
            !client.hasLeft && {
              label: t('clients.detail.menu.unarchive'),
              icon: 'arrow-undo-outline',
              onPress: restoreClient,
            },
          client.hasLeft && {
            label: t('clients.detail.menu.inviteAgain'),
            icon: 'paper-plane-outline',
            onPress: () =>
              navigation.navigate('AddClient', {
                name: client.name,
                goal: client.goal,
              }),
          },
          client.isDemo && {
            label: t('clients.detail.menu.deleteDemo'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <EditClientSheet {...getSheetProps('edit')} client={client} />
      <MutationConfirmationSheet
        {...getSheetProps('archive')}
        mutation={archiveClient}
        icon="archive"
        title={t('clients.detail.archiveTitle', { name })}
        message={t(
          client.userId && !client.isManaged
            ? 'clients.detail.archiveMessage'
            : 'clients.detail.archiveWithoutAccountMessage',
          { name }
        )}
        confirmLabel={t('clients.detail.menu.archive')}
      />
      <MutationConfirmationSheet
        {...getSheetProps('delete')}
        mutation={deleteDemoClient}
        onSuccess={() => navigation.goBack()}
        isDestructive
        title={t('clients.detail.deleteDemoTitle')}
        message={t('clients.detail.deleteDemoMessage')}
        confirmLabel={t('common.delete')}
      />
      <UpgradePromptSheet {...getSheetProps('upgrade')} />
    </>
  );
}
