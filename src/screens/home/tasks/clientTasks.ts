import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Client } from '../../../hooks/queries/clients';
import { parseDate } from '../../../utils/dates';

/** In order of urgency. */
const TASK_TYPES = [
  'programEnded',
  'renewalOverdue',
  'programMissing',
  'programEnding',
  'renewalDue',
  'inviteExpired',
] as const;

/** After this period, a client without a program is assumed not to need one. */
const NEW_CLIENT_DAYS = 30;

export type ClientTaskType = (typeof TASK_TYPES)[number];
export type ClientTask = { type: ClientTaskType; client: Client };

function hasTask(client: Client, type: ClientTaskType, now: Date): boolean {
  const { program, renewalStatus, status } = client;
  switch (type) {
    case 'programEnded':
      return program !== null && program.week > program.weekCount;
    case 'programEnding':
      return program !== null && program.week === program.weekCount;
    case 'programMissing':
      return (
        status === 'active' &&
        program === null &&
        differenceInCalendarDays(now, parseDate(client.createdAt)) <=
          NEW_CLIENT_DAYS
      );
    case 'renewalOverdue':
      return renewalStatus === 'overdue';
    case 'renewalDue':
      return renewalStatus === 'due_soon';
    case 'inviteExpired':
      return status === 'invited' && client.invite?.isExpired === true;
  }
}

/** Returns the coach's pending work for writable clients, the most urgent first. */
export function listClientTasks(clients: Client[], now: Date): ClientTask[] {
  const writableClients = clients.filter(
    ({ isDemo, isReadOnly }) => !isDemo && !isReadOnly
  );
  return TASK_TYPES.flatMap((type) =>
    writableClients
      .filter((client) => hasTask(client, type, now))
      .map((client) => ({ type, client }))
  );
}
