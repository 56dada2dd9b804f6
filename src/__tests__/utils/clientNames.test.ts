import { getFirstName } from '../../utils/clientNames';

test.each([
  ['Priya Nair', 'Priya'],
  ['Dr. K.S. Priya', 'Priya'],
  ['नेहा कुलकर्णी', 'नेहा'],
  ['A B', 'A B'],
])('the first name of “%s” is “%s”', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});
