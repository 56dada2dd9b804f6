import { buildFeedEntries } from '../../../screens/home/feed/feedEntries';
import { buildEvent } from './fixtures';

test.each([
  [[], [3, 1, 1, 1]],
  [['0'], [1, 1, 1, 1, 1, 1]],
])(
  'with %j expanded, the feed rows hold %j events',
  (expandedIds, expectedSizes) => {
    const events = [0, 1, 2, 3, 4, 5].map((index) =>
      buildEvent({
        id: String(index),
        type: index === 3 ? 'workout' : 'weekly_summary',
      })
    );

    const entries = buildFeedEntries(events, expandedIds);

    expect(entries.map(({ length }) => length)).toEqual(expectedSizes);
  }
);
