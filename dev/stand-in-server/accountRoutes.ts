import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/services/api/types';
import { defineRoute } from './route';
import type { State } from './state';

/** Issues a new token, and creates the user when `email` is unknown. */
export function signIn(
  state: State,
  email: string,
  fields: Partial<Schemas['UserResponse']> = {}
): Schemas['SignInResponse'] {
  const now = new Date().toISOString();
  const user = [...state.usersByToken.values()].find(
    (known) => known.email === email
  ) ?? {
    id: randomUUID(),
    role: 'lifter',
    displayName: email,
    email,
    phone: null,
    birthDate: null,
    adultConfirmed: true,
    units: 'kg',
    defaultRestSec: 90,
    tier: 'free',
    tierStatus: 'active',
    timeZone: 'Asia/Kolkata',
    disclaimerAcceptedAt: now,
    intakeCompletedAt: now,
    createdAt: now,
    ...fields,
  };
  const token = randomUUID();
  state.usersByToken.set(token, user);
  return { token, user };
}

export const accountRoutes = [
  defineRoute('post', '/auth/request-code', () => undefined, 202),
  defineRoute('post', '/auth/verify', ({ state, body }) =>
    signIn(state, body.identifier, {
      role: body.role ?? 'lifter',
      displayName: body.displayName ?? body.identifier,
    })
  ),
  defineRoute('get', '/me', ({ getUser }) => getUser()),
  defineRoute(
    'delete',
    '/me',
    ({ state, getUser }) => {
      const { id } = getUser();
      state.usersByToken.forEach(
        (user, token) => user.id === id && state.usersByToken.delete(token)
      );
      return undefined;
    },
    204
  ),
];
