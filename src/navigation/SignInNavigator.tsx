export function SignInNavigator() {
  return null;
}
