import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  IconBadge,
  ListRow,
  ProgressBar,
  Row,
  RowGroup,
  SectionLabel,
} from '../../../components/ui';
import { DRAFT_TIMEOUT_MS } from '../../../hooks/queries/drafts';
import { useClockValue } from '../../../hooks/useClockValue';
import { spacing } from '../../../theme';
import { formatTimer } from '../../../utils/durations';

const USUAL_DURATION_MS = 30_000;
const CHECKS = [
  { key: 'pool', icon: 'shield-checkmark' },
  { key: 'volume', icon: 'time' },
  { key: 'loads', icon: 'barbell' },
] as const;

type DraftProgressProps = { name: string; startedAtMs: number };

/** The model reports no progress, so the bar shows only the time used of the limit. */
export function DraftProgress({ name, startedAtMs }: DraftProgressProps) {
  const { t } = useTranslation();
  const elapsedSeconds = useClockValue((nowMs) =>
    Math.floor((nowMs - startedAtMs) / 1000)
  );
  const elapsedMs = Math.min(elapsedSeconds * 1000, DRAFT_TIMEOUT_MS);

  return (
    <>
      <Column gap="sm" align="center" style={styles.heading}>
        <IconBadge icon="sparkles" size={72} />
        <AppText role="heading" variant="headline" align="center">
          {t('drafts.progress.title', { name })}
        </AppText>
        <AppText aria-live="polite" tone="secondary" align="center">
          {t(
            elapsedMs > USUAL_DURATION_MS
              ? 'drafts.progress.slowMessage'
              : 'drafts.progress.message'
          )}
        </AppText>
      </Column>
      <Row style={styles.timer}>
        <ProgressBar
          isFlexible
          label={t('drafts.progress.elapsed')}
          progress={elapsedMs / DRAFT_TIMEOUT_MS}
        />
        <AppText variant="smallStrong" tone="secondary">
          {formatTimer(elapsedMs / 1000)}
        </AppText>
      </Row>
      <SectionLabel title={t('drafts.progress.next')} />
      <RowGroup>
        {CHECKS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconBadge icon={icon} tone="neutral" />}
            title={t(`drafts.progress.checks.${key}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg },
  timer: { paddingBottom: spacing.md },
});
