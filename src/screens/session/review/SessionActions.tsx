import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  ConfirmationSheet,
  IconButton,
  useSnackbar,
} from '../../../components/ui';
import { useDeleteSession } from '../../../hooks/queries/sessionLifecycle';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { WorkoutSession } from '../../../types/liveSession';
import { useSessionOpener } from '../useSessionOpener';
import { useShareSession } from './useShareSession';

/** The header button of a finished session: correct, share or delete it. */
export function SessionActions({ session }: { session: WorkoutSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { openSession } = useSessionOpener();
  const shareSession = useShareSession();
  const deleteSession = useDeleteSession();
  const [sheet, setSheet] = useState<'actions' | 'delete' | null>(null);

  function confirmDeletion() {
    deleteSession.mutate(session.id, {
      onSuccess() {
        setSheet(null);
        showSnackbar(t('session.detail.deleted'));
        navigation.goBack();
      },
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('session.detail.options')}
        onPress={() => setSheet('actions')}
      />
      <ActionSheet
        isVisible={sheet === 'actions'}
        onClose={() => setSheet(null)}
        actions={[
          session.canEdit && {
            label: t('session.detail.edit'),
            icon: 'pencil',
            onPress: () => openSession(session.id),
          },
          {
            label: t('common.share'),
            icon: 'share-outline',
            onPress: () => shareSession(session),
          },
          session.canEdit && {
            label: t('session.detail.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setSheet('delete'),
          },
        ]}
      />
      <ConfirmationSheet
        isVisible={sheet === 'delete'}
        onClose={() => setSheet(null)}
        isDestructive
        title={t('session.detail.deleteTitle')}
        message={t('session.detail.deleteWarning')}
        confirmLabel={t('common.delete')}
        isLoading={deleteSession.isPending}
        error={deleteSession.error && getErrorMessage(deleteSession.error)}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
