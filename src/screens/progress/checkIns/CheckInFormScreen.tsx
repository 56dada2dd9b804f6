import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '../../../components/layout';
import { useCheckIn } from '../../../hooks/queries/checkIns';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../../navigation/types';
import { CheckInForm } from './CheckInForm';

export function CheckInFormScreen({
  navigation,
  route,
}: RootScreenProps<'CheckInForm'>) {
  const { t } = useTranslation();
  const viewer = useCurrentUser();
  const { checkInId, userId = viewer.id } = route.params ?? {};
  const query = useCheckIn(checkInId);
  const header = (
    <StackHeader
      title={t(
        checkInId ? 'progress.checkIn.editTitle' : 'progress.checkIn.newTitle'
      )}
      backKind="close"
      onBack={navigation.goBack}
    />
  );

  if (checkInId && !query.data) {
    return (
      <Screen header={header}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <CheckInForm
      header={header}
      userId={query.data?.userId ?? userId}
      checkIn={query.data}
    />
  );
}
