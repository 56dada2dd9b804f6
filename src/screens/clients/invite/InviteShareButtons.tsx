import { useTranslation } from 'react-i18next';

import { Button, useSnackbar } from '../../../components/ui';
import {
  type Client,
  useReissueInvite,
  useResendInvite,
} from '../../../hooks/queries/clients';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDevice } from '../../../hooks/useDevice';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { getFirstName } from '../../../utils/clientNames';

export function InviteShareButtons({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const coach = useCurrentUser();
  const showSnackbar = useSnackbar();
  const resendInvite = useResendInvite(client.id);
  const reissueInvite = useReissueInvite(client.id);
  const showError = (error: unknown) => showSnackbar(getErrorMessage(error));
  const { invite } = client;

  if (!invite || invite.isExpired) {
    return (
      <Button
        label={t('clients.invite.reissue')}
        isLoading={reissueInvite.isPending}
        onPress={() => reissueInvite.mutate(undefined, { onError: showError })}
      />
    );
  }

  const message = t('clients.invite.message', {
    clientName: getFirstName(client.name),
    coachName: coach.displayName,
    url: invite.url,
    code: invite.code,
  });

  // The code is already valid, so sharing does not wait for the call that records its date.
  function recordSharing(sharingResult: Promise<void>) {
    sharingResult.then(() => resendInvite.mutate(), showError);
  }

  return (
    <>
      <Button
        label={t('clients.invite.shareOnWhatsApp')}
        icon="logo-whatsapp"
        onPress={() => recordSharing(sharing.shareOnWhatsApp(message))}
      />
      <Button
        label={t('clients.invite.shareAnotherWay')}
        icon="share-outline"
        variant="secondary"
        onPress={() => recordSharing(sharing.shareText(message))}
      />
    </>
  );
}
