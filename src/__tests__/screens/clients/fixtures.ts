import type { Client } from '../../../hooks/queries/clients';

export const INVITE = {
  code: 'K7QM3X',
  url: 'https://example.com/invite/K7QM3X',
  expiresAt: '2027-02-09T06:00:00Z',
  sentAt: '2027-01-10T06:00:00Z',
  isExpired: false,
};

export function buildClient(fields: Partial<Client>): Client {
  return {
    id: 'priya',
    coachId: 'arjun',
    userId: 'user',
    name: 'Priya Nair',
    goal: 'Fat loss',
    status: 'active',
    inviteCode: null,
    invite: null,
    renewalDate: null,
    renewalStatus: 'not_set',
    complianceRate: null,
    compliancePercent: null,
    attentionReason: null,
    isDemo: false,
    isManaged: false,
    isReadOnly: false,
    isDeleted: false,
    hasLeft: false,
    program: { week: 3, weekCount: 8 },
    lastWorkoutDate: null,
    nextAppointmentAt: null,
    archivedAt: null,
    createdAt: '2026-12-01T06:00:00Z',
    ...fields,
  };
}
