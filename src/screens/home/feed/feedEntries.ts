import type { ActivityEvent } from '../../../hooks/queries/activity';

const MIN_GROUP_SIZE = 3;

/** One row of the feed. Only weekly summaries share a row. */
export type FeedEntry = [ActivityEvent, ...ActivityEvent[]];

/**
 * Groups consecutive weekly summaries, which arrive for every client at once.
 * A group stays apart when `expandedIds` holds the id of its first event.
 */
export function buildFeedEntries(
  events: ActivityEvent[],
  expandedIds: readonly string[]
): FeedEntry[] {
  const groups: FeedEntry[] = [];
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
      ? group.map((event): FeedEntry => [event])
      : [group]
  );
}
