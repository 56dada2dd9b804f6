import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  IconBadge,
  RowGroup,
  SectionLabel,
  SegmentedControl,
  SwitchRow,
  useSnackbar,
} from '../../../components/ui';
import { useIntake, useSetAiConsent } from '../../../hooks/queries/intake';
import { useUpdateCurrentUser } from '../../../hooks/queries/me';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useWeightUnitOptions } from '../../../hooks/useWeightUnitOptions';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { getDeviceTimeZone } from '../../../services/timeZone';
import { formatTimer } from '../../../utils/durations';
import { SettingRow } from '../SettingRow';
import { DefaultRestSheet } from '../sheets/DefaultRestSheet';
import { getTimeZoneCity, TimeZoneSheet } from '../sheets/TimeZoneSheet';

export function TrainingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const user = useCurrentUser();
  const intake = useIntake(user.id).data;
  const updateUser = useUpdateCurrentUser();
  const setAiConsent = useSetAiConsent(user.id);
  const unitOptions = useWeightUnitOptions();
  const [openSheet, setOpenSheet] = useState<'rest' | 'timeZone' | null>(null);
  const deviceTimeZone = getDeviceTimeZone() ?? user.timeZone;
  const isIntakeOverdue = !user.intakeCompletedAt && user.role !== 'trainer';
  const reportFailure = {
    onError: (error: Error) => showSnackbar(getErrorMessage(error)),
  };

  const unitControl = (
    <View style={styles.unitControl}>
      <SegmentedControl
        role="radio"
        accessibilityLabel={t('profile.units')}
        options={unitOptions}
        value={updateUser.isPending ? updateUser.variables.units : user.units}
        onChange={(units) => updateUser.mutate({ units }, reportFailure)}
      />
    </View>
  );

  return (
    <>
      <SectionLabel title={t('profile.sections.training')} />
      <RowGroup>
        <SettingRow
          icon="scale"
          title={t('profile.units')}
          action={unitControl}
        />
        <SettingRow
          icon="timer"
          title={t('profile.rest.title')}
          value={formatTimer(user.defaultRestSec)}
          onPress={() => setOpenSheet('rest')}
        />
        <SettingRow
          icon="globe"
          title={t('profile.timeZone.title')}
          subtitle={
            deviceTimeZone === user.timeZone
              ? null
              : t('profile.timeZone.mismatch', {
                  city: getTimeZoneCity(deviceTimeZone),
                })
          }
          subtitleTone="warning"
          value={getTimeZoneCity(user.timeZone)}
          onPress={() => setOpenSheet('timeZone')}
        />
        <SettingRow
          icon="barbell"
          title={t('profile.oneRepMaxes')}
          onPress={() => navigation.navigate('OneRepMaxes')}
        />
        <SettingRow
          icon="clipboard"
          title={t('profile.intake.title')}
          subtitle={t(
            isIntakeOverdue
              ? 'profile.intake.incomplete'
              : 'profile.intake.complete'
          )}
          subtitleTone={isIntakeOverdue ? 'warning' : 'secondary'}
          onPress={() => navigation.navigate('Intake')}
        />
        {intake && (
          <SwitchRow
            leading={<IconBadge icon="sparkles" tone="neutral" />}
            title={t('profile.aiConsent.title')}
            subtitle={t('profile.aiConsent.subtitle')}
            value={
              setAiConsent.isPending ? setAiConsent.variables : intake.aiConsent
            }
            onChange={(aiConsent) =>
              setAiConsent.mutate(aiConsent, reportFailure)
            }
          />
        )}
      </RowGroup>
      <DefaultRestSheet
        isVisible={openSheet === 'rest'}
        onClose={() => setOpenSheet(null)}
      />
      <TimeZoneSheet
        isVisible={openSheet === 'timeZone'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  unitControl: { width: 112 },
});
