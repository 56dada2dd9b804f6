import { Screen, StackHeader } from '../../components/layout';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/types';
import { OneRepMaxList } from '../library/OneRepMaxList';

export function OneRepMaxesScreen({
  navigation,
}: RootScreenProps<'OneRepMaxes'>) {
  return (
    <Screen header={<StackHeader onBack={navigation.goBack} />}>
      <OneRepMaxList userId={useCurrentUser().id} isReadOnly={false} />
    </Screen>
  );
}
