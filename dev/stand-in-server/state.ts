import type { Schemas } from '../../src/services/api/types';

export type StoredSet = Schemas['LoggedSetResponse'] & { isDeleted: boolean };

export type StoredSession = Omit<
  Schemas['WorkoutSessionResponse'],
  'sets' | 'deletedSetIds'
>;

export function createState() {
  return {
    usersByToken: new Map<string, Schemas['UserResponse']>(),
    clients: new Map<string, Schemas['ClientDetailResponse']>(),
    programs: new Map<string, Schemas['ProgramResponse']>(),
    sessions: new Map<string, StoredSession>(),
    sets: new Map<string, StoredSet>(),
    /** `POST /sets/batch` rejects each set for which this returns true. */
    isSetRejected: (_set: Schemas['LoggedSetRequest']): boolean => false,
  };
}

export type State = ReturnType<typeof createState>;
