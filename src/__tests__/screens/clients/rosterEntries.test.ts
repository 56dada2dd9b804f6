import {
  buildRosterEntries,
  filterClients,
} from '../../../screens/clients/roster/rosterEntries';
import { buildClient } from './fixtures';

test('the roster has its sections in order, with the archive collapsed', () => {
  const clients = [
    buildClient({ id: 'farhan', status: 'archived' }),
    buildClient({ id: 'neha', status: 'invited' }),
    buildClient({ id: 'priya' }),
    buildClient({
      id: 'rohan',
      attentionReason: { code: 'missed_sessions', value: 2 },
    }),
  ];

  const keys = buildRosterEntries(clients, false).map((entry) => entry.key);

  expect(keys).toEqual([
    'attention',
    'rohan',
    'onTrack',
    'priya',
    'invited',
    'neha',
    'archived',
  ]);
});

test.each([
  ['nair PRI', ['priya']],
  ['k7q', ['neha']],
  ['नेहा', ['neha']],
  ['(', []],
])('searching for “%s” finds %j', (searchText, expectedIds) => {
  const clients = [
    buildClient({}),
    buildClient({ id: 'neha', name: 'नेहा कुलकर्णी', inviteCode: 'K7QM3X' }),
  ];

  expect(filterClients(clients, searchText).map(({ id }) => id)).toEqual(
    expectedIds
  );
});
