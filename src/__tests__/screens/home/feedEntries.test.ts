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

    expect(entries.map((entry) => entry.events.length)).toEqual(expectedSizes);
  }
);

test('a record joins the row of the workout in which it was set', () => {
  const record = buildEvent({ id: 'a', type: 'record', subjectId: 'session' });
  const workout = buildEvent({
    id: 'b',
    type: 'workout',
    subjectId: 'session',
  });

  expect(buildFeedEntries([record, workout], [])).toEqual([
    { events: [workout], record },
  ]);
});

test('a record keeps its own row while its workout is on a later page', () => {
  const record = buildEvent({ id: 'a', type: 'record', subjectId: 'session' });

  expect(buildFeedEntries([record], [])).toEqual([{ events: [record] }]);
});
