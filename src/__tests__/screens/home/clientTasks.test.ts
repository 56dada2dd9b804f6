import type { Client } from '../../../hooks/queries/clients';
import { listClientTasks } from '../../../screens/home/tasks/clientTasks';
import { buildClient, INVITE } from '../clients/fixtures';

test.each<[Partial<Client>, string[]]>([
  [{}, []],
  [{ program: { week: 8, weekCount: 8 } }, ['programEnding']],
  [
    { program: { week: 9, weekCount: 8 }, renewalStatus: 'due_soon' },
    ['programEnded', 'renewalDue'],
  ],
  [{ program: null, createdAt: '2027-01-05T06:00:00Z' }, ['programMissing']],
  [{ program: null, createdAt: '2026-11-01T06:00:00Z' }, []],
  [
    { status: 'invited', invite: { ...INVITE, isExpired: true } },
    ['inviteExpired'],
  ],
  [{ renewalStatus: 'overdue' }, ['renewalOverdue']],
  [{ renewalStatus: 'overdue', isReadOnly: true }, []],
  [{ renewalStatus: 'overdue', isDemo: true }, []],
])('a client with %j gives the tasks %j', (fields, expectedTypes) => {
  const tasks = listClientTasks(
    [buildClient(fields)],
    new Date('2027-01-11T06:42:00+05:30')
  );

  expect(tasks.map(({ type }) => type)).toEqual(expectedTypes);
});
