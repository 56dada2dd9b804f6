import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/services/api/types';
import { defineRoute, HttpError } from './route';

const BLANK_PDF = [
  '%PDF-1.4',
  '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
  '2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj',
  '3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj',
  'trailer <</Root 1 0 R>>',
  '%%EOF',
].join('\n');

function buildClient(
  coachId: string,
  { id, name, goal }: Schemas['ClientCreateRequest']
): Schemas['ClientDetailResponse'] {
  return {
    id: id ?? randomUUID(),
    coachId,
    userId: null,
    name,
    goal: goal ?? '',
    status: 'invited',
    inviteCode: randomUUID().slice(0, 6).toUpperCase(),
    invite: null,
    renewalDate: null,
    renewalStatus: 'not_set',
    complianceRate: null,
    compliancePercent: null,
    setsCounted: 0,
    setsPrescribed: 0,
    attentionReason: null,
    attentionReasons: [],
    isDemo: false,
    isManaged: false,
    isReadOnly: false,
    isDeleted: false,
    hasLeft: false,
    anonymizedSessionCount: null,
    intake: null,
    program: null,
    lastWorkoutDate: null,
    nextAppointmentAt: null,
    archivedAt: null,
    createdAt: new Date().toISOString(),
  };
}

export const clientRoutes = [
  defineRoute('get', '/clients', ({ state, getUser }) => {
    const items = [...state.clients.values()].filter(
      ({ coachId }) => coachId === getUser().id
    );
    return { items, clientLimit: null, usedSlotCount: items.length };
  }),
  defineRoute(
    'post',
    '/clients',
    ({ state, body, getUser }) => {
      const client = buildClient(getUser().id, body);
      state.clients.set(client.id, client);
      return client;
    },
    201
  ),
  defineRoute('post', '/invites/redeem', ({ state, body, getUser }) => {
    const client = [...state.clients.values()].find(
      ({ inviteCode }) => inviteCode === body.code
    );
    if (!client) throw new HttpError(410, 'invite_invalid');
    const user = getUser();
    const coach = [...state.usersByToken.values()].find(
      ({ id }) => id === client.coachId
    );
    user.role = 'client';
    client.userId = user.id;
    client.status = 'active';
    return {
      user,
      coach: {
        clientId: client.id,
        name: coach?.displayName ?? '',
        linkedAt: new Date().toISOString(),
      },
    };
  }),
  defineRoute(
    'post',
    '/checkins',
    ({ body, getUser }) => ({
      waistCm: null,
      neckCm: null,
      hipCm: null,
      note: '',
      ...body,
      id: body.id ?? randomUUID(),
      userId: body.userId ?? getUser().id,
      bodyFatPct: null,
      weightChangeKg: null,
      photoIds: [],
      photoUrls: [],
      canEdit: true,
    }),
    201
  ),
  defineRoute('get', '/reports/{clientId}.pdf', () => Buffer.from(BLANK_PDF)),
];
