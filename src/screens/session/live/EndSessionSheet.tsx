import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { countSets } from '../../../utils/session/setOrder';
import { useSessionValue } from './liveSessionContext';

type EndSessionSheetProps = {
  type: 'finish' | 'discard';
  onConfirm: () => void;
  isVisible: boolean;
  onClose: () => void;
};

export function EndSessionSheet({
  type,
  onConfirm,
  isVisible,
  onClose,
}: EndSessionSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isDiscard = type === 'discard';
  const count = useSessionValue((session) => {
    const { loggedCount, totalCount } = countSets(session);
    const allLoggedRows = session.entries.flatMap(({ rows }) =>
      rows.filter((row) => row.loggedSet)
    );
    return isDiscard ? allLoggedRows.length : totalCount - loggedCount;
  });

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={onClose}
      isDestructive={isDiscard}
      icon={isDiscard ? 'trash' : 'flag'}
      title={t(`session.live.${type}Title`)}
      message={t(`session.live.${type}Message`, { count: count ?? 0 })}
      confirmLabel={t(`session.live.${type}Confirm`)}
      cancelLabel={t('session.live.keepTraining')}
      isConfirmDisabled={!isOnline}
      error={isOnline ? null : t('errors.offline')}
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
    />
  );
}
