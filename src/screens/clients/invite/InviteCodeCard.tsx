import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  CodeCells,
  EmptyState,
  FeaturedCard,
  Row,
  useSnackbar,
} from '../../../components/ui';
import type { Client } from '../../../hooks/queries/clients';
import { useDevice } from '../../../hooks/useDevice';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { getFirstName } from '../../../utils/clientNames';
import { formatDate } from '../../../utils/dates';

export function InviteCodeCard({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const showSnackbar = useSnackbar();
  const { invite } = client;

  function copyCode(code: string) {
    clipboard.copyText(code).then(
      () => showSnackbar(t('clients.invite.copied')),
      (error: unknown) => showSnackbar(getErrorMessage(error))
    );
  }

  if (!invite || invite.isExpired) {
    return (
      <Card>
        <EmptyState
          icon="key"
          tone="warning"
          title={t(
            invite
              ? 'clients.invite.expiredTitle'
              : 'clients.invite.missingTitle'
          )}
          message={t('clients.invite.missingMessage', {
            name: getFirstName(client.name),
          })}
          isCompact
        />
      </Card>
    );
  }
  return (
    <FeaturedCard>
      <Row justify="space-between" isWrapping>
        <AppText variant="label">{t('clients.invite.codeLabel')}</AppText>
        <AppText variant="small">
          {t('clients.invite.validUntil', {
            date: formatDate(invite.expiresAt),
          })}
        </AppText>
      </Row>
      <CodeCells code={invite.code} />
      <Button
        label={t('clients.invite.copy')}
        icon="copy-outline"
        variant="translucent"
        isCompact
        onPress={() => copyCode(invite.code)}
      />
    </FeaturedCard>
  );
}
