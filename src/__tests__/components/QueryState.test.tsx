import { screen } from '@testing-library/react-native';

import {
  pressButton,
  renderInProvider,
} from '../../../test/support/renderInProvider';
import { type QueryLike, QueryState } from '../../components/layout';
import { AppText } from '../../components/ui';

async function renderQuery(
  state: Partial<QueryLike<string>>,
  isOffline = false
) {
  const query = {
    data: undefined,
    isError: false,
    isFetching: false,
    refetch: jest.fn(),
    ...state,
  };
  await renderInProvider(
    <QueryState query={query}>
      {(data) => <AppText>{data}</AppText>}
    </QueryState>,
    { isOffline }
  );
  return query;
}

test('offers Retry after a failed load', async () => {
  const { refetch } = await renderQuery({ isError: true });

  await pressButton('Retry');

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('keeps the old data after a failed refresh', async () => {
  await renderQuery({ data: 'Push A', isError: true });

  expect(screen.getByText('Push A')).toBeOnTheScreen();
  expect(screen.getByText(/Couldn’t refresh/)).toBeOnTheScreen();
});

test('says that it is offline instead of loading forever', async () => {
  await renderQuery({}, true);

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});
