import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { displayNameSchema } from '../../../schemas/signInForms';
import { SettingSheet, type SheetVisibilityProps } from './SettingSheet';

export function DisplayNameSheet(sheetProps: SheetVisibilityProps) {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const { control, trigger, getValues, reset } = useForm({
    mode: 'onChange',
    resolver: zodResolver(displayNameSchema),
    values: { displayName },
  });

  return (
    <SettingSheet
      {...sheetProps}
      title={t('profile.name.title')}
      getChanges={async () => ((await trigger()) ? getValues() : null)}
      onDismissed={() => reset()}
    >
      <FormTextField
        control={control}
        name="displayName"
        isLabelHidden
        label={t('auth.name.label')}
        invalidMessage={t('auth.name.invalid')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
      />
    </SettingSheet>
  );
}
