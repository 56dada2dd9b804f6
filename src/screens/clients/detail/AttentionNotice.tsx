import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Column,
  Icon,
  Row,
} from '../../../components/ui';
import type { ClientDetail } from '../../../hooks/queries/clients';
import type { Schemas } from '../../../services/api/types';
import { spacing, toneColors } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { describeReason } from '../clientStatus';
import { useClientReminder } from '../useClientReminder';

type AttentionNoticeProps = {
  client: ClientDetail;
  userId: string;
  /** The most urgent reason, which selects the actions. */
  reason: Schemas['AttentionReasonResponse'];
};

export function AttentionNotice({
  client,
  userId,
  reason,
}: AttentionNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendReminder = useClientReminder(client);
  const followUp =
    client.isManaged && reason.code === 'check_in_overdue'
      ? {
          label: t('clients.detail.attention.checkIn'),
          onPress: () => navigation.navigate('CheckInForm', { userId }),
        }
      : {
          label: t('clients.detail.attention.book'),
          onPress: () =>
            navigation.navigate('AppointmentForm', { clientId: client.id }),
        };

  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="alert-circle" size={22} tone="warning" />
        <Column gap="none" isFlexible>
          <AppText variant="bodyStrong">
            {joinDetails(client.attentionReasons.map(describeReason))}
          </AppText>
          {client.setsPrescribed > 0 && (
            <AppText variant="small" tone="secondary">
              {t('clients.detail.setsLogged', {
                done: client.setsCounted,
                prescribed: client.setsPrescribed,
              })}
            </AppText>
          )}
        </Column>
      </Row>
      <Row gap="sm">
        <Button
          label={t('clients.reminder.shortAction')}
          accessibilityLabel={t('clients.reminder.action')}
          icon="logo-whatsapp"
          variant="translucent"
          isCompact
          isFlexible
          onPress={() => sendReminder(reason.code)}
        />
        <Button {...followUp} variant="translucent" isCompact isFlexible />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.md,
    backgroundColor: toneColors.warning.background,
  },
});
