import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  Button,
  Card,
  IconBadge,
  Row,
} from '../../components/ui';
import { useUpdateCurrentUser } from '../../hooks/queries/me';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { getErrorMessage } from '../../i18n/errorMessages';

type MedicalDisclaimerGateProps = { children: ReactNode };

/** Shows the disclaimer in place of a plan until the user has accepted it once. */
export function MedicalDisclaimerGate({
  children,
}: MedicalDisclaimerGateProps) {
  const { t } = useTranslation();
  const updateUser = useUpdateCurrentUser();

  if (useCurrentUser().disclaimerAcceptedAt) {
    return children;
  }
  return (
    <Card>
      <Row>
        <IconBadge icon="medkit" tone="warning" />
        <AppText role="heading" variant="heading">
          {t('intake.disclaimer.title')}
        </AppText>
      </Row>
      <AppText tone="secondary">{t('intake.disclaimer.text')}</AppText>
      {updateUser.error && (
        <Banner tone="danger" title={getErrorMessage(updateUser.error)} />
      )}
      <Button
        label={t('intake.disclaimer.accept')}
        isLoading={updateUser.isPending}
        onPress={() => updateUser.mutate({ isDisclaimerAccepted: true })}
      />
    </Card>
  );
}
