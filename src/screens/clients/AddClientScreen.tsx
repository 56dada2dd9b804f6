import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components/layout';
import { Banner, Button } from '../../components/ui';
import { useAddClient } from '../../hooks/queries/clients';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import { createId } from '../../services/ids';
import { hasErrorCode } from '../../utils/apiError';
import { DiscardChangesGuard } from '../fields/DiscardChangesGuard';
import { FormIntro } from '../fields/FormIntro';
import { UpgradePromptSheet } from '../tiers/UpgradePromptSheet';
import {
  ClientDetailsFields,
  useClientDetailsForm,
} from './ClientDetailsFields';
import { InviteView } from './invite/InviteView';

export function AddClientScreen({
  navigation,
  route,
}: RootScreenProps<'AddClient'>) {
  const { t } = useTranslation();
  const [clientId] = useState(createId);
  const form = useClientDetailsForm(route.params ?? { name: '', goal: '' });
  const addClient = useAddClient();
  const isLimitReached = hasErrorCode(addClient.error, 'client_limit_reached');
  const submit = form.handleSubmit((values) =>
    addClient.mutate({ ...values, id: clientId })
  );

  if (addClient.isSuccess) {
    return <InviteView clientId={clientId} title={t('clients.addClient')} />;
  }
  return (
    <Screen
      header={
        <StackHeader
          title={t('clients.addClient')}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <>
          {addClient.isError && !isLimitReached && (
            <Banner tone="danger" title={getErrorMessage(addClient.error)} />
          )}
          <Button
            label={t('clients.form.submit')}
            isLoading={addClient.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <FormIntro title={t('clients.form.heading')}>
        {t('clients.form.explanation')}
      </FormIntro>
      <ClientDetailsFields form={form} onSubmit={submit} autoFocus />
      <UpgradePromptSheet
        isVisible={isLimitReached}
        onClose={addClient.reset}
      />
      <DiscardChangesGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
