import { useSnackbar } from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import { useDevice } from '../../../hooks/useDevice';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { WorkoutSession } from '../../../types/liveSession';
import { formatShareText } from '../../../utils/session/sessionText';

export function useShareSession() {
  const unit = useUnits();
  const { sharing } = useDevice();
  const showSnackbar = useSnackbar();

  return (session: WorkoutSession) =>
    void sharing
      .shareText(formatShareText(session, unit))
      .catch((error: unknown) => showSnackbar(getErrorMessage(error)));
}
