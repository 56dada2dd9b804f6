import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, RowGroup } from '../../../components/ui';
import { useSignOut } from '../../../hooks/queries/auth';
import { useUnsyncedSetCount } from '../../../hooks/useUnsyncedSetCount';
import { SettingRow } from '../SettingRow';

export function SignOutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const unsyncedSetCount = useUnsyncedSetCount();
  const hasUnsyncedSets = unsyncedSetCount > 0;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <RowGroup>
        <SettingRow
          icon="log-out"
          title={t('profile.signOut.action')}
          onPress={() => setIsSheetVisible(true)}
        />
        <SettingRow
          icon="trash"
          title={t('profile.deletion.action')}
          titleTone="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <ConfirmationSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        icon={hasUnsyncedSets ? 'cloud-offline' : 'log-out'}
        tone={hasUnsyncedSets ? 'warning' : 'accent'}
        title={t('profile.signOut.title')}
        message={
          hasUnsyncedSets
            ? t('profile.signOut.unsynced', { count: unsyncedSetCount })
            : t('profile.signOut.message')
        }
        confirmLabel={t('profile.signOut.confirm')}
        onConfirm={signOut}
      />
    </>
  );
}
