import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen } from '../../components/layout';
import { Button } from '../../components/ui';
import { useSignOut } from '../../hooks/queries/auth';
import { useCurrentUserQuery } from '../../hooks/queries/me';
import { CurrentUserContext } from '../../hooks/useCurrentUser';

type CurrentUserGateProps = { children: ReactNode };

/** Provides the signed-in user. It waits for the server only when no profile is cached. */
export function CurrentUserGate({ children }: CurrentUserGateProps) {
  const { t } = useTranslation();
  const userQuery = useCurrentUserQuery();
  const signOut = useSignOut();

  if (userQuery.data) {
    return (
      <CurrentUserContext value={userQuery.data}>{children}</CurrentUserContext>
    );
  }
  return (
    <Screen
      footer={
        !userQuery.isFetching && (
          <Button
            variant="secondary"
            label={t('profile.signOut.action')}
            onPress={signOut}
          />
        )
      }
    >
      <QueryState query={userQuery}>{() => null}</QueryState>
    </Screen>
  );
}
