import { getErrorMessage } from '../../i18n/errorMessages';
import { ApiError } from '../../utils/apiError';

test.each([
  ['timeout', 'That took too long. Please try again.'],
  ['constructor', 'Something went wrong. Please try again.'],
])('code %s reads "%s"', (code, expected) => {
  const error = new ApiError({ code, message: 'technical detail' });

  expect(getErrorMessage(error)).toBe(expected);
});
