import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { UiProvider } from '../../src/components/layout';

export function renderInProvider(
  element: ReactElement,
  { isOffline = false } = {}
) {
  return render(element, {
    wrapper: ({ children }) => (
      <UiProvider isOffline={isOffline}>{children}</UiProvider>
    ),
  });
}

export async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}
