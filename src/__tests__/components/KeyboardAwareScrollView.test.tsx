import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, TextInput, View } from 'react-native';

import { UiProvider } from '../../components/layout';
import { BottomSheet } from '../../components/ui';
import {
  KeyboardAwareScrollView,
  type ScrollViewRef,
} from '../../components/ui/KeyboardAwareScrollView';

const VIEWPORT_HEIGHT = 300;

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

/** Opens the keyboard on an input with the given frame, and returns the offsets scrolled to. */
async function openKeyboard(top: number, height: number, hasSheet = false) {
  const ref: ScrollViewRef = { current: null };
  await render(
    <UiProvider isOffline={false}>
      <KeyboardAwareScrollView ref={ref} testID="form">
        <BottomSheet isVisible={hasSheet} onClose={jest.fn()} />
      </KeyboardAwareScrollView>
    </UiProvider>
  );
  const scrollTo = jest.fn();
  Object.assign(ref.current ?? {}, { scrollTo, getInnerViewRef: () => View });
  const measureLayout = (
    _view: unknown,
    report: (...frame: number[]) => void
  ) => report(0, top, 0, height);
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout } as never);

  await fireEvent(
    screen.getByTestId('form', { includeHiddenElements: true }),
    'layout',
    { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } }
  );

  return scrollTo.mock.calls.map(([{ y }]) => y);
}

test('an input below the shrunken viewport is scrolled into it', async () => {
  expect(await openKeyboard(500, 92)).toEqual([324]);
});

test('an input that is taller than the viewport keeps its top in view', async () => {
  expect(await openKeyboard(500, 400)).toEqual([468]);
});

test('a visible input causes no scroll', async () => {
  expect(await openKeyboard(40, 52)).toEqual([]);
});

test('a screen does not scroll behind a sheet', async () => {
  expect(await openKeyboard(500, 92, true)).toEqual([]);
});
