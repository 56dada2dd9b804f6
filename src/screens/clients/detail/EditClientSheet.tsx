import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet, Button } from '../../../components/ui';
import { type Client, useUpdateClient } from '../../../hooks/queries/clients';
import { getErrorMessage } from '../../../i18n/errorMessages';
import {
  ClientDetailsFields,
  useClientDetailsForm,
} from '../ClientDetailsFields';

type EditClientSheetProps = {
  client: Client;
  isVisible: boolean;
  onClose: () => void;
};

/** The form outlives the sheet, so closing it by accident loses nothing typed. */
export function EditClientSheet({
  client,
  isVisible,
  onClose,
}: EditClientSheetProps) {
  const { t } = useTranslation();
  const form = useClientDetailsForm({ name: client.name, goal: client.goal });
  const updateClient = useUpdateClient(client.id);
  const submit = form.handleSubmit((values) =>
    updateClient.mutate(values, { onSuccess: onClose })
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('clients.form.editTitle')}
      footer={
        <>
          {updateClient.isError && (
            <Banner tone="danger" title={getErrorMessage(updateClient.error)} />
          )}
          <Button
            label={t('common.save')}
            isLoading={updateClient.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <ClientDetailsFields form={form} onSubmit={submit} />
    </BottomSheet>
  );
}
