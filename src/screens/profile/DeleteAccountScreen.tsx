import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components/layout';
import {
  Banner,
  Button,
  Checkbox,
  IconBadge,
  ListRow,
  RowGroup,
  useSnackbar,
} from '../../components/ui';
import { useDeleteAccount } from '../../hooks/queries/account';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import { FormIntro } from '../fields/FormIntro';
import { ExportRow } from './ExportRow';

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { role, tier, tierStatus } = useCurrentUser();
  const deleteAccount = useDeleteAccount(() =>
    showSnackbar(t('profile.deletion.done'))
  );
  const [isConfirmed, setIsConfirmed] = useState(false);
  const consequences = [
    { key: 'own', icon: 'trash', tone: 'danger', isShown: true },
    {
      key: 'client',
      icon: 'person',
      tone: 'neutral',
      isShown: role === 'client',
    },
    {
      key: 'trainer',
      icon: 'people',
      tone: 'neutral',
      isShown: role === 'trainer',
    },
    {
      key: 'subscription',
      icon: 'card',
      tone: 'warning',
      isShown: tier === 'paid' && tierStatus === 'active',
    },
  ] as const;

  const footer = (
    <>
      {deleteAccount.error && (
        <Banner
          tone="danger"
          title={t('profile.deletion.failed')}
          message={getErrorMessage(deleteAccount.error)}
        />
      )}
      <Checkbox
        label={t('profile.deletion.confirm')}
        isChecked={isConfirmed}
        onChange={setIsConfirmed}
      />
      <Button
        variant="danger"
        label={t('profile.deletion.submit')}
        isDisabled={!isConfirmed}
        isLoading={deleteAccount.isPending}
        onPress={() => deleteAccount.mutate()}
      />
    </>
  );

  return (
    <Screen
      hasOfflineBanner={false}
      header={<StackHeader onBack={navigation.goBack} />}
      footer={footer}
    >
      <FormIntro title={t('profile.deletion.title')}>
        {t('profile.deletion.intro')}
      </FormIntro>
      <RowGroup>
        {consequences.map(
          ({ key, icon, tone, isShown }) =>
            isShown && (
              <ListRow
                key={key}
                leading={<IconBadge icon={icon} tone={tone} />}
                title={t(`profile.deletion.${key}.title`)}
                subtitle={t(`profile.deletion.${key}.text`)}
                subtitleLineCount={0}
              />
            )
        )}
      </RowGroup>
      <RowGroup>
        <ExportRow />
      </RowGroup>
    </Screen>
  );
}
