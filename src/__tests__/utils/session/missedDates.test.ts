import { listMissedDates } from '../../../utils/session/missedDates';

const WEEK_DAYS = [
  { localDate: '2027-01-11', isPlanned: true, isTrained: true },
  { localDate: '2027-01-12', isPlanned: true, isTrained: false },
  { localDate: '2027-01-13', isPlanned: false, isTrained: false },
  { localDate: '2027-01-14', isPlanned: false, isTrained: true },
  { localDate: '2027-01-15', isPlanned: true, isTrained: false },
];

test.each([
  [
    'a rest day lists the earlier planned days without training',
    '2027-01-13',
    ['2027-01-12'],
  ],
  ['a trained day lists none', '2027-01-14', []],
  ['a planned day lists none', '2027-01-15', []],
  ['a day after the cached week lists none', '2027-01-18', []],
])('%s', (_name, currentDate, expected) => {
  expect(listMissedDates(WEEK_DAYS, currentDate)).toEqual(expected);
});
