import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Icon,
  type IconName,
  Touchable,
} from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import { colors, radii, sizes, spacing } from '../../../theme';
import type { SessionEntry, SetRow } from '../../../types/liveSession';
import { formatTimer } from '../../../utils/durations';
import { getPreviousSet, getRowValues } from '../../../utils/session/prefill';
import {
  formatSetName,
  formatSetValues,
} from '../../../utils/session/sessionText';
import { formatWeightValue } from '../../../utils/weight';
import { SetBadge } from '../SetBadge';
import { type SetField, useSessionControls } from './liveSessionContext';
import { setTableStyles, TABLE_FONT_SCALE } from './setTableStyles';
import { type SetStatus, useSetAction } from './useSetAction';

const BLANK = '–';
/** The longest text that fits each column at full size. */
const MAX_FULL_SIZE_LENGTHS = { weight: 4, amount: 3, rpe: 0 };

const STATUS_ICONS: Record<SetStatus, IconName> = {
  open: 'checkmark',
  timed: 'play',
  running: 'stop',
  logged: 'checkmark',
  queued: 'cloud-upload-outline',
  rejected: 'alert',
};

const APPEARANCES = {
  later: {
    row: colors.transparent,
    cell: colors.raised,
    button: colors.raised,
    icon: 'secondary',
    text: 'muted',
  },
  next: {
    row: colors.accentTint,
    cell: colors.translucentDark,
    button: colors.accent,
    icon: 'primary',
    text: 'primary',
  },
  logged: {
    row: colors.successTint,
    cell: colors.transparent,
    button: colors.success,
    icon: 'inverse',
    text: 'primary',
  },
  rejected: {
    row: colors.dangerTint,
    cell: colors.transparent,
    button: colors.danger,
    icon: 'inverse',
    text: 'primary',
  },
} as const;

type SetTableRowProps = { entry: SessionEntry; row: SetRow; isNext: boolean };

export function SetTableRow({ entry, row, isNext }: SetTableRowProps) {
  const { t } = useTranslation();
  const unit = useUnits();
  const { openOverlay } = useSessionControls();
  const { status, runAction } = useSetAction(entry, row);
  const { weightKg, reps, seconds, rpe } = getRowValues(entry, row);
  const { name, loadType } = entry.exercise;
  const previousSet = getPreviousSet(entry, row);
  const previousText =
    previousSet && formatSetValues(previousSet, loadType, unit, true);
  const label = t('session.set.label', {
    exercise: name,
    set: formatSetName(entry, row),
  });
  const appearance = row.loggedSet
    ? APPEARANCES[status === 'rejected' ? 'rejected' : 'logged']
    : APPEARANCES[isNext ? 'next' : 'later'];
  const hasWeight =
    weightKg !== null && (weightKg > 0 || loadType === 'weight');

  function renderCell(column: SetField | 'rpe', field: string, text: string) {
    const isSmall =
      text === BLANK || text.length > MAX_FULL_SIZE_LENGTHS[column];
    return (
      <Touchable
        aria-label={t('session.set.field', { field, label })}
        aria-valuetext={text}
        onPress={() =>
          openOverlay({
            type: 'set',
            entry,
            row,
            focusedField: column === 'rpe' ? undefined : column,
          })
        }
        style={[
          styles.cell,
          setTableStyles[column],
          { backgroundColor: appearance.cell },
        ]}
      >
        <AppText
          variant={isSmall ? 'bodyStrong' : isNext ? 'headline' : 'heading'}
          tone={text === BLANK ? 'muted' : appearance.text}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={TABLE_FONT_SCALE}
        >
          {text}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      style={[
        setTableStyles.row,
        styles.row,
        { backgroundColor: appearance.row },
      ]}
    >
      <Touchable
        aria-label={t('session.set.edit', { label })}
        accessibilityHint={
          previousText && t('session.set.previous', { values: previousText })
        }
        onPress={() => openOverlay({ type: 'set', entry, row })}
        style={[styles.cell, setTableStyles.lead]}
      >
        <SetBadge entry={entry} row={row} style={setTableStyles.number} />
        <AppText
          variant="small"
          tone="muted"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={TABLE_FONT_SCALE}
          style={setTableStyles.previous}
        >
          {previousText ?? (entry.lastValues ? BLANK : '')}
        </AppText>
      </Touchable>
      {renderCell(
        'weight',
        t(`session.set.weight.${loadType}`, { unit }),
        hasWeight ? formatWeightValue(weightKg, unit) : BLANK
      )}
      {seconds === null
        ? renderCell('amount', t('session.columns.reps'), String(reps))
        : renderCell('amount', t('session.columns.time'), formatTimer(seconds))}
      {renderCell('rpe', t('session.columns.rpe'), String(rpe ?? BLANK))}
      <Touchable
        aria-label={t(`session.set.action.${status}`, { label })}
        hitSlop={spacing.xs}
        onPress={runAction}
        style={[
          styles.cell,
          setTableStyles.action,
          { backgroundColor: appearance.button },
        ]}
      >
        <Icon name={STATUS_ICONS[status]} size={22} tone={appearance.icon} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, borderRadius: radii.field },
  cell: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
