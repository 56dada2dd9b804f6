import {
  listReplacedPrograms,
  suggestSchedule,
} from '../../../utils/programs/publishReview';

const NEW_DRAFT = {
  id: 'draft',
  revisionOfId: null,
  startDate: null,
  weekdays: [],
};
const ACTIVE_PROGRAM = {
  id: 'active',
  title: 'Strength base',
  status: 'published' as const,
  startDate: '2027-01-11',
  weekdays: [2, 4, 6],
  weeks: 4,
  currentWeek: 4,
};

beforeAll(() => {
  jest.useFakeTimers({ now: new Date('2027-02-04T12:00:00+05:30') });
});

afterAll(() => {
  jest.useRealTimers();
});

test('a first program starts today, on weekdays with rest between them', () => {
  expect(suggestSchedule(NEW_DRAFT, 3, undefined)).toEqual({
    startDate: '2027-02-04',
    weekdays: [1, 3, 5],
  });
});

test('the next block follows a program in its last week, on the same weekdays', () => {
  expect(suggestSchedule(NEW_DRAFT, 3, ACTIVE_PROGRAM)).toEqual({
    startDate: '2027-02-08',
    weekdays: [2, 4, 6],
  });
});

test.each([3, 8])(
  'a program that replaces one of %d weeks in its week 4 starts today',
  (weeks) => {
    const { startDate } = suggestSchedule(NEW_DRAFT, 3, {
      ...ACTIVE_PROGRAM,
      weeks,
    });

    expect(startDate).toBe('2027-02-04');
  }
);

test('a revision keeps its schedule', () => {
  const schedule = { startDate: '2027-01-11', weekdays: [1, 2, 3] };

  expect(suggestSchedule(schedule, 3, ACTIVE_PROGRAM)).toEqual(schedule);
});

test.each([
  ['2027-02-04', false],
  ['2027-02-08', true],
])(
  'with a start on %s, the active program carries on: %s',
  (startDate, isActiveUntilStart) => {
    expect(
      listReplacedPrograms([ACTIVE_PROGRAM], NEW_DRAFT, startDate)
    ).toEqual([{ title: 'Strength base', isActiveUntilStart }]);
  }
);

test('a revision of the active program does not replace the next block', () => {
  const nextBlock = { ...ACTIVE_PROGRAM, id: 'next', currentWeek: 0 };
  const revision = { id: 'draft', revisionOfId: 'active' };

  expect(
    listReplacedPrograms([ACTIVE_PROGRAM, nextBlock], revision, '2027-01-11')
  ).toEqual([]);
});
