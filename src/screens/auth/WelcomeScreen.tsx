import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/layout';
import {
  Button,
  Checkbox,
  Column,
  FieldError,
  FormTextField,
  OptionCard,
  Row,
  TextLink,
} from '../../components/ui';
import { useRequestCode, useSignInMethods } from '../../hooks/queries/auth';
import { useOpenPrivacyNotice } from '../../hooks/useOpenPrivacyNotice';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { SignInScreenProps } from '../../navigation/types';
import { welcomeSchema, type WelcomeValues } from '../../schemas/signInForms';
import { usePendingInviteStore } from '../../store/pendingInviteStore';
import { sizes } from '../../theme';
import { InviteCodeSheet } from '../invite/InviteCodeSheet';
import { PendingInviteCard } from '../invite/PendingInviteCard';
import { WelcomeHero } from './WelcomeHero';

const ROLES = [
  { role: 'trainer', icon: 'people' },
  { role: 'lifter', icon: 'barbell' },
] as const;

export function WelcomeScreen({ navigation }: SignInScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const hasInvite = usePendingInviteStore((state) => state.code !== null);
  const [isInviteSheetVisible, setIsInviteSheetVisible] = useState(false);
  const isPhoneEnabled = useSignInMethods().data?.isPhoneEnabled ?? true;
  const requestCode = useRequestCode();
  const openPrivacyNotice = useOpenPrivacyNotice();
  const {
    control,
    formState: { errors },
    handleSubmit,
    setError,
    setValue,
  } = useForm<WelcomeValues>({
    resolver: zodResolver(welcomeSchema),
    defaultValues: { identifier: '', isAdult: false },
  });
  const identifierLabel = t(
    isPhoneEnabled ? 'auth.welcome.phoneOrEmail' : 'auth.welcome.email'
  );

  useEffect(() => {
    // An invited user signs up as a lifter, and redemption makes them a client.
    if (hasInvite) {
      setValue('role', 'lifter');
    }
  }, [hasInvite, setValue]);

  const sendCode = handleSubmit(({ identifier, role }) =>
    requestCode.mutate(identifier, {
      onSuccess: () => navigation.navigate('Verify', { identifier, role }),
      onError: (error) =>
        setError('identifier', {
          type: 'server',
          message: getErrorMessage(error),
        }),
    })
  );

  return (
    <Screen
      hasOfflineBanner={false}
      footer={
        <Column gap="none">
          <Button
            label={t('auth.welcome.sendCode')}
            isLoading={requestCode.isPending}
            onPress={sendCode}
          />
          {!hasInvite && (
            <Button
              variant="text"
              label={t('auth.welcome.haveInvite')}
              onPress={() => setIsInviteSheetVisible(true)}
            />
          )}
        </Column>
      }
    >
      <WelcomeHero />
      {hasInvite ? (
        <PendingInviteCard isRemovable />
      ) : (
        <Controller
          control={control}
          name="role"
          render={({ field, fieldState }) => (
            <Column role="radiogroup">
              {ROLES.map(({ role, icon }) => (
                <OptionCard
                  key={role}
                  icon={icon}
                  title={t(`auth.welcome.roles.${role}.title`)}
                  description={t(`auth.welcome.roles.${role}.description`)}
                  isSelected={field.value === role}
                  onPress={() => field.onChange(role)}
                />
              ))}
              <FieldError
                message={fieldState.error && t('auth.welcome.roleRequired')}
              />
            </Column>
          )}
        />
      )}
      <FormTextField
        control={control}
        name="identifier"
        isLabelHidden
        label={identifierLabel}
        placeholder={identifierLabel}
        icon={isPhoneEnabled ? 'call-outline' : 'mail-outline'}
        invalidMessage={
          errors.identifier?.type === 'server'
            ? undefined
            : t(
                isPhoneEnabled
                  ? 'errors.invalid_identifier'
                  : 'auth.welcome.invalidEmail'
              )
        }
        inputMode="email"
        autoComplete={isPhoneEnabled ? 'username' : 'email'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Row align="flex-start">
        <Column isFlexible>
          <Controller
            control={control}
            name="isAdult"
            render={({ field, fieldState }) => (
              <Checkbox
                label={t('auth.welcome.adult')}
                isChecked={field.value}
                onChange={field.onChange}
                error={fieldState.error && t('auth.welcome.adultRequired')}
              />
            )}
          />
        </Column>
        <Column justify="center" style={styles.noticeLink}>
          <TextLink
            label={t('auth.welcome.readNotice')}
            accessibilityLabel={t('auth.welcome.readNoticeLabel')}
            onPress={openPrivacyNotice}
          />
        </Column>
      </Row>
      <InviteCodeSheet
        isVisible={isInviteSheetVisible}
        onClose={() => setIsInviteSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  noticeLink: { minHeight: sizes.touchTarget },
});
