import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ui';

type UnsavedChangesGuardProps = { hasChanges: boolean };

/**
 * Asks before Back leaves a screen with unsaved changes. After a save, leave in
 * an effect, so that `hasChanges` has been rendered as false first.
 */
export function UnsavedChangesGuard({ hasChanges }: UnsavedChangesGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      isDestructive
      title={t('common.discard.title')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
    />
  );
}
