import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { getDeviceTimeZone } from '../../services/timeZone';
import {
  closeAccount,
  getAccountToken,
  openAccount,
} from '../../store/authStore';

export function useSignInMethods() {
  return useQuery({
    queryKey: ['signInMethods'],
    queryFn: ({ signal }) => api.get('/auth/methods', { signal }),
  });
}

export function useRequestCode() {
  return useMutation({
    mutationFn: (identifier: string) =>
      api.post('/auth/request-code', { body: { identifier } }),
  });
}

export function useVerifyCode() {
  return useMutation({
    async mutationFn(body: Schemas['VerifyCodeRequest']) {
      const timeZone = getDeviceTimeZone();
      await openAccount(
        await api.post('/auth/verify', { body: { timeZone, ...body } })
      );
    },
  });
}

/** Signs out on the device at once, also offline, and revokes the token if it can. */
export function useSignOut(): () => void {
  const { mutate } = useMutation({
    async mutationFn() {
      const token = getAccountToken();
      await closeAccount();
      await api.post('/auth/sign-out', { token });
    },
  });
  return () => mutate();
}
