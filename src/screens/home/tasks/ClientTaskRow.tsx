import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconBadge, type IconName, ListRow } from '../../../components/ui';
import type { Tone } from '../../../theme';
import { describeRenewal } from '../../clients/clientStatus';
import { useDistinctClientName } from '../useDistinctClientName';
import type { ClientTask, ClientTaskType } from './clientTasks';

const BADGES: Record<ClientTaskType, { icon: IconName; tone: Tone }> = {
  programEnded: { icon: 'flag', tone: 'warning' },
  programEnding: { icon: 'flag', tone: 'accent' },
  programMissing: { icon: 'barbell', tone: 'accent' },
  renewalOverdue: { icon: 'calendar', tone: 'danger' },
  renewalDue: { icon: 'calendar', tone: 'warning' },
  inviteExpired: { icon: 'paper-plane', tone: 'neutral' },
};

export function ClientTaskRow({ type, client }: ClientTask) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getName = useDistinctClientName();
  const clientId = client.id;
  const isRenewal = type === 'renewalOverdue' || type === 'renewalDue';
  const name = getName(client.name);

  function openSubject() {
    if (type === 'inviteExpired') {
      navigation.navigate('ClientInvite', { clientId });
    } else {
      navigation.navigate('ClientDetail', {
        clientId,
        tab: isRenewal ? 'renewal' : 'programs',
      });
    }
  }

  return (
    <ListRow
      title={t(`home.tasks.${isRenewal ? 'renewal' : type}.title`, { name })}
      subtitle={
        isRenewal
          ? describeRenewal(client.renewalDate)
          : t(`home.tasks.${type}.detail`)
      }
      leading={<IconBadge {...BADGES[type]} />}
      onPress={openSubject}
    />
  );
}
