import type { ActivityEvent } from '../../../hooks/queries/activity';

const MIN_GROUP_SIZE = 3;

export type EventGroup = [ActivityEvent, ...ActivityEvent[]];

/** One row of the feed. */
export type FeedEntry = {
  /** Only weekly summaries share a row. */
  events: EventGroup;
  /** The record that was set in the row's workout. */
  record?: ActivityEvent;
};

/** Groups consecutive weekly summaries, which arrive for every client at once. */
function groupWeeklySummaries(
  events: ActivityEvent[],
  expandedIds: readonly string[]
): EventGroup[] {
  const groups: EventGroup[] = [];
  for (const event of events) {
    const lastGroup = groups.at(-1);
    if (event.type === 'weekly_summary' && lastGroup?.[0].type === event.type) {
      lastGroup.push(event);
    } else {
      groups.push([event]);
    }
  }
  return groups.flatMap((group) =>
    group.length < MIN_GROUP_SIZE || expandedIds.includes(group[0].id)
      ? group.map((event): EventGroup => [event])
      : [group]
  );
}

function indexBySubject(events: ActivityEvent[], type: ActivityEvent['type']) {
  return new Map(
    events
      .filter((event) => event.type === type)
      .map((event) => [event.subjectId, event])
  );
}

/** A group of summaries is split into rows when `expandedIds` holds its first event's id. */
export function buildFeedEntries(
  events: ActivityEvent[],
  expandedIds: readonly string[]
): FeedEntry[] {
  const workouts = indexBySubject(events, 'workout');
  const records = indexBySubject(events, 'record');
  const rowEvents = events.filter(
    ({ type, subjectId }) => type !== 'record' || !workouts.has(subjectId)
  );
  return groupWeeklySummaries(rowEvents, expandedIds).map((group) => ({
    events: group,
    record:
      group[0].type === 'workout' ? records.get(group[0].subjectId) : undefined,
  }));
}
