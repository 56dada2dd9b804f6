import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';

import { AppText } from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import type { SessionEntry } from '../../../types/liveSession';
import { LOAD_SIGNS } from '../../../utils/programs/prescriptionText';
import { getRowValues } from '../../../utils/session/prefill';
import { setTableStyles } from './setTableStyles';

function ColumnTitle({
  title,
  style,
}: {
  title: string;
  style: StyleProp<TextStyle>;
}) {
  return (
    <AppText
      variant="label"
      tone="muted"
      align="center"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.title, style]}
    >
      {title}
    </AppText>
  );
}

export function SetTableHeader({ entry }: { entry: SessionEntry }) {
  const { t } = useTranslation();
  const unit = useUnits();
  const isTimed = entry.rows.every(
    (row) => getRowValues(entry, row).seconds !== null
  );

  return (
    <View aria-hidden style={setTableStyles.row}>
      <View style={setTableStyles.lead}>
        <ColumnTitle
          title={t('session.columns.set')}
          style={setTableStyles.number}
        />
        <ColumnTitle
          title={entry.lastValues ? t('session.columns.previous') : ''}
          style={setTableStyles.previous}
        />
      </View>
      <ColumnTitle
        title={`${LOAD_SIGNS[entry.exercise.loadType]}${t(`enums.weightUnit.${unit}`)}`}
        style={setTableStyles.weight}
      />
      <ColumnTitle
        title={t(isTimed ? 'session.columns.time' : 'session.columns.reps')}
        style={setTableStyles.amount}
      />
      <ColumnTitle
        title={t('session.columns.rpe')}
        style={setTableStyles.rpe}
      />
      <View style={setTableStyles.action} />
    </View>
  );
}

const styles = StyleSheet.create({ title: { letterSpacing: 0 } });
