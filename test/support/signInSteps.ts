import { screen } from '@testing-library/react-native';

import { getSignInCode } from './accounts';
import { enterText, pressControl } from './launchApp';

/** Starts on the welcome screen, with the role chosen or an invite pending. */
export async function enterSignInCode(identifier: string): Promise<void> {
  await enterText('Phone number or e-mail', identifier);
  await pressControl(/^I am 18 or older/, 'checkbox');
  await pressControl('Send code');
  await screen.findByText('Enter your code');
  await enterText('Sign-in code', await getSignInCode(identifier));
}

export async function signUp(
  identifier: string,
  displayName: string
): Promise<void> {
  await enterSignInCode(identifier);
  await enterText('Your name', displayName);
  await pressControl('Create account');
}
