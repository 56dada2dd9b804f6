import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Column, useSnackbar } from '../../components/ui';
import { useRequestCode } from '../../hooks/queries/auth';
import { getErrorMessage } from '../../i18n/errorMessages';
import { sizes } from '../../theme';
import { formatTimer } from '../../utils/durations';

const RESEND_DELAY_MS = 30_000;

type ResendCodeControlProps = { identifier: string; onResent: () => void };

export function ResendCodeControl({
  identifier,
  onResent,
}: ResendCodeControlProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const requestCode = useRequestCode();
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useState(now);
  const remainingMs = Math.min(RESEND_DELAY_MS, sentAt + RESEND_DELAY_MS - now);
  const isWaiting = remainingMs > 0;

  useEffect(() => {
    if (isWaiting) {
      const interval = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(interval);
    }
  }, [isWaiting]);

  function resendCode() {
    requestCode.mutate(identifier, {
      onSuccess() {
        setSentAt(Date.now());
        showSnackbar(t('auth.verify.resent'));
        onResent();
      },
      onError: (error) => showSnackbar(getErrorMessage(error)),
    });
  }

  return (
    <Column align="center" justify="center" style={styles.control}>
      {isWaiting ? (
        <AppText variant="small" tone="muted">
          {t('auth.verify.resendIn', {
            time: formatTimer(Math.ceil(remainingMs / 1000)),
          })}
        </AppText>
      ) : (
        <Button
          isCompact
          variant="text"
          label={t('auth.verify.resend')}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: sizes.touchTarget },
});
