import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, SelectField } from '../../../components/ui';
import { useClients } from '../../../hooks/queries/clients';
import { ClientChooser } from '../../clients/ClientChooser';

type ClientFieldProps = {
  clientId: string;
  error?: string;
  onChange: (clientId: string) => void;
};

export function ClientField({ clientId, error, onChange }: ClientFieldProps) {
  const { t } = useTranslation();
  const client = useClients().data?.items.find(({ id }) => id === clientId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <SelectField
        label={t('schedule.form.client')}
        placeholder={t('schedule.form.chooseClient')}
        value={client?.name}
        error={error}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        isScrollable={false}
        title={t('schedule.form.chooseClient')}
        onClose={closeSheet}
      >
        <ClientChooser
          isInset
          selectedClientId={clientId}
          onChoose={(id) => {
            onChange(id);
            closeSheet();
          }}
          onLeave={closeSheet}
        />
      </BottomSheet>
    </>
  );
}
