import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MonthList,
  QueryState,
  Screen,
  StackHeader,
} from '../../components/layout';
import { EmptyState, IconButton, SkeletonRows } from '../../components/ui';
import { useSessionHistory } from '../../hooks/queries/sessions';
import type { RootScreenProps } from '../../navigation/types';
import { HistoryRow } from './history/HistoryRow';
import { PastSessionSheet } from './history/PastSessionSheet';

export function SessionHistoryScreen({
  navigation,
  route,
}: RootScreenProps<'SessionHistory'>) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const query = useSessionHistory(userId);
  const [isLoggingPast, setIsLoggingPast] = useState(false);
  const logPastAction = {
    label: t('session.history.logPast'),
    onPress: () => setIsLoggingPast(true),
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          onBack={navigation.goBack}
          title={t('session.history.title')}
          trailing={<IconButton icon="add" {...logPastAction} />}
        />
      }
    >
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={6} />}
        isEmpty={(sessions) => sessions.length === 0}
        empty={
          <EmptyState
            title={t('session.history.emptyTitle')}
            message={t('session.history.emptyMessage')}
            action={logPastAction}
          />
        }
      >
        {(sessions) => (
          <MonthList
            items={sessions}
            getDate={(session) => session.localDate}
            renderRow={(session) => (
              <HistoryRow key={session.id} session={session} />
            )}
            query={query}
          />
        )}
      </QueryState>
      <PastSessionSheet
        userId={userId}
        isVisible={isLoggingPast}
        onClose={() => setIsLoggingPast(false)}
      />
    </Screen>
  );
}
