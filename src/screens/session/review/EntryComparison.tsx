import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  Column,
  ExerciseThumbnail,
  Row,
} from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import type { SessionEntry, SetRow } from '../../../types/liveSession';
import { hasLoggedSets } from '../../../utils/session/entryEdits';
import { getPrescribedSet } from '../../../utils/session/prefill';
import {
  formatPrescribedSet,
  formatSetScheme,
  formatSetValues,
} from '../../../utils/session/sessionText';
import { SetBadge } from '../SetBadge';

type EntryComparisonProps = {
  entry: SessionEntry;
  /** The prescribed exercise, when this one was done in its place. */
  replacedName?: string;
};

/** One exercise of a session, with each prescribed set beside the set that was done. */
export function EntryComparison({ entry, replacedName }: EntryComparisonProps) {
  const { t } = useTranslation();
  const unit = useUnits();
  const { exercise, prescribedSets } = entry;
  const isPlanned = prescribedSets.length > 0;
  const isDone = hasLoggedSets(entry);
  const subtitle = isDone
    ? replacedName && t('session.detail.insteadOf', { exercise: replacedName })
    : `${formatSetScheme(prescribedSets)} · ${t('session.detail.notDone')}`;

  function renderRow(row: SetRow) {
    const prescribedSet = getPrescribedSet(entry, row);
    return (
      <Row key={row.id} accessible gap="sm">
        <SetBadge entry={entry} row={row} style={styles.number} />
        {isPlanned && (
          <AppText variant="small" tone="secondary" style={styles.values}>
            {prescribedSet
              ? formatPrescribedSet(prescribedSet, exercise.loadType, unit)
              : '–'}
          </AppText>
        )}
        <AppText
          variant={row.loggedSet ? 'bodyStrong' : 'small'}
          tone={row.loggedSet ? 'primary' : 'warning'}
          style={styles.values}
        >
          {row.loggedSet
            ? formatSetValues(row.loggedSet, exercise.loadType, unit)
            : t('session.detail.notDone')}
        </AppText>
        <AppText
          variant="small"
          tone="secondary"
          align="center"
          style={styles.rpe}
        >
          {row.loggedSet?.rpe ?? '–'}
        </AppText>
      </Row>
    );
  }

  const columns = [
    { key: 'set', style: styles.number, align: 'center' },
    ...(isPlanned
      ? ([{ key: 'planned', style: styles.values, align: 'left' }] as const)
      : []),
    { key: 'done', style: styles.values, align: 'left' },
    { key: 'rpe', style: styles.rpe, align: 'center' },
  ] as const;

  return (
    <Card>
      <Row>
        <ExerciseThumbnail muscle={exercise.primaryMuscle} />
        <Column gap="none" isFlexible>
          <AppText
            role="heading"
            variant="heading"
            tone={isDone ? 'primary' : 'muted'}
          >
            {exercise.name}
          </AppText>
          {subtitle ? (
            <AppText variant="small" tone="warning">
              {subtitle}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {isDone && (
        <Column gap="sm">
          <Row gap="sm">
            {columns.map(({ key, style, align }) => (
              <AppText
                key={key}
                variant="label"
                tone="muted"
                align={align}
                allowFontScaling={false}
                style={style}
              >
                {t(`session.columns.${key}`)}
              </AppText>
            ))}
          </Row>
          {entry.rows
            .filter((row) => row.loggedSet ?? row.kind !== 'warm_up')
            .map(renderRow)}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { width: 32 },
  values: { flex: 1 },
  rpe: { width: 32 },
});
