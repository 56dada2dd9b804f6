import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Client } from '../../hooks/queries/clients';
import { i18n } from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { formatDate, formatTime, parseDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export type StatusLine = { text: string; tone: 'secondary' | 'warning' };

function countDaysUntil(date: string): number {
  return differenceInCalendarDays(parseDate(date), new Date());
}

/** Names a day inside a sentence: "today", "yesterday", "tomorrow" or "10 Feb". */
export function formatInlineDay(date: string): string {
  const key = (['yesterday', 'today', 'tomorrow'] as const)[
    countDaysUntil(date) + 1
  ];
  return key ? i18n.t(`clients.day.${key}`) : formatDate(date);
}

export function describeReason({
  code,
  value,
}: Schemas['AttentionReasonResponse']): string {
  return i18n.t(`clients.reason.${code}`, { value });
}

export function describeRenewal(renewalDate: string | null): string {
  if (!renewalDate) {
    return i18n.t('clients.renewal.notSet');
  }
  const dayCount = countDaysUntil(renewalDate);
  if (dayCount === 0) {
    return i18n.t('clients.renewal.renewsToday');
  }
  return dayCount > 0
    ? i18n.t('clients.renewal.renewsIn', { count: dayCount })
    : i18n.t('clients.renewal.overdueBy', { count: -dayCount });
}

function describeProgram({ program }: Client): string {
  if (!program) {
    return i18n.t('clients.status.noProgram');
  }
  if (program.week === 0) {
    return i18n.t('clients.status.programNotStarted');
  }
  return program.week > program.weekCount
    ? i18n.t('clients.status.programEnded')
    : i18n.t('clients.status.programWeek', program);
}

function describeTraining({
  lastWorkoutDate,
  nextAppointmentAt,
}: Client): string | null {
  const hasTrainedToday =
    lastWorkoutDate && countDaysUntil(lastWorkoutDate) === 0;
  if (
    !hasTrainedToday &&
    nextAppointmentAt &&
    countDaysUntil(nextAppointmentAt) <= 1
  ) {
    return countDaysUntil(nextAppointmentAt) === 1
      ? i18n.t('clients.status.sessionTomorrow')
      : i18n.t('clients.status.sessionToday', {
          time: formatTime(nextAppointmentAt),
        });
  }
  return (
    lastWorkoutDate &&
    i18n.t('clients.status.trained', { day: formatInlineDay(lastWorkoutDate) })
  );
}

function describeInvite({ invite }: Client): StatusLine {
  if (!invite) {
    return { text: i18n.t('clients.status.inviteRevoked'), tone: 'secondary' };
  }
  if (invite.isExpired) {
    return { text: i18n.t('clients.status.inviteExpired'), tone: 'warning' };
  }
  const { code, sentAt } = invite;
  const text = sentAt
    ? i18n.t('clients.status.inviteSent', {
        code,
        day: formatInlineDay(sentAt),
      })
    : i18n.t('clients.status.inviteNotSent', { code });
  return { text, tone: 'secondary' };
}

function describeArchival({
  isDeleted,
  hasLeft,
  archivedAt,
  createdAt,
}: Client): string {
  if (isDeleted) {
    return i18n.t('clients.status.deleted');
  }
  const day = formatInlineDay(archivedAt ?? createdAt);
  return i18n.t(hasLeft ? 'clients.status.left' : 'clients.status.archived', {
    day,
  });
}

/** Returns the one fact about `client` that matters most to the coach now. */
export function describeClientStatus(client: Client): StatusLine {
  if (client.status === 'archived') {
    return { text: describeArchival(client), tone: 'secondary' };
  }
  if (client.status === 'invited') {
    return describeInvite(client);
  }
  if (client.attentionReason) {
    return { text: describeReason(client.attentionReason), tone: 'warning' };
  }
  if (
    client.renewalStatus === 'due_soon' ||
    client.renewalStatus === 'overdue'
  ) {
    return {
      text: describeRenewal(client.renewalDate),
      tone: client.renewalStatus === 'overdue' ? 'warning' : 'secondary',
    };
  }
  return {
    text: joinDetails([describeProgram(client), describeTraining(client)]),
    tone: 'secondary',
  };
}
