import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet, Button } from '../../../components/ui';
import { useUpdateCurrentUser } from '../../../hooks/queries/me';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { Schemas } from '../../../services/api/types';

export type SheetVisibilityProps = { isVisible: boolean; onClose: () => void };

type SettingSheetProps = SheetVisibilityProps & {
  title: string;
  subtitle?: string;
  /** Resolves to the changes to save, or to null while the input is invalid. */
  getChanges: () => Promise<Schemas['UserUpdateRequest'] | null>;
  /** Discards the input once the sheet has closed. */
  onDismissed: () => void;
  children: ReactNode;
};

/** Saves one setting of the account. A failure is shown in place and keeps the input. */
export function SettingSheet({
  getChanges,
  onDismissed,
  ...sheetProps
}: SettingSheetProps) {
  const { t } = useTranslation();
  const updateUser = useUpdateCurrentUser();

  async function saveChanges() {
    const changes = await getChanges();
    if (changes) {
      updateUser.mutate(changes, { onSuccess: sheetProps.onClose });
    }
  }

  return (
    <BottomSheet
      {...sheetProps}
      onDismissed={() => {
        updateUser.reset();
        onDismissed();
      }}
      footer={
        <>
          {updateUser.error && (
            <Banner tone="danger" title={getErrorMessage(updateUser.error)} />
          )}
          <Button
            label={t('common.save')}
            isLoading={updateUser.isPending}
            onPress={saveChanges}
          />
        </>
      }
    />
  );
}
