import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  EmptyState,
  ProgressBar,
  Row,
  Tag,
} from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import type { Schemas } from '../../../services/api/types';
import { formatDate } from '../../../utils/dates';
import { formatMeasureChange, getWeightMeasure } from '../../../utils/measures';

type WeeklySummaryCardProps = { summary: Schemas['WeeklySummaryResponse'] };

export function WeeklySummaryCard({ summary }: WeeklySummaryCardProps) {
  const { t } = useTranslation();
  const weightMeasure = getWeightMeasure(useUnits());
  const { weekStart, setsDone, setsPrescribed, prs, weightChangeKg } = summary;

  return (
    <Card>
      <Row justify="space-between" gap="xs" isWrapping>
        <AppText variant="bodyStrong">
          {t('progress.summaries.week', {
            date: formatDate(weekStart),
          })}
        </AppText>
        {setsPrescribed > 0 && setsDone <= setsPrescribed && (
          <AppText variant="small" tone="secondary">
            {t('progress.summaries.setsOfPlanned', {
              done: setsDone,
              prescribed: setsPrescribed,
            })}
          </AppText>
        )}
      </Row>
      {setsPrescribed > 0 && (
        <ProgressBar
          label={t('progress.summaries.sets')}
          progress={setsDone / setsPrescribed}
          tone={setsDone >= setsPrescribed ? 'success' : 'accent'}
        />
      )}
      <AppText tone="secondary">{summary.text}</AppText>
      {(prs > 0 || weightChangeKg !== null) && (
        <Row gap="sm" isWrapping>
          {prs > 0 && (
            <Tag
              icon="trophy"
              tone="warning"
              label={t('progress.summaries.records', { count: prs })}
            />
          )}
          {weightChangeKg !== null && (
            <Tag
              icon="body"
              label={formatMeasureChange(weightChangeKg, weightMeasure)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

export function NoSummariesState() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="calendar"
      title={t('progress.summaries.emptyTitle')}
      message={t('progress.summaries.emptyMessage')}
      isCompact
    />
  );
}
