import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  IconBadge,
  IconButton,
  ListRow,
  RowGroup,
  useSnackbar,
} from '../../components/ui';
import { useDismissDraftNotice } from '../../hooks/queries/drafts';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useDraftActivity } from './useDraftActivity';

export function PendingDraftCard({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const activity = useDraftActivity(clientId);
  const dismissal = useDismissDraftNotice(clientId);
  const openDraftScreen = () =>
    navigation.navigate('ProgramDraft', { clientId });

  switch (activity.status) {
    case 'none':
      return null;
    case 'pending':
      return (
        <Banner
          tone="accent"
          icon="hourglass"
          title={t('drafts.notice.pendingTitle')}
          message={t('drafts.notice.pendingMessage')}
          onPress={openDraftScreen}
        />
      );
    case 'completed':
      return (
        <Banner
          tone="accent"
          title={t('drafts.notice.completedTitle')}
          message={t('drafts.notice.completedMessage')}
          onPress={() => {
            dismissal.mutate();
            navigation.navigate('ProgramBuilder', {
              programId: activity.programId,
            });
          }}
        />
      );
    case 'failed':
      return (
        <RowGroup>
          <ListRow
            leading={<IconBadge icon="alert-circle" tone="danger" />}
            title={t('errors.draft_failed')}
            onPress={openDraftScreen}
            action={
              <IconButton
                icon="close"
                variant="plain"
                label={t('drafts.notice.dismiss')}
                onPress={() =>
                  dismissal.mutate(undefined, {
                    onError: (error) => showSnackbar(getErrorMessage(error)),
                  })
                }
              />
            }
          />
        </RowGroup>
      );
  }
}
