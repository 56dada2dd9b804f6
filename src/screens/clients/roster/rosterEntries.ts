import type { Client } from '../../../hooks/queries/clients';
import { getClientName } from '../../../utils/clientNames';

const SECTIONS = ['attention', 'onTrack', 'invited', 'archived'] as const;

type RosterSection = (typeof SECTIONS)[number];

export type RosterEntry =
  | { type: 'section'; key: RosterSection; count: number }
  | {
      type: 'client';
      key: string;
      client: Client;
      index: number;
      count: number;
    };

function getSection({ status, attentionReason }: Client): RosterSection {
  if (status !== 'active') {
    return status;
  }
  return attentionReason ? 'attention' : 'onTrack';
}

/** Keeps the clients whose name, goal or invite code holds every word of `searchText`. */
export function filterClients(clients: Client[], searchText: string): Client[] {
  const words = searchText.toLowerCase().split(/\s+/);
  return clients.filter((client) => {
    const text = [getClientName(client), client.goal, client.inviteCode]
      .join(' ')
      .toLowerCase();
    return words.every((word) => text.includes(word));
  });
}

/** Flattens the non-empty sections into list items, in the server's order within each. */
export function buildRosterEntries(
  clients: Client[],
  isArchiveExpanded: boolean
): RosterEntry[] {
  return SECTIONS.flatMap((section): RosterEntry[] => {
    const members = clients.filter((client) => getSection(client) === section);
    const count = members.length;
    if (count === 0) {
      return [];
    }
    const visibleMembers =
      section === 'archived' && !isArchiveExpanded ? [] : members;
    return [
      { type: 'section', key: section, count },
      ...visibleMembers.map((client, index) => ({
        type: 'client' as const,
        key: client.id,
        client,
        index,
        count,
      })),
    ];
  });
}
