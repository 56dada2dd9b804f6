import { addMonths } from 'date-fns/addMonths';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  Column,
  IconBadge,
  Row,
  SectionLabel,
  Tag,
  useSnackbar,
} from '../../../components/ui';
import { type Client, useSetRenewalDate } from '../../../hooks/queries/clients';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { Tone } from '../../../theme';
import { getFirstName } from '../../../utils/clientNames';
import {
  formatFullDate,
  formatIsoDate,
  getTodayIsoDate,
  parseDate,
} from '../../../utils/dates';
import { DateTimeField } from '../../fields/DateTimeField';
import { describeRenewal } from '../clientStatus';
import { useClientReminder } from '../useClientReminder';

const EXTENSION_MONTH_COUNTS = [1, 3, 6];
const STATUS_TONES: Record<Client['renewalStatus'], Tone> = {
  not_set: 'neutral',
  current: 'success',
  due_soon: 'warning',
  overdue: 'danger',
};

export function ClientRenewalTab({ client }: { client: Client }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const sendReminder = useClientReminder(client);
  const setRenewalDate = useSetRenewalDate(client.id);
  const { renewalDate, renewalStatus, isReadOnly } = client;
  const isDisabled = isReadOnly || setRenewalDate.isPending;
  const onError = (error: unknown) => showSnackbar(getErrorMessage(error));

  function saveDate(date: string | null) {
    const message = date
      ? t('clients.renewal.saved', { date: formatFullDate(date) })
      : t('clients.renewal.removed');
    const onUndo = () =>
      void setRenewalDate.mutateAsync(renewalDate).catch(onError);
    setRenewalDate.mutate(date, {
      onSuccess: () => showSnackbar(message, { onUndo }),
      onError,
    });
  }

  function extendByMonths(monthCount: number) {
    const today = getTodayIsoDate();
    const startDate = renewalDate && renewalDate > today ? renewalDate : today;
    saveDate(formatIsoDate(addMonths(parseDate(startDate), monthCount)));
  }

  return (
    <>
      <Card>
        <Row>
          <IconBadge icon="calendar" tone={STATUS_TONES[renewalStatus]} />
          <Column isFlexible>
            <AppText variant="heading">{describeRenewal(renewalDate)}</AppText>
          </Column>
          {renewalStatus !== 'not_set' && (
            <Tag
              label={t(`clients.renewal.status.${renewalStatus}`)}
              tone={STATUS_TONES[renewalStatus]}
            />
          )}
        </Row>
        <DateTimeField
          mode="date"
          label={t('clients.renewal.date')}
          placeholder={t('clients.renewal.placeholder')}
          hint={t('clients.renewal.explanation', {
            name: getFirstName(client.name),
          })}
          value={renewalDate}
          isDisabled={isDisabled}
          onChange={saveDate}
        />
        {!isReadOnly &&
          (renewalStatus === 'due_soon' || renewalStatus === 'overdue') && (
            <Button
              label={t('clients.reminder.action')}
              icon="logo-whatsapp"
              variant="secondary"
              isCompact
              onPress={() => sendReminder('renewal')}
            />
          )}
      </Card>
      {!isReadOnly && (
        <>
          <SectionLabel
            title={t(
              renewalDate
                ? 'clients.renewal.extendBy'
                : 'clients.renewal.renewIn'
            )}
          />
          <Row gap="sm">
            {EXTENSION_MONTH_COUNTS.map((count) => (
              <Button
                key={count}
                label={t('clients.renewal.months', { count })}
                variant="secondary"
                isCompact
                isFlexible
                isDisabled={isDisabled}
                onPress={() => extendByMonths(count)}
              />
            ))}
          </Row>
          {renewalDate && (
            <Button
              label={t('clients.renewal.remove')}
              variant="text"
              isDisabled={isDisabled}
              onPress={() => saveDate(null)}
            />
          )}
        </>
      )}
    </>
  );
}
