import { useTranslation } from 'react-i18next';

import {
  MonthList,
  QueryState,
  Screen,
  StackHeader,
} from '../../../components/layout';
import { EmptyState, SkeletonRows } from '../../../components/ui';
import { useCheckIns } from '../../../hooks/queries/checkIns';
import type { RootScreenProps } from '../../../navigation/types';
import { CheckInRow } from './CheckInRow';

export function CheckInHistoryScreen({
  navigation,
  route,
}: RootScreenProps<'CheckInHistory'>) {
  const { t } = useTranslation();
  const query = useCheckIns(route.params.userId);

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('progress.checkIn.listTitle')}
          onBack={navigation.goBack}
        />
      }
    >
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={6} />}
        isEmpty={(checkIns) => checkIns.length === 0}
        empty={
          <EmptyState
            icon="body"
            title={t('progress.body.emptyTitle')}
            message={t('progress.body.emptyCoachMessage')}
          />
        }
      >
        {(checkIns) => (
          <MonthList
            items={checkIns}
            getDate={(checkIn) => checkIn.date}
            renderRow={(checkIn, index) => (
              <CheckInRow
                key={checkIn.id}
                checkIn={checkIn}
                previous={checkIns[index + 1]}
              />
            )}
            query={query}
          />
        )}
      </QueryState>
    </Screen>
  );
}
