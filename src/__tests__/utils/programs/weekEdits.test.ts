import { removeDay } from '../../../utils/programs/dayEdits';
import {
  copyWeekToLaterWeeks,
  duplicateWeek,
  removeWeek,
  setWeekCount,
} from '../../../utils/programs/weekEdits';
import { createWeeks, listDayIds, SECOND_WEEK } from './fixtures';

test('copying a week leaves earlier weeks alone', () => {
  const weeks = copyWeekToLaterWeeks(removeDay(createWeeks(), SECOND_WEEK), 1);

  expect(listDayIds(weeks)).toEqual(['ab', 'b', 'b']);
});

test('a program of 16 weeks gains no more', () => {
  expect(duplicateWeek(setWeekCount(createWeeks(), 16), 0)).toHaveLength(16);
});

test('a program keeps its only week', () => {
  expect(removeWeek(setWeekCount(createWeeks(), 1), 0)).toHaveLength(1);
});
