import { useNavigation } from '@react-navigation/native';

/** Returns the screen's Back action, or undefined when it is shown as a tab. */
export function useGoBack(): (() => void) | undefined {
  const navigation = useNavigation();
  const isTab = navigation.getState()?.type === 'tab';
  return isTab ? undefined : () => navigation.goBack();
}
