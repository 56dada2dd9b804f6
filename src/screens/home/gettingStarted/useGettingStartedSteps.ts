import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/ui';
import { type Client, useGettingStarted } from '../../../hooks/queries/clients';
import { getFirstName } from '../../../utils/clientNames';

export type GettingStartedStep = {
  key: 'publish' | 'addClient' | 'link';
  hint: string;
  icon: IconName;
  isDone: boolean;
  onPress: () => void;
};

/** Returns no steps while they load. */
export function useGettingStartedSteps(
  clients: Client[],
  addClient: () => void
): GettingStartedStep[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: progress } = useGettingStarted();
  if (!progress) {
    return [];
  }

  const activeClients = clients.filter(
    ({ status, isReadOnly }) => status === 'active' && !isReadOnly
  );
  const firstClient =
    activeClients.find(({ isDemo }) => !isDemo) ?? activeClients[0];
  const invitedClient = clients.find((client) => client.status === 'invited');
  return [
    {
      key: 'publish',
      hint: firstClient
        ? t(
            `home.gettingStarted.${firstClient.isDemo ? 'publishHint' : 'publishForClientHint'}`,
            {
              name: getFirstName(firstClient.name),
            }
          )
        : t('home.gettingStarted.publishWithoutDemoHint'),
      icon: 'barbell',
      isDone: progress.hasPublishedProgram,
      onPress: () =>
        firstClient
          ? navigation.navigate('ClientDetail', { clientId: firstClient.id })
          : navigation.navigate('NewProgram'),
    },
    {
      key: 'addClient',
      hint: t('home.gettingStarted.addClientHint'),
      icon: 'person-add',
      isDone: progress.hasAddedClient,
      onPress: addClient,
    },
    {
      key: 'link',
      hint: t('home.gettingStarted.linkHint'),
      icon: 'paper-plane',
      isDone: progress.hasLinkedClient,
      onPress: () =>
        invitedClient
          ? navigation.navigate('ClientInvite', { clientId: invitedClient.id })
          : addClient(),
    },
  ];
}
