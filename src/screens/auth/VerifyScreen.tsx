import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components/layout';
import { AppText, Button, CODE_LENGTH, CodeInput } from '../../components/ui';
import { useVerifyCode } from '../../hooks/queries/auth';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { SignInScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../utils/apiError';
import { formatContact } from '../../utils/contacts';
import { FormIntro } from '../fields/FormIntro';
import { PendingInviteCard } from '../invite/PendingInviteCard';
import { ResendCodeControl } from './ResendCodeControl';

export function VerifyScreen({
  navigation,
  route,
}: SignInScreenProps<'Verify'>) {
  const { t } = useTranslation();
  const { identifier } = route.params;
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode();

  function submitCode(enteredCode: string) {
    verifyCode.mutate(
      { identifier, code: enteredCode },
      {
        onError(error) {
          // The code is right and still usable, but the identifier has no account.
          if (hasErrorCode(error, 'profile_required')) {
            verifyCode.reset();
            navigation.navigate('AccountName', {
              ...route.params,
              code: enteredCode,
            });
          }
        },
      }
    );
  }

  function changeCode(nextCode: string) {
    if (nextCode === code || verifyCode.isPending) {
      return;
    }
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  return (
    <Screen
      hasOfflineBanner={false}
      header={<StackHeader onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('auth.verify.submit')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <FormIntro title={t('auth.verify.title')}>
        {t('auth.verify.sentTo')}{' '}
        <AppText variant="bodyStrong">{formatContact(identifier)}</AppText>
      </FormIntro>
      <CodeInput
        autoFocus
        label={t('auth.verify.code')}
        value={code}
        onChange={changeCode}
        error={verifyCode.error ? getErrorMessage(verifyCode.error) : undefined}
      />
      <ResendCodeControl
        identifier={identifier}
        onResent={() => changeCode('')}
      />
      <PendingInviteCard />
    </Screen>
  );
}
