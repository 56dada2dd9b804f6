import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import {
  Banner,
  BottomSheet,
  Button,
  ListRow,
  RowGroup,
  useSnackbar,
} from '../../components/ui';
import { useUnits } from '../../hooks/useCurrentUser';
import {
  removeRejectedSets,
  retryRejectedSets,
} from '../../store/liveSessionActions';
import { useSetQueueStore } from '../../store/setQueueStore';
import { formatRelativeDate } from '../../utils/dates';
import { formatSetValues } from '../../utils/session/sessionText';
import { useSessionOpener } from '../session/useSessionOpener';

/** Keeps sets that the server refused in view after their session has closed, one session at a time. */
export function RejectedSetsBanner() {
  const { t } = useTranslation();
  const unit = useUnits();
  const showSnackbar = useSnackbar();
  const { openSession } = useSessionOpener();
  const [isReviewing, setIsReviewing] = useState(false);
  const rejectedSets = useSetQueueStore(
    useShallow(({ queue }) =>
      queue.filter(({ rejectionCode }) => rejectionCode)
    )
  );
  const [first] = rejectedSets;
  if (!first?.rejectionCode) return null;

  const { sessionId } = first.set;
  const sessionSets = rejectedSets.filter(
    ({ set }) => set.sessionId === sessionId
  );
  const isCorrectable =
    first.rejectionCode === 'invalid_set' ||
    first.rejectionCode === 'exercise_not_found';

  function resolveRejectedSets(action: (id: string) => Promise<void>) {
    setIsReviewing(false);
    action(sessionId).catch(() => showSnackbar(t('session.storageFailed')));
  }

  return (
    <>
      <Banner
        tone="danger"
        title={t('session.rejected.title', { count: rejectedSets.length })}
        message={t('session.rejected.hint')}
        onPress={() => setIsReviewing(true)}
      />
      <BottomSheet
        isVisible={isReviewing}
        onClose={() => setIsReviewing(false)}
        title={t('session.rejected.title', { count: sessionSets.length })}
        subtitle={t(`session.rejected.reason.${first.rejectionCode}`)}
        footer={
          isCorrectable ? (
            <Button
              label={t('session.rejected.fix')}
              onPress={() => resolveRejectedSets(async (id) => openSession(id))}
            />
          ) : (
            <>
              <Button
                label={t('session.rejected.retry')}
                onPress={() => resolveRejectedSets(retryRejectedSets)}
              />
              <Button
                label={t('session.rejected.discard')}
                variant="danger"
                onPress={() => resolveRejectedSets(removeRejectedSets)}
              />
            </>
          )
        }
      >
        <RowGroup isInset>
          {sessionSets.map(({ set, exercise }) => (
            <ListRow
              key={set.id}
              title={exercise.name}
              subtitle={formatSetValues(set, exercise.loadType, unit)}
              value={formatRelativeDate(set.loggedAt)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
