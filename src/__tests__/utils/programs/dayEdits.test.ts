import {
  createDayTitle,
  duplicateDay,
  moveDay,
  removeDay,
} from '../../../utils/programs/dayEdits';
import { createWeeks, FIRST_SET, listDayIds, SECOND_WEEK } from './fixtures';

test('a duplicate day follows its source in every week', () => {
  const weeks = duplicateDay(createWeeks(), FIRST_SET, {
    id: 'c',
    title: 'Lower B',
  });

  expect(listDayIds(weeks)).toEqual(['acb', 'acb', 'acb']);
});

test('moving a day skips a week that has other days', () => {
  const weeks = moveDay(
    removeDay(createWeeks(), { ...SECOND_WEEK, dayId: 'b' }),
    FIRST_SET,
    1
  );

  expect(listDayIds(weeks)).toEqual(['ba', 'a', 'ba']);
});

test.each([
  ['Lower A', 'Lower B'],
  ['Push', 'Push A'],
])('the title after %s is %s', (title, expectedTitle) => {
  expect(createDayTitle(createWeeks()[0] ?? [], title)).toBe(expectedTitle);
});
