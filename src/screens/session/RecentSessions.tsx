import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/layout';
import {
  Column,
  EmptyState,
  RowGroup,
  SectionHeading,
} from '../../components/ui';
import { useSessionHistory } from '../../hooks/queries/sessions';
import { HistoryRow } from './history/HistoryRow';

const RECENT_SESSION_COUNT = 3;

export function RecentSessions({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSessionHistory(userId, RECENT_SESSION_COUNT);

  return (
    <Column>
      <SectionHeading
        title={t('session.history.recent')}
        action={{
          label: t('common.seeAll'),
          accessibilityLabel: t('session.history.seeAll'),
          onPress: () => navigation.navigate('SessionHistory', { userId }),
        }}
      />
      <QueryState
        query={query}
        isCompact
        isEmpty={(sessions) => sessions.length === 0}
        empty={
          <EmptyState
            title={t('session.history.emptyTitle')}
            message={t('session.history.emptyMessage')}
            isCompact
          />
        }
      >
        {(sessions) => (
          <RowGroup>
            {sessions.map((session) => (
              <HistoryRow key={session.id} session={session} />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Column>
  );
}
