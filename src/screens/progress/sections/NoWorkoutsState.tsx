import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, type IconName } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';

type NoWorkoutsStateProps = {
  userId: string;
  icon: IconName;
  title: string;
  message: string;
};

/** An empty state that leads the athlete, but not their coach, to a workout. */
export function NoWorkoutsState({ userId, ...content }: NoWorkoutsStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useCurrentUser();
  const screen = viewer.role === 'trainer' ? 'MyLog' : 'Today';

  if (viewer.id !== userId) {
    return <EmptyState {...content} isCompact />;
  }
  return (
    <EmptyState
      {...content}
      action={{
        label: t('progress.strength.goToToday'),
        onPress: () => navigation.navigate('Tabs', { screen }, { pop: true }),
      }}
    />
  );
}
