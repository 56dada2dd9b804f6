import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '../../components/layout';
import { PillTabs } from '../../components/ui';
import { type ClientDetail, useClient } from '../../hooks/queries/clients';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { ClientTab, RootScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../utils/apiError';
import { getClientName } from '../../utils/clientNames';
import { HealthChangeCard } from '../drafts/HealthChangeCard';
import { ClientActions } from './detail/ClientActions';
import { ClientDetailSkeleton } from './detail/ClientDetailSkeleton';
import { ClientMenu } from './detail/ClientMenu';
import { ClientNotice } from './detail/ClientNotice';
import { ClientOverview } from './detail/ClientOverview';
import { ClientTabContent } from './detail/ClientTabContent';

const NAME_BOTTOM_OFFSET = 44;
const ALL_TABS: ClientTab[] = [
  'programs',
  'schedule',
  'intake',
  'notes',
  'renewal',
  'reports',
];
const ARCHIVED_TABS: ClientTab[] = ['programs', 'notes', 'reports'];

export function ClientDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ClientDetail'>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { clientId, tab: requestedTab } = route.params;
  const clientQuery = useClient(clientId);
  const [isNameScrolledOut, setIsNameScrolledOut] = useState(false);

  function renderWorkspace(client: ClientDetail) {
    const isArchived = client.status === 'archived';
    const tabs = isArchived ? ARCHIVED_TABS : ALL_TABS;
    const tab = tabs.find((value) => value === requestedTab) ?? 'programs';
    return (
      <>
        {client.status === 'active' && <HealthChangeCard clientId={clientId} />}
        {!isArchived && <ClientActions client={client} />}
        <PillTabs
          options={tabs.map((value) => ({
            value,
            label: t(`clients.detail.tabs.${value}`),
          }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
        <ClientTabContent client={client} tab={tab} />
      </>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          onBack={() => navigation.goBack()}
          title={
            isNameScrolledOut && clientQuery.data
              ? getClientName(clientQuery.data)
              : undefined
          }
          trailing={
            clientQuery.data?.isDeleted === false && (
              <ClientMenu client={clientQuery.data} />
            )
          }
        />
      }
      onScroll={({ nativeEvent }) =>
        setIsNameScrolledOut(nativeEvent.contentOffset.y > NAME_BOTTOM_OFFSET)
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <QueryState
        query={clientQuery}
        skeleton={<ClientDetailSkeleton />}
        errorMessage={
          hasErrorCode(clientQuery.error, 'not_found')
            ? getErrorMessage(clientQuery.error)
            : undefined
        }
      >
        {(client) => (
          <>
            <ClientOverview client={client} />
            <ClientNotice client={client} />
            {!client.isDeleted && renderWorkspace(client)}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
