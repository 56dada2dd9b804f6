import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSetQueueStore } from '../../../store/setQueueStore';
import { useSessionControls } from './liveSessionContext';

/** Says where the sets are while they cannot reach the server. */
export function UploadBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { sessionId, isFinished } = useSessionControls();
  const delayedCount = useSetQueueStore(({ queue, hasUploadFailed }) =>
    isOnline && !hasUploadFailed
      ? 0
      : queue.filter(
          ({ set, isDeleted }) => set.sessionId === sessionId && !isDeleted
        ).length
  );
  const rejectionCode = useSetQueueStore(
    ({ queue }) =>
      queue.find(
        (item) => item.set.sessionId === sessionId && item.rejectionCode
      )?.rejectionCode
  );

  if (isOnline && delayedCount === 0) {
    return rejectionCode ? (
      <Banner
        tone="danger"
        title={t(`session.rejected.reason.${rejectionCode}`)}
      />
    ) : null;
  }
  const offlineNote = isFinished ? undefined : t('session.offlineNote');
  return (
    <Banner
      icon="cloud-offline"
      title={
        delayedCount > 0
          ? t('session.live.savedLocally', { count: delayedCount })
          : t('session.live.offline')
      }
      message={isOnline ? t('session.live.retrying') : offlineNote}
    />
  );
}
