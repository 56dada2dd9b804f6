import { useNavigation } from '@react-navigation/native';

import { useSnackbar } from '../../components/ui';
import { useReopenSession } from '../../hooks/queries/sessionLifecycle';
import { getErrorMessage } from '../../i18n/errorMessages';

/** Shows an existing session's sets for editing, whether it is open or finished. */
export function useSessionOpener() {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { mutate, isPending } = useReopenSession();

  return {
    openSession: (sessionId: string) =>
      mutate(sessionId, {
        onSuccess: () => navigation.navigate('LiveSession', { sessionId }),
        onError: (error) => showSnackbar(getErrorMessage(error)),
      }),
    isOpening: isPending,
  };
}
