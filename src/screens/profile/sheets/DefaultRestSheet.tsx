import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { MAX_REST_SECONDS } from '../../../schemas/limits';
import { formatTimer } from '../../../utils/durations';
import { SettingSheet, type SheetVisibilityProps } from './SettingSheet';

const REST_STEP_SECONDS = 15;

export function DefaultRestSheet(sheetProps: SheetVisibilityProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [editedRestSec, setEditedRestSec] = useState<number | null>(null);
  const defaultRestSec = editedRestSec ?? user.defaultRestSec;

  return (
    <SettingSheet
      {...sheetProps}
      title={t('profile.rest.title')}
      subtitle={t('profile.rest.hint')}
      getChanges={async () => ({ defaultRestSec })}
      onDismissed={() => setEditedRestSec(null)}
    >
      <Stepper
        isLabelHidden
        label={t('profile.rest.title')}
        max={MAX_REST_SECONDS}
        step={REST_STEP_SECONDS}
        formatValue={formatTimer}
        value={defaultRestSec}
        onChange={setEditedRestSec}
      />
    </SettingSheet>
  );
}
