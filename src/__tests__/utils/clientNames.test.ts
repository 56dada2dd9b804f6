import { getDistinctName, getFirstName } from '../../utils/clientNames';

test.each([
  ['Priya Nair', 'Priya'],
  ['Dr. K.S. Priya', 'Priya'],
  ['नेहा कुलकर्णी', 'नेहा'],
  ['A B', 'A B'],
])('the first name of “%s” is “%s”', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});

test.each([
  ['Priya Nair', 'Priya'],
  ['Rahul Verma', 'Rahul Verma'],
])('among two Rahuls and a Priya, %s is called %s', (name, expected) => {
  const allNames = ['Priya Nair', 'Rahul Sharma', 'Rahul Verma'];

  expect(getDistinctName(name, allNames)).toBe(expected);
});
