import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Checkbox,
  Column,
  IconBadge,
  ListRow,
  RowGroup,
} from '../../../components/ui';
import { type Client, useManageClient } from '../../../hooks/queries/clients';
import { getFirstName } from '../../../utils/clientNames';
import { MutationConfirmationSheet } from '../MutationConfirmationSheet';

type ManageClientRowProps = {
  client: Client;
  onManaged: (userId: string) => void;
};

/** Stays mounted once the client is managed, so that its sheet can close and call back. */
export function ManageClientRow({ client, onManaged }: ManageClientRowProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isAdult, setIsAdult] = useState(false);
  const [hasConsented, setHasConsented] = useState(false);
  const manageClient = useManageClient(client.id);
  const name = getFirstName(client.name);

  return (
    <>
      {client.status === 'invited' && (
        <RowGroup>
          <ListRow
            title={t('clients.managed.rowTitle', { name })}
            subtitle={t('clients.managed.rowSubtitle')}
            leading={<IconBadge icon="person" />}
            onPress={() => setIsSheetVisible(true)}
          />
        </RowGroup>
      )}
      <MutationConfirmationSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        mutation={manageClient}
        onSuccess={({ userId }) => userId && onManaged(userId)}
        icon="person"
        title={t('clients.managed.rowTitle', { name })}
        message={t('clients.managed.message', { name })}
        confirmLabel={t('clients.managed.confirm')}
        isConfirmDisabled={!isAdult || !hasConsented}
      >
        <Column gap="none">
          <Checkbox
            label={t('clients.managed.adult', { name })}
            isChecked={isAdult}
            onChange={setIsAdult}
          />
          <Checkbox
            label={t('clients.managed.consent', { name })}
            isChecked={hasConsented}
            onChange={setHasConsented}
          />
        </Column>
      </MutationConfirmationSheet>
    </>
  );
}
