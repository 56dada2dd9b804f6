import type { ActivityEvent } from '../../../hooks/queries/activity';

export function buildEvent(fields: Partial<ActivityEvent>): ActivityEvent {
  return {
    id: 'event',
    clientId: 'sana',
    clientName: 'Sana Sheikh',
    type: 'workout',
    subjectId: null,
    values: {},
    at: '2027-01-11T00:00:00Z',
    ...fields,
  };
}
