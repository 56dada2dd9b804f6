import { appointmentFormSchema } from '../../schemas/appointmentForm';

test.each([
  [{ weekdays: [] }, ['weekdays']],
  [{ endDate: '2027-01-10' }, ['endDate']],
  [{ weekdays: [], endDate: '2027-01-10', isRecurring: false }, []],
])('the form with %j has errors in %j', (changes, expected) => {
  const { error } = appointmentFormSchema.safeParse({
    clientId: 'client',
    date: '2027-01-11',
    time: '07:00',
    durationMinutes: 60,
    isRecurring: true,
    weekdays: [1],
    endDate: null,
    ...changes,
  });

  expect(error?.issues.map(({ path }) => path.join()) ?? []).toEqual(expected);
});
