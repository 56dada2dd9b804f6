import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '../../components/layout';
import { AppText, Banner, Button, SkeletonBlock } from '../../components/ui';
import { useClient } from '../../hooks/queries/clients';
import { useDraftStatus } from '../../hooks/queries/drafts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../utils/apiError';
import { DiscardChangesGuard } from '../fields/DiscardChangesGuard';
import { DraftForm } from './request/DraftForm';
import { DraftProgress } from './request/DraftProgress';
import { DraftRefusalMessage } from './request/DraftRefusalMessage';
import { useDraftRequest } from './request/useDraftRequest';
import { useClientFirstName } from './useClientFirstName';

const LOW_QUOTA_COUNT = 5;
const SELF_EXPLANATORY_ERROR_CODES = ['client_read_only', 'client_archived'];

export function ProgramDraftScreen({
  route,
  navigation,
}: RootScreenProps<'ProgramDraft'>) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const isOnline = useIsOnline();
  const clientQuery = useClient(clientId);
  const statusQuery = useDraftStatus(clientId);
  const name = useClientFirstName(clientId);
  const { activity, form, error, submit } = useDraftRequest(
    clientId,
    (programId) => navigation.replace('ProgramBuilder', { programId })
  );

  const { isDirty, isSubmitted } = form.formState;
  const client = clientQuery.data;
  const status = statusQuery.data;
  const header = (
    <StackHeader
      onBack={navigation.goBack}
      title={t('drafts.title')}
      subtitle={client?.name}
    />
  );

  if (activity.status === 'pending') {
    return (
      <Screen
        header={header}
        footer={
          <>
            <AppText variant="small" tone="muted" align="center">
              {t('drafts.progress.leaveHint', { name })}
            </AppText>
            <Button
              variant="secondary"
              label={t('drafts.progress.leave')}
              onPress={navigation.goBack}
            />
          </>
        }
      >
        <DraftProgress name={name} startedAtMs={activity.startedAtMs} />
      </Screen>
    );
  }

  function renderFooter() {
    if (!status) {
      return null;
    }
    const manualButton = (
      <Button
        variant={status.refusal ? 'primary' : 'secondary'}
        label={t('drafts.buildManually')}
        onPress={() => navigation.replace('NewProgram', { clientId })}
      />
    );
    if (status.refusal) {
      return manualButton;
    }
    const hasFailed = activity.status === 'failed';
    const isSelfExplanatory = SELF_EXPLANATORY_ERROR_CODES.some((code) =>
      hasErrorCode(error, code)
    );
    return (
      <>
        {hasFailed && (
          <Banner
            tone="danger"
            title={
              isSelfExplanatory
                ? getErrorMessage(error)
                : t('errors.draft_failed')
            }
          />
        )}
        {status.remainingCount <= LOW_QUOTA_COUNT && (
          <AppText variant="small" tone="muted" align="center">
            {t('drafts.form.remaining', { count: status.remainingCount })}
          </AppText>
        )}
        <Button
          icon="sparkles"
          label={t(hasFailed ? 'drafts.form.retry' : 'drafts.form.submit')}
          isDisabled={!isOnline}
          onPress={submit}
        />
        {hasFailed && manualButton}
      </>
    );
  }

  return (
    <Screen header={header} footer={renderFooter()}>
      <QueryState
        query={{
          ...(client ? statusQuery : clientQuery),
          data: client && status && { client, status },
        }}
        skeleton={
          <>
            <SkeletonBlock height={132} />
            <SkeletonBlock height={76} />
            <SkeletonBlock height={120} />
          </>
        }
      >
        {({ client: loadedClient, status: { refusal } }) =>
          refusal || !loadedClient.userId ? (
            <DraftRefusalMessage
              refusal={refusal ?? 'intake_missing'}
              client={loadedClient}
            />
          ) : (
            <DraftForm
              control={form.control}
              userId={loadedClient.userId}
              name={name}
            />
          )
        }
      </QueryState>
      <DiscardChangesGuard
        isDirty={
          isDirty && !isSubmitted && form.getValues('instructions') !== ''
        }
      />
    </Screen>
  );
}
