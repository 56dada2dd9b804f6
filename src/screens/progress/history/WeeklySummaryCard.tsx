import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Card,
  Column,
  ComplianceRing,
  EmptyState,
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
      <Row align="flex-start">
        <Column gap="sm" isFlexible>
          <Column gap="xxs">
            <AppText variant="bodyStrong">
              {t('progress.summaries.week', { date: formatDate(weekStart) })}
            </AppText>
            <AppText variant="small" tone="secondary">
              {summary.text}
            </AppText>
          </Column>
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
        </Column>
        {setsPrescribed > 0 && (
          // The sentence states the same figures.
          <View aria-hidden>
            <ComplianceRing
              percent={Math.min(
                100,
                Math.floor((100 * setsDone) / setsPrescribed)
              )}
              size={52}
            />
          </View>
        )}
      </Row>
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
