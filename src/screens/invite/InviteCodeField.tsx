import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CodeInput } from '../../components/ui';
import { useDevice } from '../../hooks/useDevice';
import { findCodeInPastedText } from '../../utils/inviteCodes';

type InviteCodeFieldProps = {
  value: string;
  onChange: (code: string) => void;
  error?: string;
};

export function InviteCodeField({
  value,
  onChange,
  error,
}: InviteCodeFieldProps) {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const [hasPasteFailed, setHasPasteFailed] = useState(false);

  function changeCode(code: string) {
    setHasPasteFailed(false);
    onChange(code);
  }

  function pasteCode(text: string) {
    const code = findCodeInPastedText(text);
    if (code) {
      changeCode(code);
    } else {
      setHasPasteFailed(true);
    }
  }

  return (
    <>
      <CodeInput
        label={t('auth.invite.code')}
        autoComplete="off"
        value={value}
        onChange={changeCode}
        error={hasPasteFailed ? t('auth.invite.nothingToPaste') : error}
      />
      {clipboard.PasteButton ? (
        <clipboard.PasteButton onPaste={pasteCode} />
      ) : (
        <Button
          isCompact
          variant="text"
          icon="clipboard-outline"
          label={t('auth.invite.paste')}
          onPress={() =>
            clipboard.readText().then(pasteCode, () => setHasPasteFailed(true))
          }
        />
      )}
    </>
  );
}
