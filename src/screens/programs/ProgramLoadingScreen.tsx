import { useNavigation } from '@react-navigation/native';

import { QueryState, Screen, StackHeader } from '../../components/layout';
import { getErrorMessage } from '../../i18n/errorMessages';
import { ProgramSkeleton } from './prescription/ProgramSkeleton';

type ProgramLoadingScreenProps = {
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
};

/** The loading, offline and error states of a screen that shows one program. */
export function ProgramLoadingScreen({
  error,
  isFetching,
  refetch,
}: ProgramLoadingScreenProps) {
  const navigation = useNavigation();

  return (
    <Screen header={<StackHeader onBack={() => navigation.goBack()} />}>
      <QueryState
        query={{
          data: undefined,
          isError: error !== null,
          isFetching,
          refetch,
        }}
        skeleton={<ProgramSkeleton />}
        errorMessage={error ? getErrorMessage(error) : undefined}
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}
