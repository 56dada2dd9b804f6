import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  IconBadge,
  type IconName,
  ListRow,
  RowGroup,
  SectionHeading,
} from '../../components/ui';
import { type Client, useGettingStarted } from '../../hooks/queries/clients';
import { getFirstName } from '../../utils/clientNames';

type Step = {
  title: string;
  hint: string;
  icon: IconName;
  isDone: boolean;
  onPress: () => void;
};

type GettingStartedListProps = { clients: Client[]; onAddClient: () => void };

/** Disappears once every step is done. */
export function GettingStartedList({
  clients,
  onAddClient,
}: GettingStartedListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: progress } = useGettingStarted();
  if (!progress) {
    return null;
  }

  const demoClient = clients.find((client) => client.isDemo);
  const invitedClient = clients.find((client) => client.status === 'invited');
  const steps: Step[] = [
    {
      title: t('home.gettingStarted.publish'),
      hint: demoClient
        ? t('home.gettingStarted.publishHint', {
            name: getFirstName(demoClient.name),
          })
        : t('home.gettingStarted.publishWithoutDemoHint'),
      icon: 'barbell',
      isDone: progress.hasPublishedProgram,
      onPress: () =>
        demoClient
          ? navigation.navigate('ClientDetail', { clientId: demoClient.id })
          : navigation.navigate('NewProgram'),
    },
    {
      title: t('home.gettingStarted.addClient'),
      hint: t('home.gettingStarted.addClientHint'),
      icon: 'person-add',
      isDone: progress.hasAddedClient,
      onPress: onAddClient,
    },
    {
      title: t('home.gettingStarted.link'),
      hint: t('home.gettingStarted.linkHint'),
      icon: 'paper-plane',
      isDone: progress.hasLinkedClient,
      onPress: () =>
        invitedClient
          ? navigation.navigate('ClientInvite', { clientId: invitedClient.id })
          : onAddClient(),
    },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) {
    return null;
  }

  return (
    <>
      <SectionHeading
        title={t('home.gettingStarted.title')}
        detail={t('home.gettingStarted.progress', {
          done: doneCount,
          total: steps.length,
        })}
      />
      <RowGroup>
        {steps.map(({ title, hint, icon, isDone, onPress }) =>
          isDone ? (
            <ListRow
              key={title}
              title={title}
              titleTone="secondary"
              value={t('common.done')}
              leading={<IconBadge icon="checkmark" tone="success" />}
            />
          ) : (
            <ListRow
              key={title}
              title={title}
              subtitle={hint}
              leading={<IconBadge icon={icon} />}
              onPress={onPress}
            />
          )
        )}
      </RowGroup>
    </>
  );
}
