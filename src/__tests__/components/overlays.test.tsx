import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import {
  pressButton,
  renderInProvider,
} from '../../../test/support/renderInProvider';
import { ActionSheet, BottomSheet, useSnackbar } from '../../components/ui';

function SheetPair({ isFirstVisible }: { isFirstVisible: boolean }) {
  return (
    <>
      <BottomSheet
        title="First"
        isVisible={isFirstVisible}
        onClose={jest.fn()}
      />
      <BottomSheet title="Second" isVisible onClose={jest.fn()} />
    </>
  );
}

test('a sibling sheet appears only after the open one has closed', async () => {
  await renderInProvider(<SheetPair isFirstVisible />);
  expect(screen.queryByText('Second')).toBeNull();

  await screen.rerender(<SheetPair isFirstVisible={false} />);

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

function ConditionalMenu({ onUndo }: { onUndo: () => void }) {
  const showSnackbar = useSnackbar();
  const [isOpen, setIsOpen] = useState(true);
  const onPress = () => showSnackbar('Archived', { onUndo });
  return (
    isOpen && (
      <ActionSheet
        isVisible
        actions={[{ label: 'Archive', icon: 'archive', onPress }]}
        onClose={() => setIsOpen(false)}
      />
    )
  );
}

test('the action of a sheet that was unmounted can still be undone', async () => {
  const onUndo = jest.fn();
  await renderInProvider(<ConditionalMenu onUndo={onUndo} />);

  await pressButton('Archive');
  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});
