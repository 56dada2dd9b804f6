import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, useSnackbar } from '../../components/ui';
import { usePreviewInvite, useRedeemInvite } from '../../hooks/queries/coach';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/errorMessages';
import {
  clearPendingInvite,
  usePendingInviteStore,
} from '../../store/pendingInviteStore';
import { isTransientError } from '../../utils/apiError';

/** Links a new account to the pending invite's coach. An account with history confirms first. */
export function PendingInviteRedeemer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const pendingCode = usePendingInviteStore((state) => state.code);
  const previewInvite = usePreviewInvite();
  const redeemInvite = useRedeemInvite();
  const [failure, setFailure] = useState<{
    error: unknown;
    isVisible: boolean;
  }>({ error: null, isVisible: false });
  const canRetry = isTransientError(failure.error);

  function hideFailure() {
    setFailure((current) => ({ ...current, isVisible: false }));
  }

  async function redeemCode(code: string) {
    hideFailure();
    try {
      const preview = await previewInvite.mutateAsync(code);
      if (preview.isConfirmationRequired) {
        clearPendingInvite();
        navigation.navigate('ConnectCoach', { code });
      } else {
        await redeemInvite.mutateAsync(code);
        showSnackbar(t('auth.invite.connected', { name: preview.coachName }));
      }
    } catch (error) {
      // After a transient failure the code waits for a retry, a reconnection or the next launch.
      if (!isTransientError(error)) {
        clearPendingInvite();
      }
      setFailure({ error, isVisible: true });
    }
  }

  const handlePendingCode = useEffectEvent(redeemCode);

  useEffect(() => {
    if (pendingCode && isOnline) {
      void handlePendingCode(pendingCode);
    }
  }, [pendingCode, isOnline]);

  function retryOrChangeCode() {
    if (canRetry && pendingCode) {
      void redeemCode(pendingCode);
    } else {
      hideFailure();
      navigation.navigate('ConnectCoach');
    }
  }

  return (
    <ConfirmationSheet
      isVisible={failure.isVisible}
      icon="unlink"
      tone="warning"
      title={t('auth.invite.failedTitle')}
      message={getErrorMessage(failure.error)}
      confirmLabel={t(canRetry ? 'common.retry' : 'auth.invite.enterAnother')}
      cancelLabel={t('auth.invite.notNow')}
      onConfirm={retryOrChangeCode}
      onClose={hideFailure}
    />
  );
}
