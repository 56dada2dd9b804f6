import { act, screen } from '@testing-library/react-native';
import { createRef, type Ref, useImperativeHandle } from 'react';

import { renderInProvider } from '../../../test/support/renderInProvider';
import { useSnackbar } from '../../components/ui';

type ShowSnackbar = ReturnType<typeof useSnackbar>;

function SnackbarHandle({ ref }: { ref: Ref<ShowSnackbar> }) {
  const showSnackbar = useSnackbar();
  useImperativeHandle(ref, () => showSnackbar);
  return null;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a message survives the timeout of the one that it replaces', async () => {
  const showSnackbar = createRef<ShowSnackbar>();
  await renderInProvider(<SnackbarHandle ref={showSnackbar} />);
  await act(() => showSnackbar.current?.('Published'));

  await act(() => {
    showSnackbar.current?.('Saved');
    jest.advanceTimersByTime(4000);
  });

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
