import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Avatar,
  Button,
  Column,
  FeaturedCard,
  Row,
  useSnackbar,
} from '../../components/ui';
import { useDisconnectCoach } from '../../hooks/queries/coach';
import type { Schemas } from '../../services/api/types';
import { formatDate } from '../../utils/dates';
import { MutationConfirmationSheet } from '../clients/MutationConfirmationSheet';

type CurrentCoachCardProps = { coach: Schemas['CoachResponse'] };

export function CurrentCoachCard({
  coach: { name, linkedAt },
}: CurrentCoachCardProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const disconnectCoach = useDisconnectCoach();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <FeaturedCard>
      <Row>
        <Avatar name={name} size={56} />
        <Column isFlexible gap="none">
          <AppText variant="heading" numberOfLines={3}>
            {name}
          </AppText>
          {linkedAt && (
            <AppText variant="small" tone="secondary">
              {t('profile.coach.since', { date: formatDate(linkedAt) })}
            </AppText>
          )}
        </Column>
      </Row>
      <Button
        variant="translucent"
        icon="unlink-outline"
        label={t('profile.coach.disconnect')}
        onPress={() => setIsSheetVisible(true)}
      />
      <MutationConfirmationSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        mutation={disconnectCoach}
        onSuccess={() => showSnackbar(t('profile.coach.disconnected'))}
        isDestructive
        icon="unlink"
        title={t('profile.coach.disconnectTitle', { name })}
        message={t('profile.coach.disconnectMessage', { name })}
        confirmLabel={t('profile.coach.disconnectConfirm')}
      />
    </FeaturedCard>
  );
}
