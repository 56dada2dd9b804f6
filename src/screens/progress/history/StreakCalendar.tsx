import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../../components/layout';
import {
  AppText,
  Card,
  Column,
  Divider,
  IconBadge,
  IconButton,
  Row,
  SkeletonBlock,
} from '../../../components/ui';
import { useTrainingCalendar } from '../../../hooks/queries/progress';
import { formatIsoDate, parseDate } from '../../../utils/dates';
import { TrainingDayGrid } from './TrainingDayGrid';

const CARD_HEIGHT = 410;

export function StreakCalendar({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const [requestedMonth, setRequestedMonth] = useState<string>();
  const query = useTrainingCalendar(userId, requestedMonth);

  return (
    <QueryState
      query={query}
      skeleton={<SkeletonBlock height={CARD_HEIGHT} />}
      isCompact
    >
      {(calendar) => {
        const { month, today, firstSessionDate, streakWeeks } = calendar;
        const nextMonth = formatIsoDate(addMonths(parseDate(month), 1));
        const previousMonth = formatIsoDate(addMonths(parseDate(month), -1));
        return (
          <Card>
            <Row>
              <IconBadge
                icon="flame"
                tone={streakWeeks > 0 ? 'accent' : 'neutral'}
                size={44}
              />
              <Column gap="none" isFlexible>
                <AppText variant="heading">
                  {streakWeeks > 0
                    ? t('progress.history.streak', { count: streakWeeks })
                    : t('progress.history.noStreak')}
                </AppText>
                <AppText variant="small" tone="secondary">
                  {t('progress.history.streakRule')}
                </AppText>
              </Column>
            </Row>
            <Divider />
            <Row gap="sm">
              <Column gap="none" isFlexible>
                <AppText role="heading" variant="bodyStrong">
                  {format(parseDate(month), 'MMMM yyyy')}
                </AppText>
                <AppText variant="small" tone="secondary">
                  {t('progress.history.trainedDays', {
                    count: calendar.days.length,
                  })}
                </AppText>
              </Column>
              <IconButton
                icon="chevron-back"
                label={t('progress.history.previousMonth')}
                isDisabled={
                  firstSessionDate === null || firstSessionDate >= month
                }
                onPress={() => setRequestedMonth(previousMonth)}
              />
              <IconButton
                icon="chevron-forward"
                label={t('progress.history.nextMonth')}
                isDisabled={nextMonth > today}
                onPress={() => setRequestedMonth(nextMonth)}
              />
            </Row>
            <TrainingDayGrid calendar={calendar} />
          </Card>
        );
      }}
    </QueryState>
  );
}
