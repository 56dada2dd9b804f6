import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components/layout';
import { Banner, Button, FormTextField } from '../../components/ui';
import { useVerifyCode } from '../../hooks/queries/auth';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { SignInScreenProps } from '../../navigation/types';
import { displayNameSchema } from '../../schemas/signInForms';
import { usePendingInviteStore } from '../../store/pendingInviteStore';
import { FormIntro } from '../fields/FormIntro';

export function AccountNameScreen({
  navigation,
  route,
}: SignInScreenProps<'AccountName'>) {
  const { t } = useTranslation();
  const hasInvite = usePendingInviteStore((state) => state.code !== null);
  const role = hasInvite ? 'lifter' : route.params.role;
  const verifyCode = useVerifyCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameSchema),
    defaultValues: { displayName: '' },
  });

  // Welcome sends no code until the user has confirmed their age.
  const createAccount = handleSubmit(({ displayName }) =>
    verifyCode.mutate({
      ...route.params,
      role,
      displayName,
      adultConfirmed: true,
    })
  );

  return (
    <Screen
      hasOfflineBanner={false}
      header={<StackHeader onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('auth.name.submit')}
          isLoading={verifyCode.isPending}
          onPress={createAccount}
        />
      }
    >
      <FormIntro title={t('auth.name.title')}>
        {t(`auth.name.${role}Hint`)}
      </FormIntro>
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.name.label')}
        invalidMessage={t('auth.name.invalid')}
        icon="person-outline"
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => createAccount()}
      />
      {verifyCode.error && (
        <Banner tone="danger" title={getErrorMessage(verifyCode.error)} />
      )}
    </Screen>
  );
}
