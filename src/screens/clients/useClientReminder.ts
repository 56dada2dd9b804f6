import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/ui';
import type { Client } from '../../hooks/queries/clients';
import { useDevice } from '../../hooks/useDevice';
import type { clients } from '../../i18n/en/clients';
import { getErrorMessage } from '../../i18n/errorMessages';
import { getFirstName } from '../../utils/clientNames';
import { formatDate } from '../../utils/dates';

type ReminderTopic = keyof typeof clients.reminder.messages;

/** Returns a function that opens WhatsApp with a message, which the coach edits and sends. */
export function useClientReminder({ name, renewalDate }: Client) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const showSnackbar = useSnackbar();

  return (topic: ReminderTopic): void => {
    const message = t(`clients.reminder.messages.${topic}`, {
      name: getFirstName(name),
      date: renewalDate ? formatDate(renewalDate) : '',
    });
    sharing
      .shareOnWhatsApp(message)
      .catch((error: unknown) => showSnackbar(getErrorMessage(error)));
  };
}
