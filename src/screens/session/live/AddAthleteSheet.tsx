import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, ScreenList } from '../../../components/layout';
import {
  Avatar,
  BottomSheet,
  EmptyState,
  ListRow,
  RowGroupItem,
} from '../../../components/ui';
import { useClients } from '../../../hooks/queries/clients';
import type { Schemas } from '../../../services/api/types';
import { useSessionStarter } from '../useSessionStarter';
import { WorkoutChooser } from '../WorkoutChooser';

type Athlete = { userId: string; name: string };

type AthleteListProps = {
  trainingUserIds: string[];
  onChoose: (athlete: Athlete) => void;
};

function AthleteList({ trainingUserIds, onChoose }: AthleteListProps) {
  const { t } = useTranslation();
  const query = useClients();

  function renderAthletes(clients: Schemas['ClientResponse'][]) {
    const athletes = clients
      .flatMap(({ userId, name, isReadOnly }) =>
        userId && !isReadOnly && !trainingUserIds.includes(userId)
          ? { userId, name }
          : []
      )
      .sort((first, second) => first.name.localeCompare(second.name));
    return (
      <ScreenList
        data={athletes}
        keyExtractor={({ userId }) => userId}
        ListEmptyComponent={
          <EmptyState
            icon="people"
            title={t('session.switcher.emptyTitle')}
            message={t('session.switcher.emptyMessage')}
            isCompact
          />
        }
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} count={athletes.length} isInset>
            <ListRow
              title={item.name}
              leading={<Avatar name={item.name} />}
              onPress={() => onChoose(item)}
            />
          </RowGroupItem>
        )}
      />
    );
  }

  return (
    <QueryState query={query} isCompact>
      {({ items }) => renderAthletes(items)}
    </QueryState>
  );
}

type AddAthleteSheetProps = Pick<AthleteListProps, 'trainingUserIds'> & {
  isVisible: boolean;
  onClose: () => void;
};

/** Chooses another client and their workout, and opens that session beside the others. */
export function AddAthleteSheet({
  trainingUserIds,
  ...sheetProps
}: AddAthleteSheetProps) {
  const { t } = useTranslation();
  const { startSession } = useSessionStarter();
  const [athlete, setAthlete] = useState<Athlete | null>(null);

  return (
    <BottomSheet
      {...sheetProps}
      onDismissed={() => setAthlete(null)}
      title={t(athlete ? 'session.chooser.title' : 'session.switcher.title')}
      subtitle={athlete?.name}
      isScrollable={false}
    >
      {athlete ? (
        <WorkoutChooser
          userId={athlete.userId}
          onChoose={(workout) => {
            sheetProps.onClose();
            startSession({
              userId: athlete.userId,
              programDayRef: workout?.id,
            });
          }}
        />
      ) : (
        <AthleteList trainingUserIds={trainingUserIds} onChoose={setAthlete} />
      )}
    </BottomSheet>
  );
}
