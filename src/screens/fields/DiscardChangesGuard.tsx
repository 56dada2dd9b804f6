import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ui';

type DiscardChangesSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  onDiscard: () => void;
};

export function DiscardChangesSheet({
  onDiscard,
  ...sheetProps
}: DiscardChangesSheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmationSheet
      {...sheetProps}
      isDestructive
      title={t('clients.discard.title')}
      message={t('clients.discard.message')}
      confirmLabel={t('clients.discard.confirm')}
      cancelLabel={t('clients.discard.cancel')}
      onConfirm={onDiscard}
    />
  );
}

/** Asks before Back, a swipe or any other navigation removes a screen with unsaved input. */
export function DiscardChangesGuard({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  return (
    <DiscardChangesSheet
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onDiscard={() => {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
    />
  );
}
