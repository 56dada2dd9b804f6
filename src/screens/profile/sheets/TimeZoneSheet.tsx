import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Row } from '../../../components/ui';
import { COMMON_TIME_ZONES } from '../../../config/timeZones';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { getDeviceTimeZone } from '../../../services/timeZone';
import { SettingSheet, type SheetVisibilityProps } from './SettingSheet';

/** "America/New_York" reads "New York". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

export function TimeZoneSheet(sheetProps: SheetVisibilityProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const deviceTimeZone = getDeviceTimeZone();
  const [editedTimeZone, setEditedTimeZone] = useState<string | null>(null);
  const timeZone = editedTimeZone ?? user.timeZone;
  const options = [
    ...new Set([
      deviceTimeZone ?? user.timeZone,
      user.timeZone,
      ...COMMON_TIME_ZONES,
    ]),
  ];

  return (
    <SettingSheet
      {...sheetProps}
      title={t('profile.timeZone.title')}
      subtitle={t('profile.timeZone.hint')}
      getChanges={async () => ({ timeZone })}
      onDismissed={() => setEditedTimeZone(null)}
    >
      <Row role="radiogroup" isWrapping gap="sm">
        {options.map((option) => {
          const city = getTimeZoneCity(option);
          return (
            <Chip
              key={option}
              role="radio"
              label={
                option === deviceTimeZone
                  ? t('profile.timeZone.thisPhone', { city })
                  : city
              }
              isSelected={option === timeZone}
              onPress={() => setEditedTimeZone(option)}
            />
          );
        })}
      </Row>
    </SettingSheet>
  );
}
