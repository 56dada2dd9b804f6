import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, CODE_LENGTH } from '../../components/ui';
import { usePendingInviteStore } from '../../store/pendingInviteStore';
import { InviteCodeField } from './InviteCodeField';

type InviteCodeSheetProps = { isVisible: boolean; onClose: () => void };

/** Keeps a typed or pasted code until sign-in, after which the server can check it. */
export function InviteCodeSheet({ isVisible, onClose }: InviteCodeSheetProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');

  function saveCode() {
    usePendingInviteStore.setState({ code });
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('auth.invite.sheetTitle')}
      subtitle={t('auth.invite.sheetSubtitle')}
      footer={
        <Button
          label={t('auth.invite.save')}
          isDisabled={code.length < CODE_LENGTH}
          onPress={saveCode}
        />
      }
    >
      <InviteCodeField value={code} onChange={setCode} />
    </BottomSheet>
  );
}
