import { createContext, useContext } from 'react';

import type { Schemas } from '../services/api/types';
import type { WeightUnit } from '../utils/weight';

export type CurrentUser = Schemas['UserResponse'];

export const CurrentUserContext = createContext<CurrentUser | null>(null);

export function useCurrentUser(): CurrentUser {
  const user = useContext(CurrentUserContext);
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in account');
  }
  return user;
}

export function useUnits(): WeightUnit {
  return useCurrentUser().units;
}
