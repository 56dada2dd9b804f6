import { useTranslation } from 'react-i18next';

import { Icon, IconBadge, ListRow } from '../../../components/ui';
import { getFirstName } from '../../../utils/clientNames';
import { formatEventAge } from './activityText';
import type { EventGroup } from './feedEntries';

type SummaryGroupRowProps = { events: EventGroup; onExpand: () => void };

export function SummaryGroupRow({ events, onExpand }: SummaryGroupRowProps) {
  const { t } = useTranslation();

  return (
    <ListRow
      title={t('home.activity.summaryGroup', { count: events.length })}
      subtitle={events
        .map((event) => getFirstName(event.clientName))
        .join(', ')}
      subtitleLineCount={1}
      leading={<IconBadge icon="stats-chart" tone="neutral" />}
      value={formatEventAge(events[0].at)}
      trailing={<Icon name="chevron-down" size={17} tone="muted" />}
      onPress={onExpand}
    />
  );
}
